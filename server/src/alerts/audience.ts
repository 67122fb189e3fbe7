import { and, eq, inArray, ne, notInArray, type SQL } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import type { Recipients } from '../access/recipients';
import { only, type Queryable } from '../database/database';
import { aggregateRuns, holdsSlot, runsValue } from '../database/slot-runs';
import { Refusal } from '../http/refusal';
import { isActive, memberships } from '../members/members.tables';
import { alerts } from './alerts.tables';

/** `isInAudience`, as a condition on memberships. */
export const isInAgencies = (agencyIds: string[]) =>
  and(
    ne(memberships.role, 'guest'),
    agencyIds.length > 0 ? inArray(memberships.agencyId, agencyIds) : undefined,
  );

/** Selects every membership except that of the alert's sender. */
export const isNotSenderOf = (db: Queryable, orgId: string, alertId: string) =>
  notInArray(
    memberships.userId,
    db
      .select({ senderId: alerts.senderId })
      .from(alerts)
      .where(and(eq(alerts.orgId, orgId), eq(alerts.id, alertId))),
  );

/** Selects the memberships that an alert was sent to. */
export const isRecipientOf = (alert: {
  orgId: string;
  recipients: Recipients;
}) =>
  and(
    eq(memberships.orgId, alert.orgId),
    holdsSlot(runsValue(alert.recipients), memberships.slot),
  );

/** The active members that `who` selects, less the sender. */
export async function readRecipients(
  db: Queryable,
  sender: Pick<OrgActor, 'orgId' | 'userId'>,
  who: SQL | undefined,
): Promise<Recipients> {
  const rows = await db
    .select({ recipients: aggregateRuns(memberships.slot) })
    .from(memberships)
    .where(
      and(
        eq(memberships.orgId, sender.orgId),
        isActive,
        ne(memberships.userId, sender.userId),
        who,
      ),
    );
  return only(rows).recipients;
}

/** The same, refusing to address nobody. */
export const requireRecipients: typeof readRecipients = async (...request) => {
  const recipients = await readRecipients(...request);
  if (recipients.length === 0) {
    throw new Refusal(400, 'empty_audience', 'Nobody would receive this.');
  }
  return recipients;
};
