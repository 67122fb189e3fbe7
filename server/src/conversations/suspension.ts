import { and, eq } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { requireRightToBring } from '../access/conversation-access.queries';
import type { OrgChange } from '../events/event-log';
import { conversationMembers } from './conversations.tables';

/** Sets `suspended` on each of a person's conversations. The caller resets their rights. */
export async function setConversationsSuspended(
  { tx, org }: OrgChange,
  userId: string,
  suspended: boolean,
): Promise<void> {
  await tx
    .update(conversationMembers)
    .set({ suspended })
    .where(
      and(
        eq(conversationMembers.userId, userId),
        eq(conversationMembers.orgId, org.id),
        eq(conversationMembers.suspended, !suspended),
      ),
    );
}

/**
 * If a direct conversation has a suspended guest, gives them access from the next
 * message on, or refuses if `actor` is not an admin.
 */
export async function readmitSuspendedGuest(
  change: OrgChange,
  actor: OrgActor,
  conversationId: string,
): Promise<void> {
  const isSuspended = and(
    eq(conversationMembers.conversationId, conversationId),
    eq(conversationMembers.suspended, true),
  );
  const [guest] = await change.tx
    .select({ userId: conversationMembers.userId })
    .from(conversationMembers)
    .where(isSuspended);
  if (!guest) {
    return;
  }
  requireRightToBring(actor, [{ role: 'guest' }]);
  await change.tx
    .update(conversationMembers)
    .set({ suspended: false, joinedSeq: change.nextSeq() })
    .where(isSuspended);
  await change.resetRights([guest.userId]);
}
