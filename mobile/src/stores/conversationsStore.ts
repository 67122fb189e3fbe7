import {
  compareMessages,
  type Conversation,
  type Message,
  type OrgEvent,
} from '@turnout/contract';
import { createStore } from 'zustand/vanilla';

type ById = Record<string, Conversation>;

export interface ConversationsState {
  /** Of every organization, as the server has them. */
  byId: ById;
  /** Begun on this device; the server learns of one with its first message. */
  unopened: ById;
}

export const createConversationsStore = () =>
  createStore<ConversationsState>(() => ({ byId: {}, unopened: {} }));

function withMessage(
  held: Conversation,
  message: Message,
  ownId: string,
): Conversation {
  if (message.seq <= held.lastSeq) {
    return held;
  }
  const overtaken =
    held.lastMessage && compareMessages(message, held.lastMessage) < 0;
  return {
    ...held,
    lastSeq: message.seq,
    lastMessageAt: message.sentAt,
    lastMessage: overtaken ? held.lastMessage : message,
    unreadCount: held.unreadCount + (message.senderId === ownId ? 0 : 1),
  };
}

export function withConversationEvents(
  held: ById,
  events: OrgEvent[],
  ownId: string,
): ById {
  let next = held;
  const writable = () => (next = next === held ? { ...held } : next);
  const change = (id: string, edit: (was: Conversation) => Conversation) => {
    const was = next[id];
    if (was) {
      writable()[id] = edit(was);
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
        writable()[conversation.id] = { ...own, ...conversation };
        break;
      }
      case 'conversation_left':
        if (event.userId === ownId) {
          delete writable()[event.conversationId];
        }
        change(event.conversationId, was => ({
          ...was,
          memberIds: was.memberIds.filter(id => id !== event.userId),
        }));
        break;
      case 'message':
        change(event.message.conversationId, was =>
          withMessage(was, event.message, ownId),
        );
        break;
      case 'read': {
        const { readSeq, unreadCount } = event;
        change(event.conversationId, was =>
          readSeq > was.readSeq ? { ...was, readSeq, unreadCount } : was,
        );
        break;
      }
      case 'mute':
        change(event.conversationId, was => ({ ...was, muted: event.muted }));
        break;
    }
  }
  return next;
}
