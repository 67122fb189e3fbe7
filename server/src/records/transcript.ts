import { and, getTableColumns, type SQL } from 'drizzle-orm';
import { extname } from 'node:path/posix';
import type { Database, Queryable } from '../database/database';
import { compareDisplayOrder, displayOrder } from '../messages/message-views';
import { messages } from '../messages/messages.tables';
import { selectSender } from '../messages/sender';
import { readPages } from './pages';

function selectTranscriptRows(db: Queryable) {
  const sender = selectSender(db, messages).as('sender');
  const { senderName, senderCallsign } = sender;
  return db
    .select({ ...getTableColumns(messages), senderName, senderCallsign })
    .from(messages)
    .crossJoinLateral(sender);
}

export type TranscriptRow = Awaited<
  ReturnType<typeof selectTranscriptRows>
>[number];

/** Some of a conversation's messages with their senders, in the order in which they show. */
export const readTranscript = (db: Database, condition: SQL | undefined) =>
  readPages<TranscriptRow>(db, (tx, lastRow, limit) =>
    selectTranscriptRows(tx)
      .where(and(condition, lastRow && compareDisplayOrder('>', lastRow)))
      .orderBy(...displayOrder)
      .limit(limit),
  );

const truncate = (text: string, chars: number) =>
  [...text].slice(0, chars).join('');

/** Returns a ZIP entry path that is unique, has no traversal and is valid on every file system. */
export function getArchivePath(seq: number, name: string): string {
  const safe = name.replace(/[\p{Cc}\p{Bidi_Control}<>:"/\\|?*]/gu, '_');
  const extension = extname(safe);
  const stem = safe.slice(0, safe.length - extension.length);
  const fitted =
    Buffer.byteLength(safe) <= 230
      ? safe
      : truncate(stem, 45) + truncate(extension, 10);
  return `attachments/${seq}-${fitted.replace(/[. ]$/, '_')}`;
}
