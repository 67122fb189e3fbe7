import type { Role } from '@turnout/contract';
import {
  and,
  eq,
  gt,
  isNull,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import {
  broadcastStarts,
  conversationMembers,
  conversations,
  type ConversationRow,
} from '../conversations/conversations.tables';
import type { Queryable } from '../database/database';
import { cacheStatement } from '../database/prepared';
import { holdsSlot } from '../database/slot-runs';
import { notFound, Refusal } from '../http/refusal';
import { messages } from '../messages/messages.tables';
import { requireAudience } from './audiences';
import type { OrgActor } from './actor';
import type { Person } from './conversation-access';

export interface OrgPerson extends Person {
  orgId: string;
}

/** A conversation that someone may read. */
export interface ReadableConversation {
  conversation: ConversationRow;
  /** Selects those of its messages that they see. */
  visible: SQL | undefined;
}

/** Selects one person's row among a conversation's members, unless it is suspended. */
export const memberOf = (
  conversationId: SQLWrapper | string,
  userId: SQLWrapper | string,
) =>
  and(
    eq(conversationMembers.conversationId, conversationId),
    eq(conversationMembers.userId, userId),
    not(conversationMembers.suspended),
  );

/** Selects the rows of all groups and direct conversations that a person has access to. */
export const matchConversationMembers = (
  orgId: SQLWrapper | string,
  userId: SQLWrapper | string,
) =>
  and(
    eq(conversationMembers.orgId, orgId),
    eq(conversationMembers.userId, userId),
    not(conversationMembers.suspended),
  );

/** The place after which a person's part of a conversation starts. Null for a broadcast that never went to them. */
export function selectHistoryStart({
  role,
  slot,
}: {
  role: Role;
  slot: SQLWrapper | number;
}): SQL<string | null> {
  const { conversationId, place, newcomers } = broadcastStarts;
  switch (role) {
    case 'admin':
      return sql`0::bigint`;
    case 'guest':
      return sql`${conversationMembers.joinedSeq}`;
    case 'member':
      return sql`case when ${conversations.type} <> 'broadcast' then 0 else (
        select min(${place}) - 1 from ${broadcastStarts}
        where ${conversationId} = ${conversations.id} and ${holdsSlot(newcomers, slot)}) end`;
  }
}

/** `seesMessage`, as a condition on the messages of a conversation that the person may read. */
export const messagesSeenBy = ({ role, slot }: Person, start: SQLWrapper) =>
  and(
    gt(messages.place, start),
    // Implied by the line above, and bounds a scan in order of arrival.
    gt(messages.seq, start),
    role === 'member'
      ? or(isNull(messages.recipients), holdsSlot(messages.recipients, slot))
      : undefined,
  );

const getConversationStatements = cacheStatement(db =>
  memoize((role: Role) =>
    db
      .select({
        conversation: conversations,
        joinedSeq: conversationMembers.joinedSeq,
        start: selectHistoryStart({ role, slot: sql.placeholder('slot') }),
      })
      .from(conversations)
      .leftJoin(
        conversationMembers,
        memberOf(conversations.id, sql.placeholder('userId')),
      )
      .where(eq(conversations.id, sql.placeholder('conversationId')))
      .prepare(`conversation_for_${role}`),
  ),
);

export async function requireConversation(
  db: Queryable,
  person: OrgPerson,
  conversationId: string,
): Promise<ReadableConversation> {
  const statement = getConversationStatements(db)(person.role);
  const [row] = await statement.execute({ ...person, conversationId });

  // Anyone can work out the id of two people's conversation, so its existence is kept from them.
  if (
    row?.conversation.orgId !== person.orgId ||
    (row.conversation.type === 'direct' && row.joinedSeq === null)
  ) {
    throw notFound('conversation');
  }
  const { conversation, joinedSeq, start } = row;
  const { type } = conversation;
  if (type === 'broadcast' ? person.role === 'guest' : joinedSeq === null) {
    throw new Refusal(403, 'forbidden', 'You are not in this conversation.');
  }
  return {
    conversation,
    visible: and(
      eq(messages.conversationId, conversationId),
      messagesSeenBy(person, sql`${start}::bigint`),
    ),
  };
}

/** A group that the person is in. */
export async function requireGroup(
  db: Queryable,
  person: OrgPerson,
  conversationId: string,
): Promise<ConversationRow> {
  const { conversation } = await requireConversation(
    db,
    person,
    conversationId,
  );
  if (conversation.type !== 'group') {
    throw new Refusal(400, 'not_a_group', 'This conversation is not a group.');
  }
  return conversation;
}

export function requireSendingRight(
  actor: OrgActor,
  conversation: ConversationRow,
  isAlert: boolean,
): void {
  if (isAlert || conversation.type === 'broadcast') {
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
