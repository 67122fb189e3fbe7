import { and, eq, sql } from 'drizzle-orm';
import { signIns } from '../auth/auth.tables';
import { signedOut } from '../auth/token.service';
import { createBatchLoader } from '../database/batch-loader';
import type { Database } from '../database/database';
import { cacheStatement } from '../database/prepared';
import { headColumns } from '../events/events.queries';
import type { Head } from '../events/stored-event';
import { isActive, memberships } from '../members/members.tables';
import { organizations } from '../orgs/orgs.tables';

const ofSignIn = and(eq(memberships.userId, signIns.userId), isActive);

const getOwnHeadsLoader = cacheStatement(db => {
  const statement = db
    .select({
      deviceId: signIns.id,
      orgId: memberships.orgId,
      head: headColumns,
    })
    .from(signIns)
    .leftJoin(memberships, ofSignIn)
    .leftJoin(organizations, eq(organizations.id, memberships.orgId))
    .where(sql`${signIns.id} = any(${sql.placeholder('deviceIds')})`)
    .orderBy(memberships.joinedAt)
    .prepare('own_heads');
  return createBatchLoader(
    deviceIds => statement.execute({ deviceIds }),
    row => row.deviceId,
  );
});

/** The newest event of each organization that this device's user is in. */
export async function readOwnHeads(
  db: Database,
  deviceId: string,
): Promise<Map<string, Head>> {
  const rows = await getOwnHeadsLoader(db).load(deviceId);
  if (rows.length === 0) {
    throw signedOut();
  }
  return new Map(
    rows.flatMap(({ orgId, head }) => (orgId && head ? [[orgId, head]] : [])),
  );
}

/** Which of these sign-ins have ended, or are in more or fewer organizations than was thought. */
export async function findChangedSignIns(
  db: Database,
  known: { deviceId: string; orgs: number }[],
): Promise<Set<string>> {
  const { rows } = await db.execute<{ deviceId: string }>(sql`
    select "deviceId"
    from json_to_recordset(${JSON.stringify(known)}) as known("deviceId" uuid, orgs int)
    left join ${signIns} on ${signIns.id} = "deviceId"
    where ${signIns.id} is null
      or orgs <> (select count(*) from ${memberships} where ${ofSignIn})`);
  return new Set(rows.map(({ deviceId }) => deviceId));
}
