import { Injectable } from '@nestjs/common';
import type { AuditEntry, InputOf, Routes } from '@turnout/contract';
import { and, isNotNull, lte, type SQL } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { Readable } from 'node:stream';
import type { OrgActor } from '../access/actor';
import { requireConversation } from '../access/conversation-access.queries';
import { requireFollowedAlert } from '../alerts/alert-views';
import { readRoster } from '../alerts/roster';
import { Database } from '../database/database';
import type { Download } from '../media/download';
import { MediaFiles } from '../media/media-files';
import { messages } from '../messages/messages.tables';
import { recordAudit, type NewAuditEntry } from './audit';
import { rosterColumns, trailColumns, transcriptColumns } from './columns';
import { createCsvStream } from './csv';
import { readPages } from './pages';
import { within } from './period';
import { readTrail, type TrailFilter } from './trail';
import { getArchivePath, readTranscript } from './transcript';
import { createZipStream, type ZipEntry } from './zip';

const mimes = { csv: 'text/csv; charset=utf-8', zip: 'application/zip' };

const createDownload = (
  subject: string,
  format: keyof typeof mimes,
  body: Readable,
): Download => ({
  name: `turnout-${subject}-${new Date().toISOString().slice(0, 10)}.${format}`,
  mime: mimes[format],
  body,
});

/** Each export is recorded in the audit trail before its first byte is sent. */
@Injectable()
export class ExportsService {
  constructor(
    private readonly db: Database,
    private readonly files: MediaFiles,
  ) {}

  async exportTrail(admin: OrgActor, filter: TrailFilter): Promise<Download> {
    await this.recordExport(admin, { what: 'audit', ...filter });
    const pages = readPages<AuditEntry>(this.db, (tx, lastRow, limit) =>
      readTrail(tx, admin.orgId, filter, {
        order: 'oldest_first',
        afterId: lastRow?.id,
        limit,
      }),
    );
    return createDownload('audit', 'csv', createCsvStream(trailColumns, pages));
  }

  async exportRoster(admin: OrgActor, alertId: string): Promise<Download> {
    const { row, view } = await requireFollowedAlert(this.db, admin, alertId);
    await this.recordExport(admin, { what: 'roster', alertId });
    const pages = chunk(await readRoster(this.db, row), 100);
    return createDownload(
      'roster',
      'csv',
      createCsvStream(rosterColumns(view), pages),
    );
  }

  async exportConversation(
    admin: OrgActor,
    conversationId: string,
    query: InputOf<Routes['exportConversation']>['query'],
  ): Promise<Download> {
    const { visible } = await requireConversation(
      this.db,
      admin,
      conversationId,
    );
    await this.recordExport(admin, {
      what: 'conversation',
      conversationId,
      ...query,
    });
    const condition = and(
      visible,
      within(messages.sentAt, query),
      // Excludes messages that arrive during the download, so that the CSV and the attachments agree.
      lte(messages.sentAt, new Date()),
    );
    const body =
      query.format === 'zip'
        ? createZipStream(this.generateZipEntries(condition))
        : this.streamTranscript(condition);
    return createDownload('conversation', query.format, body);
  }

  private streamTranscript(condition: SQL | undefined) {
    return createCsvStream(
      transcriptColumns,
      readTranscript(this.db, condition),
    );
  }

  private async *generateZipEntries(
    condition: SQL | undefined,
  ): AsyncGenerator<ZipEntry> {
    yield {
      path: 'messages.csv',
      body: this.streamTranscript(condition),
      compress: true,
    };

    const missingPaths: string[] = [];
    const withFiles = and(condition, isNotNull(messages.mediaId));
    for await (const lines of readTranscript(this.db, withFiles)) {
      for (const { seq, mediaId, attachment } of lines) {
        if (!mediaId || !attachment) {
          continue;
        }
        const path = getArchivePath(seq, attachment.name);
        const body = await this.files.read(mediaId);
        if (body) {
          yield { path, body, compress: false };
        } else {
          missingPaths.push(`${path}\r\n`);
        }
      }
    }
    if (missingPaths.length > 0) {
      yield {
        path: 'missing-attachments.txt',
        body: Readable.from(missingPaths),
        compress: true,
      };
    }
  }

  private recordExport(
    { orgId, userId }: OrgActor,
    detail: NewAuditEntry['detail'],
  ) {
    return recordAudit(this.db, {
      orgId,
      action: 'exported',
      actorId: userId,
      detail,
    });
  }
}
