import {
  auditActions,
  type AuditAction,
  type AuditEntry,
} from '@turnout/contract';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables';
import type { Queryable } from '../database/database';
import { auditEntries } from './records.tables';

export interface NewAuditEntry {
  orgId: string;
  action: AuditAction;
  /** Null for an automatic action. */
  actorId: string | null;
  /** The user whom the action affected. */
  subjectId?: string | null;
  detail?: AuditEntry['detail'];
}

const categoryByAction = new Map(
  Object.entries(auditActions).flatMap(([category, actions]) =>
    actions.map(action => [action, category] as const),
  ),
);

/** Adds to the audit trail, with people's names as they are now. */
export async function recordAudit(
  db: Queryable,
  entries: NewAuditEntry | NewAuditEntry[],
): Promise<void> {
  const rows = [entries].flat().map(entry => ({
    ...entry,
    category: categoryByAction.get(entry.action),
  }));
  if (rows.length === 0) {
    return;
  }
  await db.execute(sql`
    insert into ${auditEntries}
      (org_id, at, category, action, actor_id, actor_name, subject_id, subject_name, detail)
    select "orgId", statement_timestamp(), category, action,
      "actorId", coalesce((select display_name from ${users} where id = "actorId"), ''),
      "subjectId", (select display_name from ${users} where id = "subjectId"),
      coalesce(detail, '{}')
    from json_to_recordset(${JSON.stringify(rows)}) as entry(
      "orgId" uuid, category text, action text, "actorId" uuid, "subjectId" uuid, detail jsonb)`);
}
