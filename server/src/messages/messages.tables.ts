import type { Attachment, MessageKind, Pin } from '@turnout/contract';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/accounts.tables';
import { conversations } from '../conversations/conversations.tables';
import { eventNumber, moment, primaryId } from '../database/columns';
import { slotRuns } from '../database/slot-runs';
import { media } from '../media/media.tables';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    orgId: uuid().notNull(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: uuid().notNull(),
    kind: text().$type<MessageKind>().notNull(),
    text: text(),
    mediaId: uuid().references(() => media.id),
    attachment: jsonb().$type<Attachment>(),
    pin: jsonb().$type<Pin>(),
    critical: boolean().notNull(),
    /** Only of a broadcast. */
    recipients: slotRuns(),
    seq: eventNumber().notNull(),
    place: eventNumber().notNull(),
    createdAt: moment().notNull(),
    sentAt: moment().notNull(),
    /** These three tell which of a device's messages overtook which. `deviceTime` is never capped. */
    deviceId: uuid().notNull(),
    deviceTime: moment().notNull(),
    lane: smallint().notNull(),
  },
  table => [
    unique('messages_request').on(table.clientId, table.senderId, table.orgId),
    index('messages_shown').on(
      table.conversationId,
      table.place,
      table.createdAt,
      table.seq,
    ),
    index('messages_arrived').on(
      table.conversationId,
      table.seq,
      table.senderId,
    ),
    index('messages_senders').on(
      table.conversationId,
      table.senderId,
      table.place,
    ),
    index('messages_written').on(table.deviceId, table.deviceTime),
    index('messages_media').on(table.mediaId).where(isNotNull(table.mediaId)),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
