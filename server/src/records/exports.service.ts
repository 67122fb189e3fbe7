import { Injectable } from '@nestjs/common';
import type { AuditEntry, InputOf, Routes } from '@turnout/contract';
import { and, isNotNull, lte, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { Readable } from 'node:stream';
import type { OrgActor } from '../access/actor';
import { requireSeat } from '../access/conversation-seat';
import { requireFollowedAlert } from '../alerts/alert-views';
import { readRoster } from '../alerts/roster';
import { Database } from '../database/database';
import type { Download } from '../media/download';
import { MediaFiles } from '../media/media-files';
import { messages } from '../messages/messages.tables';
import { recordAudit, type Deed } from './audit';
import { rosterColumns, trailColumns, transcriptColumns } from './columns';
import { csvStream } from './csv';
import { pagesOf } from './pages';
import { within } from './period';
import { readTrail, type TrailFilter } from './trail';
import { archivePath, readTranscript } from './transcript';
import { zipStream, type ZipEntry } from './zip';

const mimes = { csv: 'text/csv; charset=utf-8', zip: 'application/zip' };

const file = (
  subject: string,
  format: keyof typeof mimes,
  body: Readable,
): Download => ({
  name: `turnout-${subject}-${new Date().toISOString().slice(0, 10)}.${format}`,
  mime: mimes[format],
  body,
});

/** Each export is on the audit trail before its first byte leaves. */
@Injectable()
export class ExportsService {
  constructor(
    private readonly db: Database,
    private readonly files: MediaFiles,
  ) {}

  async trail(admin: OrgActor, filter: TrailFilter): Promise<Download> {
    await this.note(admin, { what: 'audit', ...filter });
    const pages = pagesOf<AuditEntry>((last, limit) =>
      readTrail(this.db, admin.orgId, filter, {
        order: 'oldest_first',
        pastId: last?.id,
        limit,
      }),
    );
    return file('audit', 'csv', csvStream(trailColumns, pages));
  }

  async roster(admin: OrgActor, alertId: string): Promise<Download> {
    const { row, view } = await requireFollowedAlert(this.db, admin, alertId);
    await this.note(admin, { what: 'roster', alertId });
    const pages = chunk(await readRoster(this.db, row), 100);
    return file('roster', 'csv', csvStream(rosterColumns(view), pages));
  }

  async conversation(
    admin: OrgActor,
    conversationId: string,
    query: InputOf<Routes['exportConversation']>['query'],
  ): Promise<Download> {
    const { visible } = await requireSeat(this.db, admin, conversationId);
    await this.note(admin, { what: 'conversation', conversationId, ...query });
    const which = and(
      visible,
      within(messages.sentAt, query),
      // What arrives during the download is in neither the table nor the attachments.
      lte(messages.sentAt, new Date()),
    );
    const body =
      query.format === 'zip'
        ? zipStream(this.archive(which))
        : this.table(which);
    return file('conversation', query.format, body);
  }

  private table(which: SQL | undefined) {
    return csvStream(transcriptColumns, readTranscript(this.db, which));
  }

  private async *archive(which: SQL | undefined): AsyncGenerator<ZipEntry> {
    yield { path: 'messages.csv', body: this.table(which), compress: true };

    const missing: string[] = [];
    const withFiles = and(which, isNotNull(messages.mediaId));
    for await (const lines of readTranscript(this.db, withFiles)) {
      for (const { seq, mediaId, attachment } of lines) {
        const path = archivePath(seq, attachment!.name);
        const body = await this.files.read(mediaId!);
        if (body) {
          yield { path, body, compress: false };
        } else {
          missing.push(`${path}\r\n`);
        }
      }
    }
    if (missing.length > 0) {
      yield {
        path: 'missing-attachments.txt',
        body: Readable.from(missing),
        compress: true,
      };
    }
  }

  private note({ orgId, userId }: OrgActor, detail: Deed['detail']) {
    return recordAudit(this.db, {
      orgId,
      action: 'exported',
      actorId: userId,
      detail,
    });
  }
}
