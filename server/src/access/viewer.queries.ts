import { seesMap } from '@turnout/contract';
import { and, eq, sql } from 'drizzle-orm';
import { conversationMembers } from '../conversations/conversations.tables';
import { createBatchLoader } from '../database/batch-loader';
import type { Database, Queryable } from '../database/database';
import { cacheStatement } from '../database/prepared';
import { headColumns } from '../events/events.queries';
import type { Head } from '../events/stored-event';
import { isActive, memberships } from '../members/members.tables';
import { messages } from '../messages/messages.tables';
import { organizations } from '../orgs/orgs.tables';
import { matchConversationMembers } from './conversation-access.queries';
import type { Viewer } from './viewer';

export interface ViewerState {
  viewer: Viewer;
  /** The event at which the viewer was read. */
  asOf: Head;
  /** A cursor before this event was gathered under other rights. */
  rightsSeq: number;
}

/**
 * The members of a guest's conversations, and the senders of messages that the
 * guest can read. `senders` is an index skip scan: one row per sender, not per message.
 */
async function readPeers(db: Queryable, orgId: string, userId: string) {
  const { rows } = await db.execute<{ id: string }>(sql`
    with recursive own as (
      select conversation_id, joined_seq from ${conversationMembers} where ${matchConversationMembers(orgId, userId)}
    ), senders as (
      select own.*, latest.* from own, lateral (
        select sender_id, place from ${messages}
        where conversation_id = own.conversation_id
        order by sender_id desc, place desc limit 1) as latest
      union all
      select senders.conversation_id, joined_seq, latest.* from senders, lateral (
        select sender_id, place from ${messages}
        where conversation_id = senders.conversation_id and sender_id < senders.sender_id
        order by sender_id desc, place desc limit 1) as latest
    )
    select sender_id as id from senders where place > joined_seq
    union
    select user_id from ${conversationMembers} join own using (conversation_id)`);
  return new Set([userId, ...rows.map(({ id }) => id)]);
}

// One statement, so that the rights and the head come from the same snapshot.
const getViewerStateLoader = cacheStatement(db => {
  const statement = db
    .select({
      userId: memberships.userId,
      orgId: memberships.orgId,
      role: memberships.role,
      slot: memberships.slot,
      rightsSeq: memberships.rightsSeq,
      policy: organizations.policy,
      asOf: headColumns,
      joined: sql<Record<string, number> | null>`(
        select json_object_agg(${conversationMembers.conversationId}, ${conversationMembers.joinedSeq})
        from ${conversationMembers} where ${matchConversationMembers(memberships.orgId, memberships.userId)})`,
    })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(
      and(
        sql`${memberships.userId} = any(${sql.placeholder('userIds')})`,
        isActive,
      ),
    )
    .prepare('viewer_state');
  return createBatchLoader(
    userIds => statement.execute({ userIds }),
    row => row.userId,
  );
});

/** Null for someone who is not an active member. */
export async function readViewerState(
  db: Database,
  orgId: string,
  userId: string,
): Promise<ViewerState | null> {
  const rows = await getViewerStateLoader(db).load(userId);
  const row = rows.find(candidate => candidate.orgId === orgId);
  if (!row) {
    return null;
  }
  const { role, slot, rightsSeq, asOf } = row;
  const hasMap = seesMap(role, row.policy);
  const viewer: Viewer = {
    orgId,
    userId,
    role,
    slot,
    seesMap: hasMap,
    conversations: new Map(Object.entries(row.joined ?? {})),
    peers: hasMap ? null : await readPeers(db, orgId, userId),
  };
  return { viewer, asOf, rightsSeq };
}
