import { and, eq, inArray, not } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { OrgActor } from '../access/actor';
import { requireRightToBring } from '../access/conversation-access.queries';
import type { OrgChange } from '../events/event-log';
import { Refusal } from '../http/refusal';
import { isActive, memberships } from '../members/members.tables';
import { addMembers, isInConversation } from './group-members';

const recipientRemoved = () =>
  new Refusal(
    409,
    'recipient_removed',
    'This person is no longer a member of the organization.',
  );

/** Adds the people that a member has chosen, if all of them can be. */
export async function bringIn(
  change: OrgChange,
  actor: OrgActor,
  conversationId: string,
  chosenIds: string[],
): Promise<void> {
  const userIds = uniq(chosenIds);
  const people = await change.tx
    .select({ role: memberships.role, status: memberships.status })
    .from(memberships)
    .where(
      and(
        eq(memberships.orgId, actor.orgId),
        inArray(memberships.userId, userIds),
      ),
    );
  if (people.length < userIds.length) {
    throw new Refusal(
      400,
      'member_unknown',
      'memberIds: One of these people is not in the organization.',
    );
  }
  if (people.some(({ status }) => status !== 'active')) {
    throw recipientRemoved();
  }
  requireRightToBring(actor, people);
  await addMembers(change, conversationId, userIds);
}

/** A direct message that nobody could read must not show as sent. */
export async function requireBothPresent(
  { tx, org }: OrgChange,
  conversationId: string,
): Promise<void> {
  const gone = await tx.$count(
    memberships,
    and(
      eq(memberships.orgId, org.id),
      isInConversation(tx, conversationId),
      not(isActive),
    ),
  );
  if (gone > 0) {
    throw recipientRemoved();
  }
}
