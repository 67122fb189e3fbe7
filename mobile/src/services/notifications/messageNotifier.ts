import type { Conversation, Message, ServerFrame } from '@turnout/contract';
import { groupBy, noop, sumBy } from 'es-toolkit';
import type { LocalNotification } from '../../device/push';
import { i18n } from '../../i18n';
import { conversationViewOf } from '../../stores/views/conversations';
import { previewOf, senderNameOf, titleOf } from '../../stores/views/names';
import type { Connection } from '../connection/connection';
import {
  isOnScreen,
  getOwnUserId,
  type Context,
  type Runner,
} from '../context';
import { getFrameEvents } from '../frameEvents';
import { Timer } from '../timer';

type NotificationContent = Pick<
  LocalNotification,
  'id' | 'title' | 'body' | 'target'
>;

const maxSeparateNotifications = 3;
/** How long messages are batched while the connection is syncing. */
const batchDelayMs = 5000;

const getSummaryId = (orgId: string) => `summary-${orgId}`;

/** Shows one notification per conversation with new messages, or one summary if there are many. */
export class MessageNotifier implements Runner {
  /** By conversation id, the newest message that has no notification yet. */
  private readonly pendingMessages = new Map<string, Message>();
  private readonly batchTimer = new Timer();

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
  ) {}

  run() {
    const { stores, device } = this.context;
    return [
      this.connection.onFrame(frame => this.handleFrame(frame)),
      stores.presence.subscribe(({ viewing }, previous) => {
        if (viewing && viewing !== previous.viewing) {
          device.tray.dismiss(viewing).catch(noop);
        }
      }),
      stores.conversations.subscribe((current, previous) => {
        for (const { id, orgId, unreadCount } of Object.values(previous.byId)) {
          if (unreadCount > 0 && !current.byId[id]?.unreadCount) {
            device.tray.dismiss(id).catch(noop);
            device.tray.dismiss(getSummaryId(orgId)).catch(noop);
          }
        }
      }),
      () => {
        this.batchTimer.clear();
        this.pendingMessages.clear();
      },
    ];
  }

  private handleFrame(frame: ServerFrame) {
    for (const message of this.extractMessages(frame)) {
      if (
        !message.critical &&
        message.senderId !== getOwnUserId(this.context)
      ) {
        this.pendingMessages.set(message.conversationId, message);
      }
    }
    if (this.pendingMessages.size === 0) {
      return;
    }
    if (this.context.stores.connection.getState().phase === 'live') {
      this.showPendingNotifications();
    } else if (!this.batchTimer.pending) {
      this.batchTimer.set(batchDelayMs, () => this.showPendingNotifications());
    }
  }

  private extractMessages(frame: ServerFrame): Message[] {
    return frame.t === 'snapshot'
      ? (frame.conversations ?? []).flatMap(c => c.lastMessage ?? [])
      : getFrameEvents(frame, 'message').map(event => event.message);
  }

  private shouldNotify(conversation: Conversation, message: Message) {
    const { settings, outbox } = this.context.stores;
    const { id, type, muted, unreadCount, lastMessage } = conversationViewOf(
      conversation,
      outbox.getState().items,
    );
    const inView = isOnScreen(this.context, id);
    // An overtaken "Enter" must not pop up after "Evacuate".
    const overtakenByAlert =
      lastMessage?.critical && message.place < message.seq;
    return (
      unreadCount > 0 &&
      settings.getState().notifications[type] &&
      !(muted || inView || overtakenByAlert)
    );
  }

  private showPendingNotifications() {
    const { stores, device } = this.context;
    const { byId } = stores.conversations.getState();
    const entries = [...this.pendingMessages.values()].flatMap(message => {
      const conversation = byId[message.conversationId];
      return conversation && this.shouldNotify(conversation, message)
        ? { conversation, message }
        : [];
    });
    this.pendingMessages.clear();
    this.batchTimer.clear();

    const { sound } = stores.settings.getState().notifications;
    Object.entries(groupBy(entries, entry => entry.conversation.orgId))
      .flatMap(([orgId, orgEntries]) =>
        orgEntries.length > maxSeparateNotifications
          ? this.buildSummary(
              orgId,
              orgEntries.map(entry => entry.conversation),
            )
          : orgEntries.map(entry =>
              this.buildNotification(entry.conversation, entry.message),
            ),
      )
      .forEach(content =>
        device.push
          .showLocal({ ...content, channel: 'message', sound })
          .catch(noop),
      );
  }

  private buildNotification(
    conversation: Conversation,
    message: Message,
  ): NotificationContent {
    const { stores } = this.context;
    const { id, orgId, type, unreadCount: count } = conversation;
    const directory = stores.directory.getState().byOrg[orgId];
    const title = titleOf(conversation, directory, getOwnUserId(this.context));
    const text = previewOf(message);
    const sender = senderNameOf(directory, message.senderId);
    const preview =
      type === 'direct' ? text : i18n.t('notifications.said', { sender, text });
    return {
      id,
      title:
        count > 1 ? i18n.t('notifications.counted', { title, count }) : title,
      body: stores.settings.getState().notifications.preview
        ? preview
        : i18n.t('notifications.newMessages', { count }),
      target: { orgId, conversationId: id },
    };
  }

  private buildSummary(
    orgId: string,
    conversations: Conversation[],
  ): NotificationContent {
    const { byOrg } = this.context.stores.directory.getState();
    return {
      id: getSummaryId(orgId),
      title: byOrg[orgId]?.org.name ?? '',
      body: i18n.t('notifications.summary', {
        messages: sumBy(
          conversations,
          conversation => conversation.unreadCount,
        ),
        conversations: conversations.length,
      }),
      target: { orgId },
    };
  }
}
