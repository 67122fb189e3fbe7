import type { Membership, Role } from '@turnout/contract';
import { and, eq } from 'drizzle-orm';
import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { eventNumber, moment, primaryId } from '../database/columns';
import { agencies, organizations } from '../orgs/orgs.tables';

/** One row per person and organization, kept after they leave and reused if they return. */
export const memberships = pgTable(
  'memberships',
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    agencyId: uuid().references(() => agencies.id, { onDelete: 'set null' }),
    role: text().$type<Role>().notNull(),
    status: text().$type<Membership['status']>().notNull().default('active'),
    slot: integer().notNull(),
    /** The event at which what they may see last changed. An earlier cursor gets a snapshot. */
    rightsSeq: eventNumber().notNull().default(0),
    joinedAt: moment().notNull().defaultNow(),
    /** When an admin last removed them or made them a guest. Only a later invite undoes that. */
    restrictedAt: moment(),
    /** Set while they are a former member, so that they cannot relabel their old messages. */
    formerName: text(),
    formerCallsign: text(),
  },
  table => [
    unique('memberships_user_org').on(table.userId, table.orgId),
    unique('memberships_org_slot').on(table.orgId, table.slot),
  ],
);

export const isActive = eq(memberships.status, 'active');

export const membershipOf = (orgId: string, userId: string) =>
  and(eq(memberships.orgId, orgId), eq(memberships.userId, userId));
