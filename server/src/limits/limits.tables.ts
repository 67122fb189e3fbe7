import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { moment } from '../database/columns';

export const attempts = pgTable('attempts', {
  /** A keyed hash of the limit and its subject. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: moment().notNull(),
});
