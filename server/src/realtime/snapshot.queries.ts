import { and, eq, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import { dutyFor } from '../access/event-access';
import type { Viewer } from '../access/viewer';
import { users } from '../accounts/accounts.tables';
import type { Database } from '../database/database';
import { readDuty } from '../duty/duty.queries';
import { duties, dutyOfMembership } from '../duty/duty.tables';
import { toDutyState } from '../duty/duty.views';
import {
  memberColumns,
  readMember,
  readMembership,
} from '../members/members.queries';
import { memberships } from '../members/members.tables';
import { readAgencies, readOrganization } from '../orgs/orgs.queries';

/** Reads the contents of a snapshot's first page. */
export async function readSnapshotHead(
  db: Database,
  { orgId, userId }: Viewer,
) {
  const [org, agencies, membership, member, duty] = await Promise.all([
    readOrganization(db, orgId),
    readAgencies(db, orgId),
    readMembership(db, orgId, userId),
    readMember(db, orgId, userId),
    readDuty(db, orgId, userId),
  ]);
  return {
    head: { org, agencies, membership },
    members: [member],
    duties: [toDutyState(duty)],
  };
}

export type SnapshotMember = Awaited<
  ReturnType<typeof readSnapshotMembers>
>[number];

/** Reads the members that match `condition` and that `viewer` sees, in slot order. */
export async function readSnapshotMembers(
  db: Database,
  viewer: Viewer,
  condition: SQL | undefined,
  limit: number,
) {
  const { orgId, peers } = viewer;
  const rows = await db
    .select({ member: memberColumns, duty: duties })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(
      duties,
      and(
        dutyOfMembership,
        or(eq(duties.onDuty, true), isNotNull(duties.maydayId)),
      ),
    )
    .where(
      and(
        eq(memberships.orgId, orgId),
        condition,
        peers ? inArray(memberships.userId, [...peers]) : undefined,
      ),
    )
    .orderBy(memberships.slot)
    .limit(limit);
  return rows.map(({ member, duty }) => ({
    member,
    duty: duty && dutyFor(viewer, toDutyState(duty)),
  }));
}
