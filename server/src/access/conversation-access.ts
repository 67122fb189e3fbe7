import type { EventOf, Message, Role } from '@turnout/contract';
import { isRecipient, type Recipients } from './recipients';

/** An active member, by today's membership. */
export interface Person {
  userId: string;
  role: Role;
  slot: number;
}

export interface Reader extends Person {
  /** Their groups and direct conversations, each with the event number at which they joined. */
  conversations: ReadonlyMap<string, number>;
}

export type ConversationEvent = EventOf<
  'conversation' | 'conversation_left' | 'message' | 'read' | 'mute'
>;

/**
 * Whether a person sees a message. `recipients` is set in a broadcast; elsewhere
 * `joinedSeq` is set if they are in its conversation.
 */
export function seesMessage(
  { role, slot }: Person,
  message: { place: number; recipients?: Recipients | null },
  joinedSeq: number | null | undefined,
): boolean {
  if (message.recipients) {
    return (
      role === 'admin' ||
      (role === 'member' && isRecipient(message.recipients, slot))
    );
  }
  return (
    typeof joinedSeq === 'number' &&
    (role !== 'guest' || message.place > joinedSeq)
  );
}

/** The event as this person may see it. `recipients` comes with a broadcast's message. */
export function conversationEventFor(
  reader: Reader,
  event: ConversationEvent,
  recipients?: Recipients | null,
): ConversationEvent | null {
  const sees = ({ conversationId, place }: Message) =>
    seesMessage(
      reader,
      { place, recipients },
      reader.conversations.get(conversationId),
    );
  const when = (allowed: boolean) => (allowed ? event : null);

  switch (event.type) {
    case 'read':
    case 'mute':
      return when(event.userId === reader.userId);
    case 'conversation_left':
      return when(
        event.userId === reader.userId ||
          reader.conversations.has(event.conversationId),
      );
    case 'message':
      return when(sees(event.message));
    case 'conversation': {
      const { conversation, lastMessage } = event;
      if (conversation.type === 'broadcast') {
        return when(reader.role !== 'guest');
      }
      if (!conversation.memberIds.includes(reader.userId)) {
        return null;
      }
      const hidden =
        reader.role === 'guest' && lastMessage && !sees(lastMessage);
      return hidden
        ? {
            ...event,
            lastMessage: null,
            lastMessageAt: conversation.createdAt,
            lastSeq: 0,
          }
        : event;
    }
  }
}
