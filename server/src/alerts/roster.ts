import type { RosterEntry } from '@turnout/contract';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables';
import type { Queryable } from '../database/database';
import { duties, dutyOfMembership } from '../duty/duty.tables';
import { toLocationFix } from '../duty/duty.views';
import { memberColumns } from '../members/members.queries';
import { memberships } from '../members/members.tables';
import {
  alertResponses,
  alertTexts,
  ofRecipient,
  type AlertRow,
} from './alerts.tables';
import { isRecipientOf } from './audience';

const formatIso = (time: Date | null) => time?.toISOString() ?? null;

/** Every recipient, in the order: needs help, not reached, no answer, answered. Within each, on duty comes first. */
export async function readRoster(
  db: Queryable,
  alert: AlertRow,
): Promise<RosterEntry[]> {
  const { reachedAt, ackAt, answer } = alertResponses;
  const rows = await db
    .select({
      userId: users.id,
      displayName: memberColumns.displayName,
      callsign: memberColumns.callsign,
      state: sql<RosterEntry['state']>`case
        when ${ackAt} is not null then 'acknowledged'
        when ${reachedAt} is not null then 'reached'
        else 'not_reached' end`,
      reachedAt,
      ackAt,
      textedAt: alertTexts.sentAt,
      answer,
      duty: duties,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(alertResponses, ofRecipient(alertResponses, alert.id, users.id))
    .leftJoin(alertTexts, ofRecipient(alertTexts, alert.id, users.id))
    .leftJoin(duties, dutyOfMembership)
    .where(isRecipientOf(alert))
    .orderBy(
      sql`${answer} is distinct from 'need_help'`,
      isNotNull(ackAt),
      isNotNull(reachedAt),
      sql`${duties.onDuty} is not true`,
      memberColumns.displayName,
      users.id,
    );
  return rows.map(({ duty, ...row }) => ({
    ...row,
    reachedAt: formatIso(row.reachedAt),
    ackAt: formatIso(row.ackAt),
    textedAt: formatIso(row.textedAt),
    fix: alert.kind === 'roll_call' ? toLocationFix(duty) : null,
  }));
}
