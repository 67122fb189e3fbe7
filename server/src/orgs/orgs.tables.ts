import type { OrgPolicy } from '@turnout/contract';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { eventNumber, moment, primaryId } from '../database/columns';

export const organizations = pgTable('organizations', {
  id: primaryId(),
  name: text().notNull(),
  policy: jsonb().$type<OrgPolicy>().notNull(),
  createdAt: moment().notNull().defaultNow(),
  /** The number and random id of its newest event. */
  eventSeq: eventNumber().notNull().default(0),
  eventId: text().notNull().default('0'),
});

export const agencies = pgTable(
  'agencies',
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    name: text().notNull(),
    color: text().notNull(),
  },
  table => [index('agencies_org').on(table.orgId)],
);
