import type { Role } from '@turnout/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { setConversationsSuspended } from '../conversations/suspension';
import { clockTimestamp } from '../database/clock';
import type { Queryable } from '../database/database';
import type { OrgChange } from '../events/event-log';
import { Refusal } from '../http/refusal';
import { findAgency } from '../orgs/orgs.queries';
import { recordAudit } from '../records/audit';
import { activeIn, readMember } from './members.queries';
import { isActive, membershipOf, memberships } from './members.tables';

type MembershipRow = typeof memberships.$inferSelect;

const maxOrgsPerUser = 50;

export async function appendMemberEvent(
  { tx, org, append }: OrgChange,
  userId: string,
) {
  append({ type: 'member', member: await readMember(tx, org.id, userId) });
}

export async function saveMember(
  change: OrgChange,
  userId: string,
  values: PgUpdateSetSource<typeof memberships>,
) {
  await change.tx
    .update(memberships)
    .set(values)
    .where(membershipOf(change.org.id, userId));
  await appendMemberEvent(change, userId);
}

export async function requireAnotherAdmin(
  db: Queryable,
  org: { id: string; name: string },
  userId: string,
) {
  const otherAdminCount = await db.$count(
    memberships,
    activeIn(
      org.id,
      eq(memberships.role, 'admin'),
      ne(memberships.userId, userId),
    ),
  );
  if (otherAdminCount === 0) {
    throw new Refusal(
      409,
      'last_admin',
      `${org.name} would have no admin. Make someone else an admin first.`,
    );
  }
}

/** Creates a membership, or reactivates a former one with its previous slot. */
export async function addMember(change: OrgChange, userId: string, role: Role) {
  const { tx, org } = change;
  const membershipCount = await tx.$count(
    memberships,
    and(eq(memberships.userId, userId), isActive),
  );
  if (membershipCount >= maxOrgsPerUser) {
    throw new Refusal(
      409,
      'too_many_orgs',
      `A person can belong to at most ${maxOrgsPerUser} organizations.`,
    );
  }
  const initialValues = {
    role,
    status: 'active',
    agencyId: null,
    joinedAt: clockTimestamp,
    formerName: null,
    formerCallsign: null,
  } as const;
  const nextSlot = sql`(select coalesce(max(slot), 0) + 1 from ${memberships} where org_id = ${org.id})`;
  await tx
    .insert(memberships)
    .values({ ...initialValues, orgId: org.id, userId, slot: nextSlot })
    .onConflictDoUpdate({
      target: [memberships.userId, memberships.orgId],
      set: initialValues,
    });
  // A former member has left all groups, so only direct conversations remain.
  await setConversationsSuspended(change, userId, role === 'guest');
  await appendMemberEvent(change, userId);
  await change.resetRights([userId]);
}

export async function changeRole(
  change: OrgChange,
  { userId, role: from }: MembershipRow,
  to: Role,
  actorId: string,
) {
  if (from === to) {
    return;
  }
  const { tx, org } = change;
  if (from === 'admin') {
    await requireAnotherAdmin(tx, org, userId);
  }
  await saveMember(change, userId, {
    role: to,
    restrictedAt: to === 'guest' ? clockTimestamp : undefined,
  });
  if (from === 'guest') {
    await setConversationsSuspended(change, userId, false);
  }
  await change.resetRights([userId]);
  await recordAudit(tx, {
    orgId: org.id,
    action: 'role_changed',
    actorId,
    subjectId: userId,
    detail: { from, to },
  });
}

export async function changeAgency(
  change: OrgChange,
  member: MembershipRow,
  agencyId: string | null,
  actorId: string,
) {
  if (member.agencyId === agencyId) {
    return;
  }
  const { tx, org } = change;
  const from = await findAgency(tx, org.id, member.agencyId);
  const to = await findAgency(tx, org.id, agencyId);
  if (agencyId && !to) {
    throw new Refusal(
      400,
      'agency_unknown',
      'This organization has no such agency.',
    );
  }
  await saveMember(change, member.userId, { agencyId });
  await recordAudit(tx, {
    orgId: org.id,
    action: 'agency_changed',
    actorId,
    subjectId: member.userId,
    detail: { from: from?.name ?? null, to: to?.name ?? null },
  });
}
