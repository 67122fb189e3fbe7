import {
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { eventNumber, moment } from '../database/columns';
import type { EventScope, ServerEvent } from './stored-event';

export const events = pgTable(
  'events',
  {
    orgId: uuid().notNull(),
    seq: eventNumber().notNull(),
    id: text().notNull(),
    // Not jsonb, which reorders keys: frames compress best in their written order.
    event: json().$type<ServerEvent>().notNull(),
    scope: json().$type<EventScope>(),
    createdAt: moment().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.orgId, table.seq] }),
    index('events_age').on(table.createdAt),
  ],
);
