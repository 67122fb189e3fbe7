import { Injectable } from '@nestjs/common';
import { and, eq, isNotNull, lte, notExists, sql } from 'drizzle-orm';
import { Database, type Tx } from '../database/database';
import { EventLog, type OrgChange } from '../events/event-log';
import { Log } from '../logging/log';
import { memberships } from '../members/members.tables';
import { scopeOf } from './alert-views';
import {
  alertResponses,
  alerts,
  alertTexts,
  ofRecipient,
  type AlertRow,
} from './alerts.tables';
import { isRecipientOf, readRecipients } from './audience';
import { findNextStepTime } from './escalation-plan';
import { Ticker } from './ticker';

/** Selects the memberships of the recipients who have no such time yet. */
const matchRecipientsWithout = (
  tx: Tx,
  alert: AlertRow,
  time: 'reachedAt' | 'ackAt',
) =>
  and(
    isRecipientOf(alert),
    notExists(
      tx
        .select()
        .from(alertResponses)
        .where(
          and(
            ofRecipient(alertResponses, alert.id, memberships.userId),
            isNotNull(alertResponses[time]),
          ),
        ),
    ),
  );

/** Under the organization's lock, a second instance finds nothing left to do. */
async function runDueSteps({ tx, append }: OrgChange, alertId: string) {
  const now = new Date();
  const [alert] = await tx.select().from(alerts).where(eq(alerts.id, alertId));
  if (!alert?.nextStepAt || alert.nextStepAt > now) {
    return;
  }
  const { nextStepAt, orgId, senderId } = alert;
  const isDue = (time: Date) => time >= nextStepAt && time <= now;

  if (isDue(alert.repeatAt)) {
    const sender = { orgId, userId: senderId };
    const recipients = await readRecipients(
      tx,
      sender,
      matchRecipientsWithout(tx, alert, 'ackAt'),
    );
    append(
      { type: 'alert_repeated', alertId },
      { alert: { ...scopeOf(alert), recipients } },
    );
  }
  if (isDue(alert.textSilentAt) || isDue(alert.textUnreachedAt)) {
    const awaited = isDue(alert.textSilentAt) ? 'ackAt' : 'reachedAt';
    await tx.execute(sql`
      insert into ${alertTexts} (alert_id, user_id, due_at)
      select ${alertId}::uuid, ${memberships.userId}, ${now}::timestamptz
      from ${memberships} where ${matchRecipientsWithout(tx, alert, awaited)}
      on conflict do nothing`);
  }
  await tx
    .update(alerts)
    .set({ nextStepAt: findNextStepTime(alert, now) })
    .where(eq(alerts.id, alertId));
}

/** Sounds an alert again for those who are silent, and queues their SMS or e-mail. */
@Injectable()
export class EscalationService extends Ticker {
  constructor(
    private readonly db: Database,
    private readonly events: EventLog,
    protected readonly log: Log,
  ) {
    super();
  }

  protected async tick() {
    const due = await this.db
      .select({ id: alerts.id, orgId: alerts.orgId })
      .from(alerts)
      .where(lte(alerts.nextStepAt, new Date()))
      .orderBy(alerts.nextStepAt)
      .limit(100);
    for (const { id, orgId } of due) {
      await this.events.transact(orgId, change => runDueSteps(change, id));
    }
  }
}
