import {
  and,
  eq,
  gt,
  isNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import {
  conversationMembers,
  conversations,
  type ConversationRow,
} from '../conversations/conversations.tables';
import type { Queryable } from '../database/database';
import { holdsSlot } from '../database/slot-runs';
import { notFound, Refusal } from '../http/refusal';
import { messages } from '../messages/messages.tables';
import { requireAudience } from './audiences';
import type { OrgActor } from './actor';
import type { Person } from './conversation-access';
import { isRecipient } from './recipients';

export interface OrgPerson extends Person {
  orgId: string;
}

/** A conversation that someone may read. */
export interface Seat {
  conversation: ConversationRow;
  /** Selects those of its messages that they see. */
  visible: SQL | undefined;
}

/** Selects one person's row among a conversation's members. */
export const memberOf = (
  conversationId: SQLWrapper | string,
  userId: SQLWrapper | string,
) =>
  and(
    eq(conversationMembers.conversationId, conversationId),
    eq(conversationMembers.userId, userId),
  );

/** `seesMessage`, as a condition on the messages of a conversation that the person may read. */
export function messagesSeenBy(
  { role, slot }: Person,
  joinedSeq: SQLWrapper | number,
): SQL | undefined {
  switch (role) {
    case 'admin':
      return undefined;
    case 'member':
      return or(
        isNull(messages.recipients),
        holdsSlot(messages.recipients, slot),
      );
    case 'guest':
      // The first implies the second, which bounds a scan in order of arrival.
      return and(gt(messages.place, joinedSeq), gt(messages.seq, joinedSeq));
  }
}

export async function requireSeat(
  db: Queryable,
  person: OrgPerson,
  conversationId: string,
): Promise<Seat> {
  const [row] = await db
    .select({
      conversation: conversations,
      joinedSeq: conversationMembers.joinedSeq,
    })
    .from(conversations)
    .leftJoin(conversationMembers, memberOf(conversations.id, person.userId))
    .where(eq(conversations.id, conversationId));

  // Anyone can work out the id of two people's conversation, so its existence is kept from them.
  if (
    row?.conversation.orgId !== person.orgId ||
    (row.conversation.type === 'direct' && row.joinedSeq === null)
  ) {
    throw notFound('conversation');
  }
  const { conversation, joinedSeq } = row;
  const { type, everAddressed } = conversation;
  if (type === 'broadcast' ? person.role === 'guest' : joinedSeq === null) {
    throw new Refusal(403, 'forbidden', 'You are not in this conversation.');
  }
  const neverAddressed =
    person.role !== 'admin' &&
    everAddressed &&
    !isRecipient(everAddressed, person.slot);
  return {
    conversation,
    visible: and(
      eq(messages.conversationId, conversationId),
      neverAddressed ? sql`false` : messagesSeenBy(person, joinedSeq ?? 0),
    ),
  };
}

/** A group that the person is in. */
export async function requireGroup(
  db: Queryable,
  person: OrgPerson,
  conversationId: string,
): Promise<ConversationRow> {
  const { conversation } = await requireSeat(db, person, conversationId);
  if (conversation.type !== 'group') {
    throw new Refusal(400, 'not_a_group', 'This conversation is not a group.');
  }
  return conversation;
}

export function requireSendingRight(
  actor: OrgActor,
  conversation: ConversationRow,
  critical: boolean,
): void {
  if (critical || conversation.type === 'broadcast') {
    requireAudience('admin', actor);
  }
}

/** A guest takes part only where an admin has asked them in. */
export function requireRightToBring(
  actor: Person,
  people: Pick<Person, 'role'>[],
): void {
  if (actor.role !== 'admin' && people.some(({ role }) => role === 'guest')) {
    throw new Refusal(
      403,
      'admin_only',
      'Only an admin can bring a guest into a conversation.',
    );
  }
}
