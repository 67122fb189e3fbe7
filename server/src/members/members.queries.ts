import type { Member, Membership } from '@turnout/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables';
import { only, type Queryable } from '../database/database';
import { organizations } from '../orgs/orgs.tables';
import { isActive, membershipOf, memberships } from './members.tables';

const commonColumns = {
  userId: memberships.userId,
  agencyId: memberships.agencyId,
  role: memberships.role,
  status: memberships.status,
};

export const memberColumns = {
  ...commonColumns,
  slot: memberships.slot,
  displayName: sql<string>`coalesce(${memberships.formerName}, ${users.displayName})`,
  callsign: sql<string>`coalesce(${memberships.formerCallsign}, ${users.callsign})`,
};

/** A query for Members, to which the caller adds its conditions. */
export const selectMembers = (db: Queryable) =>
  db
    .select(memberColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId));

export const readMember = async (
  db: Queryable,
  orgId: string,
  userId: string,
): Promise<Member> =>
  only(await selectMembers(db).where(membershipOf(orgId, userId)));

/** Oldest first. */
export async function readMemberships(
  db: Queryable,
  where: SQL | undefined,
): Promise<Membership[]> {
  const rows = await db
    .select({
      id: memberships.id,
      orgId: memberships.orgId,
      orgName: organizations.name,
      ...commonColumns,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(where)
    .orderBy(memberships.joinedAt);
  return rows.map(row => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export const readMembership = async (
  db: Queryable,
  orgId: string,
  userId: string,
) => only(await readMemberships(db, membershipOf(orgId, userId)));

export async function findMembershipRow(
  db: Queryable,
  orgId: string,
  userId: string,
) {
  const [row] = await db
    .select()
    .from(memberships)
    .where(membershipOf(orgId, userId));
  return row;
}

export const activeIn = (orgId: string, ...conditions: SQL[]) =>
  and(eq(memberships.orgId, orgId), isActive, ...conditions);
