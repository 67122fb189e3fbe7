import { noop } from 'es-toolkit';
import type { NotificationTap } from '../../device/push';
import type { Context, Runner } from '../context';

/** Buffers a notification tap until navigation is ready. */
export class Taps implements Runner {
  private readonly handledTapIds = new Set<string>();

  constructor(private readonly context: Context) {}

  run() {
    return [
      this.context.device.push.onOpen(tap => this.handleTap(tap).catch(noop)),
    ];
  }

  /** Returns and clears the pending tap's target. Its organization is already the active one. */
  take() {
    const { notifications } = this.context.stores;
    const { tap } = notifications.getState();
    notifications.setState({ tap: null });
    return tap;
  }

  private async handleTap({ tapId, target }: NotificationTap) {
    const { stores, storage } = this.context;
    if (!target || this.handledTapIds.has(tapId)) {
      return;
    }
    this.handledTapIds.add(tapId);
    // Android reports the tap that once started the app again at a later start.
    if ((await storage.read('lastTap')) === tapId) {
      return;
    }
    const { memberships } = stores.session.getState();
    if (memberships.some(({ orgId }) => orgId === target.orgId)) {
      stores.session.setState({ activeOrgId: target.orgId });
      stores.notifications.setState({ tap: target });
    }
    await storage.write('lastTap', tapId);
  }
}
