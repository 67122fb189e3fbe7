import type { Alert, Pin, RollCallAnswer, Tally } from '@turnout/contract';
import { and, eq, isNotNull, isNull, type SQLWrapper } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { conversations } from '../conversations/conversations.tables';
import { eventNumber, moment, primaryId } from '../database/columns';
import { slotRuns } from '../database/slot-runs';

export const alerts = pgTable(
  'alerts',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    seq: eventNumber().notNull(),
    kind: text().$type<Alert['kind']>().notNull(),
    conversationId: uuid().references(() => conversations.id),
    /** `conversationId`, unless that is a broadcast: only the admins in it follow the alert. */
    privateTo: uuid(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    pin: jsonb().$type<Pin>(),
    recipients: slotRuns().notNull(),
    tally: jsonb().$type<Tally>().notNull(),
    createdAt: moment().notNull(),
    sentAt: moment().notNull(),
    endedAt: moment(),
    /** When each step of escalation is due, by the policy at the time of sending. */
    repeatAt: moment().notNull(),
    textUnreachedAt: moment().notNull(),
    textSilentAt: moment().notNull(),
    /** The earliest of those that has not run. Null after the last, or the end. */
    nextStepAt: moment(),
  },
  table => [
    index('alerts_org').on(table.orgId, table.seq),
    index('alerts_open').on(table.orgId).where(isNull(table.endedAt)),
    index('alerts_due').on(table.nextStepAt).where(isNotNull(table.nextStepAt)),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;

const alertId = () =>
  uuid()
    .notNull()
    .references(() => alerts.id);

/** The requests that made a roll call or mayday, or found that mayday already open. */
export const alertRequests = pgTable(
  'alert_requests',
  {
    clientId: uuid().notNull(),
    alertId: alertId(),
  },
  table => [primaryKey({ columns: [table.clientId, table.alertId] })],
);

/** A recipient has a row only once the alert has reached them. */
export const alertResponses = pgTable(
  'alert_responses',
  {
    alertId: alertId(),
    userId: uuid().notNull(),
    reachedAt: moment().notNull(),
    ackAt: moment(),
    answer: text().$type<RollCallAnswer>(),
  },
  table => [primaryKey({ columns: [table.alertId, table.userId] })],
);

export type ResponseRow = typeof alertResponses.$inferSelect;

/** The one SMS or e-mail that a silent recipient gets. */
export const alertTexts = pgTable(
  'alert_texts',
  {
    alertId: alertId(),
    userId: uuid().notNull(),
    /** When to try next. Null once sent, needless or given up. */
    dueAt: moment(),
    attempts: integer().notNull().default(0),
    sentAt: moment(),
  },
  table => [
    primaryKey({ columns: [table.alertId, table.userId] }),
    index('alert_texts_due').on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);

/** Selects one recipient's row of either table. */
export const ofRecipient = (
  table: typeof alertResponses | typeof alertTexts,
  alert: SQLWrapper | string,
  user: SQLWrapper | string,
) => and(eq(table.alertId, alert), eq(table.userId, user));
