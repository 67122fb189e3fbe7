import { pgTable, text } from 'drizzle-orm/pg-core';
import { moment, primaryId } from '../database/columns';

export const users = pgTable('users', {
  id: primaryId(),
  /** A lower-case address or an E.164 number. Null once the account is deleted. */
  phoneOrEmail: text().unique('users_phone_or_email'),
  displayName: text().notNull().default(''),
  callsign: text().notNull().default(''),
  alertPhone: text(),
  createdAt: moment().notNull().defaultNow(),
});
