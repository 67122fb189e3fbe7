import { priorityOf, type Message } from '@turnout/contract';
import { sql, type SQL } from 'drizzle-orm';
import { messages, type MessageRow } from './messages.tables';

export const toMessage = (row: MessageRow): Message => ({
  id: row.id,
  clientId: row.clientId,
  conversationId: row.conversationId,
  senderId: row.senderId,
  kind: row.kind,
  text: row.text,
  attachment: row.attachment,
  pin: row.pin,
  critical: row.critical,
  priority: priorityOf(row),
  state: 'sent',
  createdAt: row.createdAt.toISOString(),
  sentAt: row.sentAt.toISOString(),
  seq: row.seq,
  place: row.place,
});

/** The order of `compareMessages`. */
export const displayOrder = [messages.place, messages.createdAt, messages.seq];

/** The messages that show before (`<`) or after (`>`) this one. */
export const compareDisplayOrder = (side: '<' | '>', row: MessageRow): SQL =>
  sql`${displayOrder} ${sql.raw(side)} ${[row.place, row.createdAt, row.seq]}`;
