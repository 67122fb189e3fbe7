import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { moment, primaryId } from '../database/columns';
import { organizations } from '../orgs/orgs.tables';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const media = pgTable(
  'media',
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    thumbnail: bytes(),
    /** Whether a message refers to it. */
    attached: boolean().notNull().default(false),
    createdAt: moment().notNull().defaultNow(),
  },
  table => [
    index('media_unattached')
      .on(table.createdAt)
      .where(sql`not ${table.attached}`),
  ],
);

export type MediaRow = typeof media.$inferSelect;

/** A running total per organization, so that the quota check needs no aggregate query. */
export const mediaUsage = pgTable('media_usage', {
  orgId: uuid()
    .primaryKey()
    .references(() => organizations.id),
  usedBytes: bigint({ mode: 'number' }).notNull(),
});
