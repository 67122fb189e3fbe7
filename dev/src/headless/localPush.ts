import type {
  LocalNotification,
  NotificationTap,
  NotificationTray,
  PushGateway,
} from '@turnout/mobile/src/device/push';
import { createSignal } from './signal';

/** A `PushGateway` whose tray can be read, and whose events can be raised. */
export function createLocalPush() {
  const shown = new Map<string, LocalNotification>();
  const wakes = createSignal(null);
  const taps = createSignal<NotificationTap | null>(null);
  const token = createSignal<string | null>(null);

  const push: PushGateway = {
    register: async next => token.set(next),
    onMessage: wakes.subscribe,
    onOpen(listener) {
      const report = (tap: NotificationTap | null) => tap && listener(tap);
      report(taps.get());
      return taps.subscribe(report);
    },
    async showLocal(notification) {
      shown.set(notification.id, notification);
    },
  };
  const tray: NotificationTray = {
    async dismiss(id) {
      shown.delete(id);
    },
    dismissAll: async () => shown.clear(),
  };
  return {
    push,
    tray,
    registered: token.get,
    notifications: () => [...shown.values()],
    wake: () => wakes.set(null),
    tap: taps.set,
  };
}
