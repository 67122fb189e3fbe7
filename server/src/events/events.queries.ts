import { and, between, eq, lt, notExists, sql } from 'drizzle-orm';
import { day, secondsAgo } from '../database/clock';
import type { Queryable } from '../database/database';
import { organizations } from '../orgs/orgs.tables';
import { events } from './events.tables';
import { isSameHead, type Head, type StoredEvent } from './stored-event';

export const headColumns = {
  seq: organizations.eventSeq,
  id: organizations.eventId,
};

export async function readHeads(
  db: Queryable,
  orgIds: string[],
): Promise<Map<string, Head>> {
  const rows = await db
    .select({ orgId: organizations.id, head: headColumns })
    .from(organizations)
    .where(sql`${organizations.id} = any(${sql.param(orgIds)})`);
  return new Map(rows.map(({ orgId, head }) => [orgId, head]));
}

/** The events numbered from `first` to `last`, or null if any is missing. */
export async function readEvents(
  db: Queryable,
  orgId: string,
  first: number,
  last: number,
): Promise<StoredEvent[] | null> {
  const { seq, id, event, scope } = events;
  const rows = await db
    .select({ seq, id, event, scope })
    .from(events)
    .where(and(eq(events.orgId, orgId), between(seq, first, last)))
    .orderBy(seq);
  return rows.length === last - first + 1 ? rows : null;
}

/** False for an event that was pruned, or lost when a backup was restored. */
export async function isInHistory(
  db: Queryable,
  orgId: string,
  head: Head,
): Promise<boolean> {
  return (
    head.seq === 0 ||
    isSameHead(head, (await readEvents(db, orgId, head.seq, head.seq))?.[0])
  );
}

/** Spares each organization's newest event, so that cursors outlive any quiet spell. */
export const pruneEvents = (db: Queryable, keepDays: number) =>
  db.delete(events).where(
    and(
      lt(events.createdAt, secondsAgo(keepDays * day)),
      notExists(
        db
          .select({ id: organizations.id })
          .from(organizations)
          .where(
            and(
              eq(organizations.id, events.orgId),
              eq(organizations.eventSeq, events.seq),
            ),
          ),
      ),
    ),
  );
