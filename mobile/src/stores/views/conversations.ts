import type { Conversation } from '@turnout/contract';
import type { ConversationsState } from '../conversationsStore';
import { itemsFor, type OutboxItem } from '../outboxStore';

/** A conversation with its queued changes applied optimistically. */
export interface ConversationView extends Conversation {
  /** Its queued, sending and failed messages, in the order written. */
  unsent: OutboxItem<'sendMessage'>[];
  /** The time of its last message, sent or not. */
  activeAt: number;
}

export function conversationViewOf(
  conversation: Conversation,
  outbox: OutboxItem[],
): ConversationView {
  const filterItems = <Name extends 'sendMessage' | 'markRead' | 'setMuted'>(
    route: Name,
  ) =>
    itemsFor(outbox, route).filter(
      item => item.payload.conversationId === conversation.id,
    );
  const unsent = filterItems('sendMessage');
  const readSeq = Math.max(
    conversation.readSeq,
    filterItems('markRead').at(-1)?.payload.seq ?? 0,
  );
  return {
    ...conversation,
    readSeq,
    unreadCount: readSeq >= conversation.lastSeq ? 0 : conversation.unreadCount,
    muted: filterItems('setMuted').at(-1)?.payload.muted ?? conversation.muted,
    unsent,
    activeAt: Math.max(
      Date.parse(conversation.lastMessageAt),
      unsent.at(-1)?.writtenAt ?? 0,
    ),
  };
}

/** Last activity first. A direct or broadcast conversation shows once it has a message. */
export const conversationListOf = (
  { byId, unopened }: ConversationsState,
  outbox: OutboxItem[],
  orgId: string | null,
): ConversationView[] =>
  Object.values({ ...unopened, ...byId })
    .filter(conversation => conversation.orgId === orgId)
    .map(conversation => conversationViewOf(conversation, outbox))
    .filter(c => c.type === 'group' || c.lastMessage || c.unsent.length > 0)
    .sort((a, b) => b.activeAt - a.activeAt);

/** Unsent messages whose conversation is gone. Excludes queued ones that will create theirs. */
export function findOrphanedMessages(
  { byId, unopened }: ConversationsState,
  outbox: OutboxItem[],
): OutboxItem<'sendMessage'>[] {
  return itemsFor(outbox, 'sendMessage').filter(
    ({ payload: { conversationId }, state, opens }) =>
      !(conversationId in byId || conversationId in unopened) &&
      (state === 'failed' || !opens),
  );
}
