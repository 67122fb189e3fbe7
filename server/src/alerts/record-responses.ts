import type { Acknowledgement, RollCallAnswer, Tally } from '@turnout/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { compact, sumBy } from 'es-toolkit';
import type { OrgPerson } from '../access/conversation-access.queries';
import { isRecipient } from '../access/recipients';
import { users } from '../accounts/accounts.tables';
import type { Tx } from '../database/database';
import type { OrgChange } from '../events/event-log';
import { notFound } from '../http/refusal';
import { recordAudit } from '../records/audit';
import { endIfAnswered } from './alert-changes';
import { createAuditEntry } from './alert-audit';
import { scopeOf } from './alert-views';
import {
  alertResponses,
  alerts,
  type AlertRow,
  type ResponseRow,
} from './alerts.tables';

/** A device's word that it has an alert, or that its user has answered. */
export interface Report {
  actor: OrgPerson;
  alertId: string;
  acknowledges: boolean;
  answer?: RollCallAnswer;
}

type Responses = Map<string, ResponseRow>;

export const toAcknowledgement = ({
  alertId,
  userId,
  ackAt,
  answer,
}: ResponseRow): Acknowledgement | null =>
  ackAt && { messageId: alertId, userId, ackAt: ackAt.toISOString(), answer };

/** Returns `known` itself if the report says nothing new. */
function applyReport(
  alert: AlertRow,
  known: ResponseRow | undefined,
  report: Report,
  now: Date,
): ResponseRow {
  const response = known ?? {
    alertId: alert.id,
    userId: report.actor.userId,
    reachedAt: now,
    ackAt: null,
    answer: null,
  };
  if (alert.kind === 'roll_call') {
    const { answer = response.answer } = report;
    return answer === response.answer
      ? response
      : { ...response, ackAt: now, answer };
  }
  return report.acknowledges && !response.ackAt
    ? { ...response, ackAt: now }
    : response;
}

async function readResponses(tx: Tx, alertId: string, userIds: string[]) {
  const rows = await tx
    .select()
    .from(alertResponses)
    .where(
      and(
        eq(alertResponses.alertId, alertId),
        sql`${alertResponses.userId} = any(${sql.param(userIds)})`,
      ),
    );
  return new Map(rows.map(row => [row.userId, row]));
}

const saveResponses = (tx: Tx, rows: ResponseRow[]) =>
  tx.execute(sql`
    insert into ${alertResponses} (alert_id, user_id, reached_at, ack_at, answer)
    select * from json_to_recordset(${JSON.stringify(rows)}) as response(
      "alertId" uuid, "userId" uuid, "reachedAt" timestamptz, "ackAt" timestamptz, answer text)
    on conflict (alert_id, user_id)
      do update set ack_at = excluded.ack_at, answer = excluded.answer`);

async function readNames(tx: Tx, acks: Acknowledgement[]) {
  const ids = acks.map(({ userId }) => userId);
  const rows = await tx.select().from(users).where(inArray(users.id, ids));
  return rows.map(({ displayName }) => displayName);
}

function recount(tally: Tally, before: Responses, after: Responses): Tally {
  const growth = (counts: (row: ResponseRow) => boolean) => {
    const among = (rows: Responses) =>
      sumBy([...rows.values()], row => Number(counts(row)));
    return among(after) - among(before);
  };
  return {
    ...tally,
    revision: tally.revision + 1,
    reached: tally.reached + after.size - before.size,
    acknowledged: tally.acknowledged + growth(row => row.ackAt !== null),
    needHelp: tally.needHelp + growth(row => row.answer === 'need_help'),
  };
}

/** Each acknowledgement goes to its author's devices. Only the last carries the tally to those who follow. */
function appendResponseEvents(
  { append }: OrgChange,
  alert: AlertRow,
  acks: Acknowledgement[],
) {
  const { tally } = alert;
  const scope = { alert: scopeOf(alert) };
  const last = acks.at(-1);
  for (const ack of acks.slice(0, -1)) {
    append({ type: 'ack', ack, tally: null });
  }
  append(
    last
      ? { type: 'ack', ack: last, tally }
      : { type: 'alert_tally', alertId: alert.id, tally },
    scope,
  );
}

/** Stores reports on one alert, ended or not. Returns the state of each reporter who is a recipient. */
export async function recordResponses(
  change: OrgChange,
  alertId: string,
  reports: Report[],
): Promise<Responses> {
  const { tx, org } = change;
  const thisAlert = and(eq(alerts.id, alertId), eq(alerts.orgId, org.id));
  const [alert] = await tx.select().from(alerts).where(thisAlert);
  if (!alert) {
    throw notFound('alert');
  }

  const valid = reports.filter(({ actor }) =>
    isRecipient(alert.recipients, actor.slot),
  );
  const reporterIds = valid.map(({ actor }) => actor.userId);
  const before = await readResponses(tx, alertId, reporterIds);
  const after = new Map(before);
  const now = new Date();
  for (const report of valid) {
    const { userId } = report.actor;
    after.set(userId, applyReport(alert, after.get(userId), report, now));
  }
  const changed = [...after.values()].filter(
    row => row !== before.get(row.userId),
  );
  if (changed.length === 0) {
    return after;
  }

  const acks = compact(changed.map(toAcknowledgement));
  const tally = recount(alert.tally, before, after);
  if (alert.kind === 'mayday') {
    tally.acknowledgedBy = [
      ...tally.acknowledgedBy,
      ...(await readNames(tx, acks)),
    ];
  }
  await saveResponses(tx, changed);
  await tx.update(alerts).set({ tally }).where(thisAlert);
  await recordAudit(
    tx,
    acks.map(({ userId, answer }) =>
      createAuditEntry(alert, 'answered', userId, answer ? { answer } : {}),
    ),
  );
  appendResponseEvents(change, { ...alert, tally }, acks);
  await endIfAnswered(change, { ...alert, tally });
  return after;
}
