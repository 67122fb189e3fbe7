import { z } from 'zod';
import { id, instant, line, seq } from '../fields';
import { limits } from '../limits';
import { Message } from './message';

/** The part of a conversation that is the same for everyone in it. */
export const ConversationInfo = z.object({
  id,
  orgId: id,
  type: z.enum(['direct', 'group', 'broadcast']),
  title: z.string().nullable(),
  /** Sorted. Empty for a broadcast, whose recipients are fixed message by message. */
  memberIds: z.array(id),
  /** A broadcast's audience, sorted. Empty means the whole organization. */
  agencyIds: z.array(id),
  createdBy: id,
  createdAt: instant,
});
export type ConversationInfo = z.infer<typeof ConversationInfo>;

/** A conversation as one person sees it. */
export const Conversation = ConversationInfo.extend({
  /** The message that shows last. */
  lastMessage: Message.nullable(),
  /** When the newest message arrived; `createdAt` if there is none. */
  lastMessageAt: instant,
  /** The newest message's `seq`; 0 if there is none. */
  lastSeq: seq,
  readSeq: seq,
  /** Other people's messages after `readSeq`. */
  unreadCount: z.int(),
  muted: z.boolean(),
});
export type Conversation = z.infer<typeof Conversation>;

export const memberIds = z.array(id).max(limits.groupMembers);
export const agencyIds = z.array(id).max(limits.agencies);

export const NewConversation = z
  .object({
    type: ConversationInfo.shape.type,
    title: line(limits.titleChars).nullish(),
    memberIds: memberIds.optional(),
    agencyIds: agencyIds.optional(),
    /** Makes a repeated request for a group return the first. */
    clientId: id.optional(),
  })
  // Ignoring either field would give the conversation a different audience than the caller named.
  .refine(
    request => request.type !== 'broadcast' || !request.memberIds?.length,
    {
      path: ['memberIds'],
      message:
        'A broadcast goes to agencyIds, or to everyone. To reach chosen people, create a group.',
    },
  )
  .refine(
    request => request.type === 'broadcast' || !request.agencyIds?.length,
    {
      path: ['agencyIds'],
      message:
        'Only a broadcast goes to agencies. List the people in memberIds.',
    },
  );
export type NewConversation = z.infer<typeof NewConversation>;
