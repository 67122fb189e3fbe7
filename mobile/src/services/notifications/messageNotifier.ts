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
import { Timer } from '../timer';

type Wording = Pick<LocalNotification, 'id' | 'title' | 'body' | 'target'>;

const mostAtOnce = 3;
/** While catching up, how long news is gathered before it is told. */
const gatherMs = 5000;

const summaryId = (orgId: string) => `summary-${orgId}`;

/** One notification for each conversation with news, or one for all after a long gap. */
export class MessageNotifier implements Runner {
  /** By conversation, the newest message not yet told. */
  private readonly news = new Map<string, Message>();
  private readonly gather = new Timer();

  constructor(
    private readonly context: Context,
    private readonly connection: Connection,
  ) {}

  run() {
    const { stores, device } = this.context;
    return [
      this.connection.onFrame(frame => this.receive(frame)),
      stores.presence.subscribe(({ viewing }, before) => {
        if (viewing && viewing !== before.viewing) {
          device.tray.dismiss(viewing).catch(noop);
        }
      }),
      stores.conversations.subscribe((now, before) => {
        for (const { id, orgId, unreadCount } of Object.values(before.byId)) {
          if (unreadCount > 0 && !now.byId[id]?.unreadCount) {
            device.tray.dismiss(id).catch(noop);
            device.tray.dismiss(summaryId(orgId)).catch(noop);
          }
        }
      }),
      () => {
        this.gather.clear();
        this.news.clear();
      },
    ];
  }

  private receive(frame: ServerFrame) {
    for (const message of this.messagesIn(frame)) {
      if (
        !message.critical &&
        message.senderId !== getOwnUserId(this.context)
      ) {
        this.news.set(message.conversationId, message);
      }
    }
    if (this.news.size === 0) {
      return;
    }
    if (this.context.stores.connection.getState().phase === 'live') {
      this.tell();
    } else if (!this.gather.pending) {
      this.gather.set(gatherMs, () => this.tell());
    }
  }

  private messagesIn(frame: ServerFrame): Message[] {
    if (frame.t === 'events') {
      return frame.events.flatMap(e => (e.type === 'message' ? e.message : []));
    }
    return frame.t === 'snapshot'
      ? (frame.conversations ?? []).flatMap(c => c.lastMessage ?? [])
      : [];
  }

  private isWorthTelling(held: Conversation, message: Message) {
    const { settings, outbox } = this.context.stores;
    const { id, type, muted, unreadCount, lastMessage } = conversationViewOf(
      held,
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

  private tell() {
    const { stores, device } = this.context;
    const { byId } = stores.conversations.getState();
    const news = [...this.news.values()].flatMap(message => {
      const conversation = byId[message.conversationId];
      return conversation && this.isWorthTelling(conversation, message)
        ? { conversation, message }
        : [];
    });
    this.news.clear();
    this.gather.clear();

    const { sound } = stores.settings.getState().notifications;
    Object.entries(groupBy(news, each => each.conversation.orgId))
      .flatMap(([orgId, inOrg]) =>
        inOrg.length > mostAtOnce
          ? this.summary(
              orgId,
              inOrg.map(each => each.conversation),
            )
          : inOrg.map(each => this.single(each.conversation, each.message)),
      )
      .forEach(wording =>
        device.push
          .showLocal({ ...wording, channel: 'message', sound })
          .catch(noop),
      );
  }

  private single(conversation: Conversation, message: Message): Wording {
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

  private summary(orgId: string, conversations: Conversation[]): Wording {
    const { byOrg } = this.context.stores.directory.getState();
    return {
      id: summaryId(orgId),
      title: byOrg[orgId]?.org.name ?? '',
      body: i18n.t('notifications.summary', {
        messages: sumBy(conversations, each => each.unreadCount),
        conversations: conversations.length,
      }),
      target: { orgId },
    };
  }
}
