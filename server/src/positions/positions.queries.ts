import type { Fix, UnitFix } from '@turnout/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { duties } from '../duty/duty.tables';
import { extractFix } from '../duty/duty.views';
import { organizations } from '../orgs/orgs.tables';

export interface Report extends Fix {
  userId: string;
  deviceId: string;
}

/** `seq` is the organization's latest event number when the fixes were stored. */
export interface StoredFixes {
  seq: number;
  fixes: UnitFix[];
}

const databaseNow = sql<number>`date_part('epoch', clock_timestamp()) * 1000`;

/**
 * Stores each report whose unit is tracked, on that device, and holds no newer
 * fix. Rows are locked in one order, so that two batches cannot deadlock.
 */
export async function storeReports(
  db: Queryable,
  orgId: string,
  reports: Report[],
) {
  const { rows } = await db.execute<{
    deviceId: string;
    slot: number;
    seq: number;
  }>(sql`
    with accepted as (
      select report.*
      from json_to_recordset(${JSON.stringify(reports)}) as report(
        "userId" uuid, "deviceId" uuid, lat float8, lng float8,
        "accuracyM" float8, "headingDeg" float8, "speedMps" float8, at float8)
      join ${duties} on org_id = ${orgId} and user_id = "userId"
      where tracked and device_id = "deviceId" and coalesce(fix_at <= at, true)
      order by user_id
      for no key update of ${duties}
    )
    update ${duties}
    set lat = accepted.lat, lng = accepted.lng, accuracy_m = "accuracyM",
      heading_deg = "headingDeg", speed_mps = "speedMps",
      fix_at = at, fix_stored_at = ${databaseNow}
    from accepted
    where org_id = ${orgId} and user_id = "userId"
    returning "deviceId", slot,
      (select event_seq::float8 from ${organizations} where id = ${orgId}) as seq`);
  return rows;
}

const selectDuties = (db: Queryable) =>
  db
    .select({
      duty: duties,
      seq: organizations.eventSeq,
      readAt: sql<number>`date_part('epoch', now()) * 1000`,
    })
    .from(duties)
    .innerJoin(organizations, eq(organizations.id, duties.orgId));

type DutyRows = Awaited<ReturnType<typeof selectDuties>>;

const extractFixes = (rows: DutyRows) =>
  rows.flatMap(({ duty }) => {
    const fix = extractFix(duty);
    const storedAt = duty.fixStoredAt ?? 0;
    return fix ? [{ ...fix, slot: duty.slot, storedAt }] : [];
  });

/** Returns every stored fix, and the slots of the members who are not tracked. */
export async function readAllFixes(db: Queryable, orgId: string) {
  const rows = await selectDuties(db).where(eq(duties.orgId, orgId));
  return {
    seq: rows[0]?.seq ?? 0,
    fixes: extractFixes(rows),
    untracked: rows.flatMap(({ duty }) => (duty.tracked ? [] : [duty.slot])),
  };
}

/** Sorted by `fixStoredAt`. `since` and `readAt` use the database's clock. */
export async function readFixesSince(
  db: Queryable,
  orgId: string,
  since: number,
) {
  const rows = await selectDuties(db)
    .where(and(eq(duties.orgId, orgId), gt(duties.fixStoredAt, since)))
    .orderBy(duties.fixStoredAt);
  return { readAt: rows[0]?.readAt ?? since, fixes: extractFixes(rows) };
}
