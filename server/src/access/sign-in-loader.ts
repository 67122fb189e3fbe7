import { and, eq, sql } from 'drizzle-orm';
import { signIns } from '../auth/auth.tables';
import { createBatchLoader } from '../database/batch-loader';
import type { Database } from '../database/database';
import { isActive, memberships } from '../members/members.tables';
import { organizations } from '../orgs/orgs.tables';

export type SignInLoader = ReturnType<typeof createSignInLoader>;

const lastSeenPrecisionMs = 5 * 60_000;

/** Skips locked rows, so that a batch neither waits for one sign-in nor deadlocks. */
const updateLastSeen = (db: Database, deviceIds: string[]) =>
  db.execute(sql`
    update ${signIns} set last_seen_at = ${new Date()}
    where id in (
      select id from ${signIns} where id = any(${sql.param(deviceIds)})
      for no key update skip locked)`);

/** Loads a sign-in by device id, as one row per active membership, and keeps its `lastSeenAt` current. */
export function createSignInLoader(db: Database) {
  const statement = db
    .select({
      deviceId: signIns.id,
      userId: signIns.userId,
      lastSeenAt: signIns.lastSeenAt,
      membership: {
        orgId: memberships.orgId,
        role: memberships.role,
        agencyId: memberships.agencyId,
        slot: memberships.slot,
      },
      policy: organizations.policy,
    })
    .from(signIns)
    .leftJoin(
      memberships,
      and(eq(memberships.userId, signIns.userId), isActive),
    )
    .leftJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(sql`${signIns.id} = any(${sql.placeholder('deviceIds')})`)
    .prepare('sign_ins');

  async function readSignIns(deviceIds: string[]) {
    const rows = await statement.execute({ deviceIds });
    const outdatedIds = rows
      .filter(
        row => Date.now() - row.lastSeenAt.getTime() > lastSeenPrecisionMs,
      )
      .map(row => row.deviceId);
    if (outdatedIds.length > 0) {
      await updateLastSeen(db, outdatedIds);
    }
    return rows;
  }

  return createBatchLoader(readSignIns, row => row.deviceId);
}
