import type { ConversationInfo } from '@turnout/contract';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { eventNumber, moment, primaryId } from '../database/columns';
import { slotRuns } from '../database/slot-runs';
import { organizations } from '../orgs/orgs.tables';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    type: text().$type<ConversationInfo['type']>().notNull(),
    title: text(),
    agencyIds: uuid().array().notNull().default([]),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid(),
    createdAt: moment().notNull().defaultNow(),
  },
  table => [
    index('conversations_org_type').on(table.orgId, table.type),
    unique('conversations_request').on(
      table.clientId,
      table.createdBy,
      table.orgId,
    ),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;

const conversationId = () =>
  uuid()
    .notNull()
    .references(() => conversations.id);

/** Where a broadcast first addressed some people, so that reading it for them searches nothing older. */
export const broadcastStarts = pgTable(
  'broadcast_starts',
  {
    id: primaryId(),
    conversationId: conversationId(),
    place: eventNumber().notNull(),
    newcomers: slotRuns().notNull(),
  },
  table => [
    index('broadcast_starts_place').on(table.conversationId, table.place),
  ],
);

const personInConversation = () => ({
  conversationId: conversationId(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
});

/** Who is in a group or a direct conversation. A broadcast has no members. */
export const conversationMembers = pgTable(
  'conversation_members',
  {
    ...personInConversation(),
    orgId: uuid().notNull(),
    /** The event that added them. */
    joinedSeq: eventNumber().notNull(),
    /**
     * Set on the direct conversations of someone who left and returned as a guest.
     * The row then grants no access, and only identifies them to the other person.
     */
    suspended: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index('conversation_members_user').on(
      table.userId,
      table.orgId,
      table.conversationId,
    ),
  ],
);

/** What one person has read and muted. With no row, the defaults apply. */
export const conversationMarks = pgTable(
  'conversation_marks',
  {
    ...personInConversation(),
    readSeq: eventNumber().notNull().default(0),
    /** How far the others are told that they have read. */
    receiptSeq: eventNumber().notNull().default(0),
    muted: boolean().notNull().default(false),
  },
  table => [primaryKey({ columns: [table.conversationId, table.userId] })],
);
