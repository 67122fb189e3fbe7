import { differenceBy, noop } from 'es-toolkit';
import { errorText } from '../../api/errors';
import { i18n } from '../../i18n';
import { itemsFor, type OutboxItem } from '../../stores/outboxStore';
import { isOnScreen, type Context, type Runner } from '../context';

type MessageItem = OutboxItem<'sendMessage'>;

const filterFailed = (items: OutboxItem[]) =>
  itemsFor(items, 'sendMessage').filter(({ state }) => state === 'failed');

const getNotificationId = ({ payload }: MessageItem) =>
  `failed-${payload.conversationId}`;

/** Notifies of a message that fails while its conversation is not on screen. No mute applies. */
export class FailureNotifier implements Runner {
  constructor(private readonly context: Context) {}

  run() {
    return [
      this.context.stores.outbox.subscribe((state, previous) =>
        this.updateNotifications(
          filterFailed(state.items),
          filterFailed(previous.items),
        ),
      ),
    ];
  }

  private updateNotifications(failed: MessageItem[], previous: MessageItem[]) {
    for (const item of differenceBy(previous, failed, getNotificationId)) {
      this.context.device.tray.dismiss(getNotificationId(item)).catch(noop);
    }
    differenceBy(failed, previous, item => item.clientId)
      .filter(item => !isOnScreen(this.context, item.payload.conversationId))
      .forEach(item => this.showNotification(item));
  }

  private showNotification(item: MessageItem) {
    const { device, stores } = this.context;
    device.push
      .showLocal({
        id: getNotificationId(item),
        channel: 'message',
        sound: stores.settings.getState().notifications.sound,
        title: i18n.t('comms.notSent.title', { count: 1 }),
        body: errorText(item.failure),
        target: {
          orgId: item.orgId,
          conversationId: item.payload.conversationId,
        },
      })
      .catch(noop);
  }
}
