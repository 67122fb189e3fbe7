import { and, getTableColumns, type SQL } from 'drizzle-orm';
import { extname } from 'node:path/posix';
import type { Database, Queryable } from '../database/database';
import { compareDisplayOrder, displayOrder } from '../messages/message-views';
import { messages } from '../messages/messages.tables';
import { selectSender } from '../messages/sender';
import { readPages } from './pages';

function selectLines(db: Queryable) {
  const sender = selectSender(db, messages).as('sender');
  const { senderName, senderCallsign } = sender;
  return db
    .select({ ...getTableColumns(messages), senderName, senderCallsign })
    .from(messages)
    .crossJoinLateral(sender);
}

export type Line = Awaited<ReturnType<typeof selectLines>>[number];

/** Some of a conversation's messages with their senders, in the order in which they show. */
export const readTranscript = (db: Database, condition: SQL | undefined) =>
  readPages<Line>(db, (tx, lastRow, limit) =>
    selectLines(tx)
      .where(and(condition, lastRow && compareDisplayOrder('>', lastRow)))
      .orderBy(...displayOrder)
      .limit(limit),
  );

const clip = (text: string, chars: number) =>
  [...text].slice(0, chars).join('');

/** Where a message's attachment is in a ZIP: unique, inside its folder, and a legal name on every system. */
export function archivePath(seq: number, name: string): string {
  const safe = name.replace(/[\p{Cc}\p{Bidi_Control}<>:"/\\|?*]/gu, '_');
  const extension = extname(safe);
  const stem = safe.slice(0, safe.length - extension.length);
  const fitted =
    Buffer.byteLength(safe) <= 230
      ? safe
      : clip(stem, 45) + clip(extension, 10);
  return `attachments/${seq}-${fitted.replace(/[. ]$/, '_')}`;
}
