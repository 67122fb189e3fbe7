import type { AuditEntry, InputOf, Routes } from '@turnout/contract';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import type { Queryable } from '../database/database';
import { within } from './period';
import { auditEntries } from './records.tables';

export type TrailFilter = InputOf<Routes['exportAudit']>['query'];

interface Page {
  order: 'oldest_first' | 'newest_first';
  /** The last entry of the page before. */
  afterId: number | undefined;
  limit: number;
}

export async function readTrail(
  db: Queryable,
  orgId: string,
  filter: TrailFilter,
  { order, afterId, limit }: Page,
): Promise<AuditEntry[]> {
  const { at, id, category, actorId, subjectId } = auditEntries;
  const [sort, comparison] =
    order === 'oldest_first' ? [asc, sql`>`] : [desc, sql`<`];
  const cursor = sql`(select at, id from ${auditEntries} where id = ${afterId} and org_id = ${orgId})`;
  const select = (userCondition?: SQL) =>
    db
      .select()
      .from(auditEntries)
      .where(
        and(
          eq(auditEntries.orgId, orgId),
          filter.category && eq(category, filter.category),
          within(at, filter),
          afterId === undefined
            ? undefined
            : sql`(${at}, ${id}) ${comparison} ${cursor}`,
          userCondition,
        ),
      )
      .orderBy(sort(at), sort(id))
      .limit(limit);

  // Each half of the union reads one page from its own index, where an OR would sort them all.
  const rows = await (filter.userId
    ? union(
        select(eq(actorId, filter.userId)),
        select(eq(subjectId, filter.userId)),
      )
        .orderBy(sort(sql`at`), sort(sql`id`))
        .limit(limit)
    : select());
  return rows.map(row => ({
    ...omit(row, ['orgId']),
    at: row.at.toISOString(),
  }));
}
