import type { Unit } from '@turnout/contract';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables';
import { only, type Queryable } from '../database/database';
import { isActive, membershipOf, memberships } from '../members/members.tables';
import { duties, dutyOfMembership, type DutyRow } from './duty.tables';
import { toLocationFix, createInitialDuty } from './duty.views';

async function readDuties(db: Queryable, where: ReturnType<typeof and>) {
  const { orgId, userId, slot } = memberships;
  const rows = await db
    .select({ member: { orgId, userId, slot }, duty: duties })
    .from(memberships)
    .leftJoin(duties, dutyOfMembership)
    .where(where);
  return rows.map(
    ({ member, duty }): DutyRow => duty ?? createInitialDuty(member),
  );
}

export const readDuty = async (db: Queryable, orgId: string, userId: string) =>
  only(await readDuties(db, membershipOf(orgId, userId)));

/** Returns one row per active membership. */
export const readOwnDuties = (db: Queryable, userId: string) =>
  readDuties(db, and(eq(memberships.userId, userId), isActive));

export async function readUnits(db: Queryable, orgId: string): Promise<Unit[]> {
  const rows = await db
    .select({
      duty: duties,
      displayName: users.displayName,
      callsign: users.callsign,
      agencyId: memberships.agencyId,
    })
    .from(duties)
    .innerJoin(memberships, dutyOfMembership)
    .innerJoin(users, eq(users.id, duties.userId))
    .where(and(eq(duties.orgId, orgId), eq(duties.onDuty, true)))
    .orderBy(duties.slot);
  return rows.map(({ duty, ...person }) => ({
    userId: duty.userId,
    ...person,
    sharing: duty.sharing,
    status: duty.status,
    statusAt: duty.statusAt.toISOString(),
    maydayId: duty.maydayId,
    fix: toLocationFix(duty),
  }));
}
