import { and, eq } from 'drizzle-orm';
import { memberOf } from '../access/conversation-access.queries';
import { conversationMembers } from '../conversations/conversations.tables';
import type { Queryable } from '../database/database';
import { Refusal } from '../http/refusal';
import { findMembershipRow } from '../members/members.queries';
import { selectInvites } from './invites.queries';
import { invites, inviteUses, type InviteRow } from './invites.tables';

const inviteGone = (reason: string, cause: string) =>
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

/** Returns the effects of accepting `invite`. Throws a specific refusal if `userId` cannot use it. */
export async function evaluateInvite(
  db: Queryable,
  invite: InviteRow,
  userId: string,
) {
  if (invite.revoked) {
    throw inviteGone('invite_revoked', 'Invite revoked');
  }
  if (invite.expiresAt <= new Date()) {
    throw inviteGone('invite_expired', 'Invite expired');
  }

  const { conversationId } = invite;
  const row = await findMembershipRow(db, invite.orgId, userId);
  const member = row?.status === 'active' ? row : null;
  const raisesRole = member?.role === 'guest' && invite.role === 'member';
  const groupId =
    conversationId && !(await isConversationMember(db, conversationId, userId))
      ? conversationId
      : null;
  const grantsAccess = !member || raisesRole || groupId !== null;
  const consumesUse = grantsAccess && !(await hasUsed(db, invite.code, userId));

  if (
    grantsAccess &&
    row?.restrictedAt &&
    invite.createdAt < row.restrictedAt
  ) {
    throw inviteGone(
      'invite_predates_removal',
      'This invite was made before an admin withdrew your access',
    );
  }
  if (consumesUse && invite.uses >= invite.maxUses) {
    throw inviteGone('invite_used_up', 'Invite used up');
  }
  return { member, raisesRole, groupId, consumesUse };
}
