import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { moment, primaryId } from '../database/columns';

/** One row per signed-in device. Signing out deletes it. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    /** The highest generation of refresh token that has been used. */
    generation: integer().notNull().default(0),
    createdAt: moment().notNull().defaultNow(),
    lastSeenAt: moment().notNull().defaultNow(),
  },
  table => [index('sign_ins_user').on(table.userId)],
);

export const codes = pgTable(
  'codes',
  {
    id: primaryId(),
    /** A keyed hash of where the code went, and what for. */
    subject: text().notNull(),
    hash: text().notNull(),
    wrongTries: integer().notNull().default(0),
    expiresAt: moment().notNull(),
    /** The attempt that used it, which alone may use it again. */
    usedBy: uuid(),
  },
  table => [index('codes_subject').on(table.subject)],
);
