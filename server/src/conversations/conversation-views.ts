import type { Conversation, EventOf } from '@turnout/contract';
import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import {
  selectHistoryStart,
  matchConversationMembers,
  memberOf,
  messagesSeenBy,
  type OrgPerson,
} from '../access/conversation-access.queries';
import { only, type Queryable } from '../database/database';
import { displayOrder, toMessage } from '../messages/message-views';
import { messages, type MessageRow } from '../messages/messages.tables';
import {
  conversationMarks,
  conversationMembers,
  conversations,
  type ConversationRow,
} from './conversations.tables';

export const marksOf = (conversationId: SQLWrapper | string, userId: string) =>
  and(
    eq(conversationMarks.conversationId, conversationId),
    eq(conversationMarks.userId, userId),
  );

export const unreadBy = (userId: string, readSeq: SQLWrapper | number) =>
  and(gt(messages.seq, readSeq), ne(messages.senderId, userId));

const memberIds = sql<string[]>`array(
  select user_id from ${conversationMembers} as everyone
  where everyone.conversation_id = ${conversations.id} order by user_id)`;

/** Two subqueries on some messages: the one that shows last, and the one that arrived last. */
const latestOf = (db: Queryable, which: SQL | undefined) => ({
  last: db
    .select()
    .from(messages)
    .where(which)
    .orderBy(...displayOrder.map(column => desc(column)))
    .limit(1)
    .as('last'),
  newest: db
    .select({ seq: messages.seq, sentAt: messages.sentAt })
    .from(messages)
    .where(which)
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('newest'),
});

interface SummaryRow {
  conversations: ConversationRow;
  last: MessageRow | null;
  newest: Pick<MessageRow, 'seq' | 'sentAt'> | null;
}

const summarize = (
  { conversations: row, last, newest }: SummaryRow,
  members: string[],
) => ({
  conversation: {
    id: row.id,
    orgId: row.orgId,
    type: row.type,
    title: row.title,
    memberIds: members,
    agencyIds: row.agencyIds,
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
  },
  lastMessage: last && toMessage(last),
  lastMessageAt: (newest?.sentAt ?? row.createdAt).toISOString(),
  lastSeq: newest?.seq ?? 0,
});

/** The event that states a conversation as it is now. */
export async function conversationEvent(
  db: Queryable,
  id: string,
  members: string[],
): Promise<EventOf<'conversation'>> {
  const { last, newest } = latestOf(db, eq(messages.conversationId, id));
  const rows = await db
    .select()
    .from(conversations)
    .leftJoin(last, sql`true`)
    .leftJoin(newest, sql`true`)
    .where(eq(conversations.id, id));
  return { type: 'conversation', ...summarize(only(rows), members.toSorted()) };
}

async function selectViews(
  db: Queryable,
  person: OrgPerson,
  which: SQL,
): Promise<Conversation[]> {
  const visible = and(
    eq(messages.conversationId, conversations.id),
    messagesSeenBy(person, selectHistoryStart(person)),
  );
  const { last, newest } = latestOf(db, visible);
  const readSeq = sql`coalesce(${conversationMarks.readSeq}, 0)`;
  const extra = db
    .select({
      unreadCount: count().as('unread_count'),
      memberIds: sql<string[]>`${memberIds}`.as('member_ids'),
    })
    .from(messages)
    .where(and(visible, unreadBy(person.userId, readSeq)))
    .as('extra');

  const rows = await db
    .select()
    .from(conversations)
    .leftJoin(conversationMembers, memberOf(conversations.id, person.userId))
    .leftJoin(conversationMarks, marksOf(conversations.id, person.userId))
    .leftJoinLateral(last, sql`true`)
    .leftJoinLateral(newest, sql`true`)
    .crossJoinLateral(extra)
    .where(which)
    .orderBy(conversations.id);

  return rows.map(row => {
    const { conversation, ...latest } = summarize(row, row.extra.memberIds);
    return {
      ...conversation,
      ...latest,
      readSeq: row.conversation_marks?.readSeq ?? 0,
      unreadCount: row.extra.unreadCount,
      muted: row.conversation_marks?.muted ?? false,
    };
  });
}

/** One conversation, which the caller has checked that this person may read. */
export const viewConversation = async (
  db: Queryable,
  person: OrgPerson,
  id: string,
) => only(await selectViews(db, person, eq(conversations.id, id)));

/** A person's conversations, in the order of their ids. With no limit, all of them. */
export function pageConversations(
  db: Queryable,
  person: OrgPerson,
  afterId: string | null = null,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<Conversation[]> {
  const after = (id: SQLWrapper) => (afterId ? gt(id, afterId) : undefined);
  const joined = db
    .select({ id: conversationMembers.conversationId })
    .from(conversationMembers)
    .where(
      and(
        matchConversationMembers(person.orgId, person.userId),
        after(conversationMembers.conversationId),
      ),
    );
  const broadcasts = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.orgId, person.orgId),
        eq(conversations.type, 'broadcast'),
        person.role === 'guest' ? sql`false` : after(conversations.id),
      ),
    );
  const page = unionAll(joined, broadcasts)
    .orderBy(sql`1`)
    .limit(limit);
  return selectViews(db, person, inArray(conversations.id, page));
}
