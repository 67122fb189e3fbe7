import { limits } from '@turnout/contract';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import type { OrgChange } from '../events/event-log';
import { Refusal } from '../http/refusal';
import { memberships } from '../members/members.tables';
import { conversationEvent } from './conversation-views';
import {
  conversationMarks,
  conversationMembers,
  conversations,
} from './conversations.tables';

/** Selects the memberships of the people in a conversation. */
export const isInConversation = (db: Queryable, conversationId: string) =>
  inArray(
    memberships.userId,
    db
      .select({ userId: conversationMembers.userId })
      .from(conversationMembers)
      .where(eq(conversationMembers.conversationId, conversationId)),
  );

export const readPeopleIn = (db: Queryable, conversationIds: string[]) =>
  db
    .selectDistinct({ userId: memberships.userId, role: memberships.role })
    .from(conversationMembers)
    .innerJoin(
      memberships,
      and(
        eq(memberships.userId, conversationMembers.userId),
        eq(memberships.orgId, conversationMembers.orgId),
      ),
    )
    .where(inArray(conversationMembers.conversationId, conversationIds));

type People = Awaited<ReturnType<typeof readPeopleIn>>;

export const idsOf = (people: People) => people.map(({ userId }) => userId);

/** A guest sees the people in their conversations, so a change of those changes their rights. */
async function resetGuests(change: OrgChange, people: People) {
  const guests = people.filter(({ role }) => role === 'guest');
  if (guests.length > 0) {
    await change.resetRights(idsOf(guests));
  }
}

/** Adds active members to a group, or to a new direct conversation, and tells everyone in it. */
export async function addMembers(
  change: OrgChange,
  conversationId: string,
  userIds: string[],
): Promise<void> {
  const { tx, org } = change;
  const columns = {
    conversationId,
    orgId: org.id,
    joinedSeq: change.nextSeq(),
  };
  const added = await tx
    .insert(conversationMembers)
    .values(userIds.map(userId => ({ ...columns, userId })))
    .onConflictDoNothing()
    .returning({ userId: conversationMembers.userId });
  if (added.length === 0) {
    return;
  }

  const people = await readPeopleIn(tx, [conversationId]);
  if (people.length > limits.groupMembers) {
    throw new Refusal(
      409,
      'group_full',
      `A group holds at most ${limits.groupMembers} people.`,
    );
  }
  const event = await conversationEvent(tx, conversationId, idsOf(people));
  if (event.lastSeq > 0) {
    const caughtUp = { conversationId, readSeq: event.lastSeq };
    await tx
      .insert(conversationMarks)
      .values(added.map(({ userId }) => ({ ...caughtUp, userId })));
  }
  change.append(event);
  await resetGuests(change, people);
}

/** Takes a person out of the groups that `which` selects, or out of all of them. */
export async function leaveGroups(
  change: OrgChange,
  userId: string,
  which?: SQL,
): Promise<void> {
  const { tx, org } = change;
  const groups = await tx
    .select({ id: conversations.id })
    .from(conversationMembers)
    .innerJoin(
      conversations,
      eq(conversations.id, conversationMembers.conversationId),
    )
    .where(
      and(
        eq(conversationMembers.userId, userId),
        eq(conversationMembers.orgId, org.id),
        eq(conversations.type, 'group'),
        which,
      ),
    );
  const ids = groups.map(({ id }) => id);
  const people = await readPeopleIn(tx, ids);
  for (const table of [conversationMembers, conversationMarks]) {
    await tx
      .delete(table)
      .where(and(inArray(table.conversationId, ids), eq(table.userId, userId)));
  }
  for (const conversationId of ids) {
    change.append({ type: 'conversation_left', conversationId, userId });
  }
  await resetGuests(change, people);
}
