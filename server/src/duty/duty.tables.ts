import type { UnitStatus } from '@turnout/contract';
import { and, eq, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { moment } from '../database/columns';
import { memberships } from '../members/members.tables';
import { organizations } from '../orgs/orgs.tables';

/** One row per member who has ever set their duty. It is the only place that holds a fix. */
export const duties = pgTable(
  'duties',
  {
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    onDuty: boolean().notNull(),
    sharing: boolean().notNull(),
    changedAt: moment().notNull(),
    /** The device that made that change; null if it was an admin or the server. */
    changedBy: uuid(),
    /** The reporting device. */
    deviceId: uuid(),
    status: text().$type<UnitStatus>().notNull(),
    statusAt: moment().notNull(),
    /** Null until a status is chosen. Before `statusAt` if that was offline, ahead of the shift's start. */
    statusChosenAt: moment(),
    maydayId: uuid(),

    // These two repeat the membership and the policy, so that a fix is accepted
    // on this row alone, under its lock, and cannot race with a policy change.
    slot: integer().notNull(),
    tracked: boolean().notNull(),

    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    headingDeg: doublePrecision(),
    speedMps: doublePrecision(),
    /** When the fix was recorded, in milliseconds since 1970. */
    fixAt: doublePrecision(),
    /** When it was stored, by the database's clock. The long poll pages by this. */
    fixStoredAt: doublePrecision(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.userId] }),
    uniqueIndex('duties_one_at_a_time')
      .on(table.userId)
      .where(sql`on_duty`),
    check(
      'duties_fix_only_while_tracked',
      sql`(on_duty and tracked) or num_nonnulls(lat, lng) = 0`,
    ),
  ],
);

export type DutyRow = typeof duties.$inferSelect;

/** Joins a membership to its duty. */
export const dutyOfMembership = and(
  eq(duties.orgId, memberships.orgId),
  eq(duties.userId, memberships.userId),
);
