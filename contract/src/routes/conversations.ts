import { z } from 'zod';
import { id, line, seq } from '../fields';
import { limits } from '../limits';
import {
  Conversation,
  memberIds,
  NewConversation,
} from '../records/conversation';
import { Message, NewMessage } from '../records/message';
import { byId, pageLimit, type Route } from './route';

export const conversationRoutes = {
  openConversation: {
    method: 'POST',
    path: '/conversations',
    who: 'staff',
    summary: 'Create a group, or find or create a direct or broadcast one',
    body: NewConversation,
    reply: Conversation,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    who: 'participant',
    summary: 'The conversations of the caller, last activity first',
    reply: z.object({ conversations: z.array(Conversation) }),
  },
  renameGroup: {
    method: 'PATCH',
    path: '/conversations/:id',
    who: 'staff',
    summary: 'Rename a group',
    params: byId,
    body: z.object({ title: line(limits.titleChars) }),
    reply: Conversation,
  },
  addToGroup: {
    method: 'POST',
    path: '/conversations/:id/members',
    who: 'staff',
    summary: 'Add people to a group; only an admin adds guests',
    params: byId,
    body: z.object({ memberIds: memberIds.min(1) }),
    reply: Conversation,
  },
  leaveGroup: {
    method: 'POST',
    path: '/conversations/:id/leave',
    who: 'participant',
    summary: 'Leave a group',
    params: byId,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    who: 'participant',
    summary: 'The newest page, or the page before a message; oldest first',
    params: byId,
    query: z.object({ before: id.optional(), limit: pageLimit }),
    reply: z.object({ messages: z.array(Message), hasMore: z.boolean() }),
  },
  listReceipts: {
    method: 'GET',
    path: '/conversations/:id/receipts',
    who: 'participant',
    summary: 'How far each of the others has read, by user id',
    params: byId,
    reply: z.object({
      receipts: z.record(id, seq),
      /** For each person who joined after the caller, the `seq` from which their receipts apply. */
      joinedSeqs: z.record(id, seq),
    }),
  },
  sendMessage: {
    method: 'POST',
    path: '/messages',
    who: 'participant',
    summary: 'Send a message; a repeated clientId returns the first',
    body: NewMessage,
    reply: Message,
  },
  markRead: {
    method: 'POST',
    path: '/reads',
    who: 'participant',
    summary: 'Mark a conversation read, with or without telling the others',
    body: z.object({ conversationId: id, seq, receipt: z.boolean() }),
  },
  setMuted: {
    method: 'PUT',
    path: '/mutes',
    who: 'participant',
    summary: 'Mute or unmute a conversation',
    body: z.object({ conversationId: id, muted: z.boolean() }),
  },
} as const satisfies Record<string, Route>;
