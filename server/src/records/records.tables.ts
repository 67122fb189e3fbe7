import type { AuditAction, AuditCategory, AuditEntry } from '@turnout/contract';
import { isNotNull } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../database/columns';

/** A trigger refuses to change or delete a row. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    orgId: uuid().notNull(),
    at: moment().notNull(),
    category: text().$type<AuditCategory>().notNull(),
    action: text().$type<AuditAction>().notNull(),
    actorId: uuid(),
    actorName: text().notNull(),
    subjectId: uuid(),
    subjectName: text(),
    detail: jsonb().$type<AuditEntry['detail']>().notNull(),
  },
  table => [
    index('audit_time').on(table.orgId, table.at, table.id),
    index('audit_category').on(table.orgId, table.category, table.at, table.id),
    index('audit_actor').on(table.actorId, table.orgId, table.at, table.id),
    index('audit_subject')
      .on(table.subjectId, table.orgId, table.at, table.id)
      .where(isNotNull(table.subjectId)),
  ],
);
