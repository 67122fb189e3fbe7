import type { Invite } from '@turnout/contract';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { moment } from '../database/columns';
import { organizations } from '../orgs/orgs.tables';

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    role: text().$type<Invite['role']>().notNull(),
    conversationId: uuid(),
    expiresAt: moment().notNull(),
    maxUses: integer().notNull(),
    uses: integer().notNull().default(0),
    revoked: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  table => [index('invites_org').on(table.orgId, table.createdAt)],
);

export type InviteRow = typeof invites.$inferSelect;

/** Who has used which invite, so that a second acceptance costs no second use. */
export const inviteUses = pgTable(
  'invite_uses',
  {
    code: text()
      .notNull()
      .references(() => invites.code, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [primaryKey({ columns: [table.code, table.userId] })],
);
