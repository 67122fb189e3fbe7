import {
  compareMessages,
  type Conversation,
  type Message,
  type OrgEvent,
} from '@turnout/contract';
import { createStore } from 'zustand/vanilla';

type ById = Record<string, Conversation>;

export interface ConversationsState {
  /** The conversations that exist on the server, across all organizations. */
  byId: ById;
  /** Conversations that exist only on this device, until their first message is sent. */
  unopened: ById;
}

export const createConversationsStore = () =>
  createStore<ConversationsState>(() => ({ byId: {}, unopened: {} }));

function withMessage(
  conversation: Conversation,
  message: Message,
  ownId: string,
): Conversation {
  if (message.seq <= conversation.lastSeq) {
    return conversation;
  }
  const overtaken =
    conversation.lastMessage &&
    compareMessages(message, conversation.lastMessage) < 0;
  return {
    ...conversation,
    lastSeq: message.seq,
    lastMessageAt: message.sentAt,
    lastMessage: overtaken ? conversation.lastMessage : message,
    unreadCount:
      conversation.unreadCount + (message.senderId === ownId ? 0 : 1),
  };
}

export function withConversationEvents(
  current: ById,
  events: OrgEvent[],
  ownId: string,
): ById {
  let next = current;
  const getMutableCopy = () =>
    (next = next === current ? { ...current } : next);
  const updateConversation = (
    id: string,
    edit: (previous: Conversation) => Conversation,
  ) => {
    const previous = next[id];
    if (previous) {
      getMutableCopy()[id] = edit(previous);
    }
  };

  for (const event of events) {
    switch (event.type) {
      case 'conversation': {
        const { conversation, lastMessage, lastMessageAt, lastSeq } = event;
        const own = next[conversation.id] ?? {
          lastMessage,
          lastMessageAt,
          lastSeq,
          readSeq: lastSeq,
          unreadCount: 0,
          muted: false,
        };
        getMutableCopy()[conversation.id] = { ...own, ...conversation };
        break;
      }
      case 'conversation_left':
        if (event.userId === ownId) {
          delete getMutableCopy()[event.conversationId];
        }
        updateConversation(event.conversationId, previous => ({
          ...previous,
          memberIds: previous.memberIds.filter(id => id !== event.userId),
        }));
        break;
      case 'message':
        updateConversation(event.message.conversationId, previous =>
          withMessage(previous, event.message, ownId),
        );
        break;
      case 'read': {
        const { readSeq, unreadCount } = event;
        updateConversation(event.conversationId, previous =>
          readSeq > previous.readSeq
            ? { ...previous, readSeq, unreadCount }
            : previous,
        );
        break;
      }
      case 'mute':
        updateConversation(event.conversationId, previous => ({
          ...previous,
          muted: event.muted,
        }));
        break;
    }
  }
  return next;
}
