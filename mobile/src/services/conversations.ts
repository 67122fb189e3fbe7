import {
  broadcastConversationId,
  directConversationId,
  limits,
  type Conversation,
} from '@turnout/contract';
import { omit } from 'es-toolkit';
import { withConversationEvents } from '../stores/conversationsStore';
import { isFor } from '../stores/outboxStore';
import { trimThread, withMessages } from '../stores/threadsStore';
import { conversationViewOf } from '../stores/views/conversations';
import {
  getActiveOrgId,
  isLowBandwidthMode,
  isBandwidthLimited,
  getOwnUserId,
  type Context,
} from './context';
import type { Dispatcher } from './outbox/dispatcher';
import type { Outbox } from './outbox/outbox';

const limitedPageSize = 10;
const closedThreadMessageLimit = 200;

/** Creates conversations, loads their history, and updates their read, mute and draft state. */
export class Conversations {
  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    dispatcher: Dispatcher,
  ) {
    dispatcher.setResultHandlers('markRead', {
      onSent: (_, { payload: { conversationId, seq } }) =>
        this.updateConversation(conversationId, ({ lastSeq }) =>
          seq === lastSeq ? { readSeq: seq, unreadCount: 0 } : {},
        ),
    });
    dispatcher.setResultHandlers('setMuted', {
      onSent: (_, { payload: { conversationId, muted } }) =>
        this.updateConversation(conversationId, () => ({ muted })),
    });
  }

  /** The id of the direct conversation with this person. It needs no network. */
  direct(userId: string, orgId = getActiveOrgId(this.context)): string {
    const ownUserId = getOwnUserId(this.context);
    return this.addUnopened({
      id: directConversationId(orgId, ownUserId, userId),
      orgId,
      type: 'direct',
      memberIds: [ownUserId, userId].sort(),
      agencyIds: [],
    });
  }

  /** The id of the broadcast to these agencies, or with none to everyone. It needs no network. */
  broadcast(agencyIds: string[], orgId = getActiveOrgId(this.context)): string {
    return this.addUnopened({
      id: broadcastConversationId(orgId, agencyIds),
      orgId,
      type: 'broadcast',
      memberIds: [],
      agencyIds: [...agencyIds].sort(),
    });
  }

  /** `clientId` stays the same while one form is sent again. */
  async createGroup(title: string, memberIds: string[], clientId: string) {
    const group = await this.context.api.openConversation({
      body: { type: 'group', title, memberIds, clientId },
    });
    // Its event may have come first, and messages after that.
    this.context.stores.conversations.setState(({ byId }) => ({
      byId: { [group.id]: group, ...byId },
    }));
    return group;
  }

  async leaveGroup(conversationId: string) {
    const { api, stores } = this.context;
    const userId = getOwnUserId(this.context);
    await api.leaveGroup({ params: { id: conversationId } });
    const left = { type: 'conversation_left', conversationId, userId } as const;
    stores.conversations.setState(({ byId }) => ({
      byId: withConversationEvents(byId, [left], userId),
    }));
    this.setDraft(conversationId, '');
    await this.removeQueuedItems('sendMessage', conversationId);
  }

  /** Fetches the newest page if the thread is not loaded, and otherwise the page before what it holds. */
  async loadMore(id: string) {
    const { api, stores } = this.context;
    const getThread = () => stores.threads.getState().byId[id];
    const conversation = stores.conversations.getState().byId[id];
    const before = getThread()?.loaded ? getThread()?.olderThan : undefined;
    if (!conversation || before === null) {
      return;
    }
    const limit = isBandwidthLimited(this.context)
      ? limitedPageSize
      : limits.pageSize;
    const { messages, hasMore } = conversation.lastMessage
      ? await api.listMessages({
          orgId: conversation.orgId,
          params: { id },
          query: { before, limit },
        })
      : { messages: [], hasMore: false };

    // A snapshot or a concurrent request may have changed `olderThan` during the request.
    const currentCursor = getThread()?.loaded
      ? getThread()?.olderThan
      : undefined;
    if (currentCursor === before && stores.conversations.getState().byId[id]) {
      const thread = {
        ...withMessages(getThread(), messages),
        loaded: true,
        olderThan: hasMore ? (messages[0]?.id ?? null) : null,
      };
      stores.threads.setState(({ byId }) => ({
        byId: { ...byId, [id]: thread },
      }));
    }
  }

  /** Marks a conversation as on screen, which suppresses its notifications. Returns the cleanup function. */
  view(id: string) {
    const { presence, threads } = this.context.stores;
    presence.setState({ viewing: id });
    return () => {
      presence.setState(state =>
        state.viewing === id ? { viewing: null } : state,
      );
      threads.setState(({ byId }) =>
        byId[id]
          ? {
              byId: {
                ...byId,
                [id]: trimThread(byId[id], closedThreadMessageLimit),
              },
            }
          : {},
      );
    };
  }

  /** Does nothing if all is read. In low-bandwidth mode only the user's own devices learn of it. */
  markRead(conversationId: string) {
    const conversation =
      this.context.stores.conversations.getState().byId[conversationId];
    const view =
      conversation && conversationViewOf(conversation, this.outbox.items);
    if (view && view.unreadCount > 0) {
      this.removeQueuedItems('markRead', conversationId);
      this.outbox.add('markRead', view.orgId, {
        conversationId,
        seq: view.lastSeq,
        receipt: !isLowBandwidthMode(this.context),
      });
    }
  }

  setMuted({ id: conversationId, orgId }: Conversation, muted: boolean) {
    this.outbox.add('setMuted', orgId, { conversationId, muted });
  }

  setDraft(key: string, text: string) {
    this.context.stores.drafts.setState(({ byId }) => ({
      byId: text ? { ...byId, [key]: text } : omit(byId, [key]),
    }));
  }

  private removeQueuedItems(route: 'sendMessage' | 'markRead', id: string) {
    return this.outbox.removeWhere(
      item => isFor(item, route) && item.payload.conversationId === id,
    );
  }

  private updateConversation(
    id: string,
    change: (conversation: Conversation) => Partial<Conversation>,
  ) {
    this.context.stores.conversations.setState(({ byId }) => {
      const conversation = byId[id];
      return conversation
        ? {
            byId: {
              ...byId,
              [id]: { ...conversation, ...change(conversation) },
            },
          }
        : {};
    });
  }

  private addUnopened(
    fields: Pick<
      Conversation,
      'id' | 'orgId' | 'type' | 'memberIds' | 'agencyIds'
    >,
  ) {
    const { stores, clock } = this.context;
    const createdAt = new Date(clock.now()).toISOString();
    const conversation: Conversation = {
      ...fields,
      title: null,
      createdBy: getOwnUserId(this.context),
      createdAt,
      lastMessage: null,
      lastMessageAt: createdAt,
      lastSeq: 0,
      readSeq: 0,
      unreadCount: 0,
      muted: false,
    };
    stores.conversations.setState(({ byId, unopened }) => ({
      unopened: omit(
        { [fields.id]: conversation, ...unopened },
        Object.keys(byId),
      ),
    }));
    return fields.id;
  }
}
