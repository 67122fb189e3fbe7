import { and, eq } from 'drizzle-orm';
import { memberOf } from '../access/conversation-access.queries';
import { conversationMembers } from '../conversations/conversations.tables';
import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';
import { findMembershipRow } from '../members/members.queries';
import { selectInvites } from './invites.queries';
import { invites, inviteUses, type InviteRow } from './invites.tables';

const gone = (reason: string, cause: string) =>
  new Refusal(410, reason, `${cause}. Ask an admin for a new one.`);

export async function readInvite(db: Queryable, code: string) {
  const [invite] = await selectInvites(db).where(eq(invites.code, code));
  if (!invite) {
    throw new Refusal(
      404,
      'invite_unknown',
      'No invite has this code. Check it and try again.',
    );
  }
  return invite;
}

const hasUsed = async (db: Queryable, code: string, userId: string) =>
  (await db.$count(
    inviteUses,
    and(eq(inviteUses.code, code), eq(inviteUses.userId, userId)),
  )) > 0;

const isConversationMember = async (
  db: Queryable,
  conversationId: string,
  userId: string,
) =>
  (await db.$count(conversationMembers, memberOf(conversationId, userId))) > 0;

/** What an invite would give this person. Refuses one that they cannot use, with the cause. */
export async function readOffer(
  db: Queryable,
  invite: InviteRow,
  userId: string,
) {
  if (invite.revoked) {
    throw gone('invite_revoked', 'Invite revoked');
  }
  if (invite.expiresAt <= new Date()) {
    throw gone('invite_expired', 'Invite expired');
  }

  const { conversationId } = invite;
  const row = await findMembershipRow(db, invite.orgId, userId);
  const member = row?.status === 'active' ? row : null;
  const raisesRole = member?.role === 'guest' && invite.role === 'member';
  const groupId =
    conversationId && !(await isConversationMember(db, conversationId, userId))
      ? conversationId
      : null;
  const givesAnything = !member || raisesRole || groupId !== null;
  const takesAUse = givesAnything && !(await hasUsed(db, invite.code, userId));

  if (
    givesAnything &&
    row?.restrictedAt &&
    invite.createdAt < row.restrictedAt
  ) {
    throw gone(
      'invite_predates_removal',
      'This invite was made before an admin withdrew your access',
    );
  }
  if (takesAUse && invite.uses >= invite.maxUses) {
    throw gone('invite_used_up', 'Invite used up');
  }
  return { member, raisesRole, groupId, takesAUse };
}
