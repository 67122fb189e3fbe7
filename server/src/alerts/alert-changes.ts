import type { Alert, Tally } from '@turnout/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { countRecipients } from '../access/recipients';
import { only, type Tx } from '../database/database';
import { cacheStatement } from '../database/prepared';
import { holdsSlot, runsValue } from '../database/slot-runs';
import type { OrgChange } from '../events/event-log';
import { selectSender } from '../messages/sender';
import { recordAudit } from '../records/audit';
import { createAuditEntry } from './alert-audit';
import { scopeOf, toAlert } from './alert-views';
import {
  alertResponses,
  alerts,
  ofRecipient,
  type AlertRow,
} from './alerts.tables';
import { planEscalation } from './escalation-plan';

export type NewAlert = Pick<
  typeof alerts.$inferInsert,
  | 'id'
  | 'kind'
  | 'conversationId'
  | 'privateTo'
  | 'senderId'
  | 'text'
  | 'pin'
  | 'recipients'
  | 'createdAt'
  | 'sentAt'
>;

/** An alert that was queued for at least this long has its creation time audited too. */
const minAuditedDelayMs = 10_000;

const getSenderStatement = cacheStatement(db =>
  selectSender(db, {
    orgId: sql.placeholder('orgId'),
    senderId: sql.placeholder('senderId'),
  }).prepare('alert_sender'),
);

function auditOpening(tx: Tx, row: AlertRow) {
  const delayMs = row.sentAt.getTime() - row.createdAt.getTime();
  return recordAudit(
    tx,
    createAuditEntry(row, 'opened', row.senderId, {
      recipients: row.tally.recipients,
      ...(delayMs >= minAuditedDelayMs && {
        writtenAt: row.createdAt.toISOString(),
      }),
      // Every admin reads the trail, so text from a private conversation is left out.
      ...(row.text && !row.privateTo && { text: row.text }),
    }),
  );
}

/** Stores an alert and sounds it. Nothing here grows with the number of recipients. */
export async function openAlert(
  change: OrgChange,
  draft: NewAlert,
): Promise<Alert> {
  const { tx, org } = change;
  const tally: Tally = {
    revision: 0,
    recipients: countRecipients(draft.recipients),
    reached: 0,
    acknowledged: 0,
    needHelp: 0,
    acknowledgedBy: [],
  };
  const row: AlertRow = {
    ...draft,
    ...planEscalation(draft.sentAt, org.policy),
    id: draft.id ?? randomUUID(),
    conversationId: draft.conversationId ?? null,
    privateTo: draft.privateTo ?? null,
    pin: draft.pin ?? null,
    orgId: org.id,
    seq: change.nextSeq(),
    tally,
    endedAt: null,
  };
  const [senders] = await Promise.all([
    getSenderStatement(tx).execute(row),
    tx.insert(alerts).values(row),
    auditOpening(tx, row),
  ]);
  const alert = toAlert(row, only(senders));
  change.append({ type: 'alert_opened', alert }, { alert: scopeOf(row) });
  return alert;
}

/** `actorId` is null where it ends by itself. */
export async function endAlert(
  { tx, append }: OrgChange,
  row: AlertRow,
  actorId: string | null,
): Promise<void> {
  const endedAt = new Date();
  await tx
    .update(alerts)
    .set({ endedAt, nextStepAt: null })
    .where(eq(alerts.id, row.id));
  append(
    { type: 'alert_ended', alertId: row.id, endedAt: endedAt.toISOString() },
    { alert: scopeOf(row) },
  );
  await recordAudit(tx, createAuditEntry(row, 'ended', actorId));
}

/** A critical alert is over once everyone has acknowledged it. */
export async function endIfAnswered(change: OrgChange, row: AlertRow) {
  const { acknowledged, recipients } = row.tally;
  if (row.kind === 'critical' && !row.endedAt && acknowledged >= recipients) {
    await endAlert(change, row, null);
  }
}

/** Open alerts stop waiting for someone who is no longer a member. An answer they gave stays. */
export async function dropFromOpenAlerts(
  change: OrgChange,
  { userId, slot }: { userId: string; slot: number },
): Promise<void> {
  const { tx, org } = change;
  const awaiting = await tx
    .select({
      id: alerts.id,
      tally: alerts.tally,
      reachedAt: alertResponses.reachedAt,
    })
    .from(alerts)
    .leftJoin(alertResponses, ofRecipient(alertResponses, alerts.id, userId))
    .where(
      and(
        eq(alerts.orgId, org.id),
        isNull(alerts.endedAt),
        holdsSlot(alerts.recipients, slot),
        isNull(alertResponses.ackAt),
      ),
    );

  for (const { id, tally, reachedAt } of awaiting) {
    const row = only(
      await tx
        .update(alerts)
        .set({
          recipients: sql`${alerts.recipients} - ${runsValue([[slot, slot + 1]])}`,
          tally: {
            ...tally,
            revision: tally.revision + 1,
            recipients: tally.recipients - 1,
            reached: tally.reached - (reachedAt ? 1 : 0),
          },
        })
        .where(eq(alerts.id, id))
        .returning(),
    );
    change.append(
      { type: 'alert_tally', alertId: id, tally: row.tally },
      { alert: scopeOf(row) },
    );
    await endIfAnswered(change, row);
  }
}
