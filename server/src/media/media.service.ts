import { Injectable } from '@nestjs/common';
import type { Attachment } from '@turnout/contract';
import { and, eq, lt, not, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Actor, OrgActor } from '../access/actor';
import { findMediaFor } from '../access/media-access';
import { Database, only, type Tx } from '../database/database';
import { errorCode } from '../database/errors';
import { Housekeeping } from '../housekeeping/housekeeping';
import { notFound, Refusal } from '../http/refusal';
import { Log } from '../logging/log';
import { Settings } from '../settings/settings';
import { toAttachment } from './attachments';
import type { Download } from './download';
import { MediaFiles } from './media-files';
import { media, mediaUsage } from './media.tables';
import { makeThumbnail } from './thumbnail';
import type { Upload } from './upload-form';

const unattachedRetentionMs = 24 * 60 * 60_000;

/** Returns the new total. */
async function addUsage(tx: Tx, orgId: string, bytes: number) {
  const rows = await tx
    .insert(mediaUsage)
    .values({ orgId, usedBytes: bytes })
    .onConflictDoUpdate({
      target: mediaUsage.orgId,
      set: { usedBytes: sql`${mediaUsage.usedBytes} + ${bytes}` },
    })
    .returning();
  return only(rows).usedBytes;
}

@Injectable()
export class MediaService {
  private readonly quotaMb: number;

  constructor(
    private readonly db: Database,
    private readonly files: MediaFiles,
    private readonly log: Log,
    settings: Settings,
    housekeeping: Housekeeping,
  ) {
    this.quotaMb = settings.MEDIA_QUOTA_MB;
    housekeeping.add('media', () => this.pruneUnattached());
  }

  async upload(
    actor: OrgActor,
    { name, mime, bytes }: Upload,
  ): Promise<Attachment> {
    const id = randomUUID();
    const metadata = {
      id,
      orgId: actor.orgId,
      uploaderId: actor.userId,
      name,
      mime,
    };
    try {
      return await this.files.store(id, bytes, async (path, sizeBytes) => {
        const thumbnail = mime.startsWith('image/')
          ? await makeThumbnail(path)
          : null;
        return this.insertUpload({ ...metadata, sizeBytes, thumbnail });
      });
    } catch (err) {
      if (!['ENOSPC', 'EDQUOT'].includes(errorCode(err))) {
        throw err;
      }
      this.log.error({ err }, 'The media volume is full');
      throw new Refusal(
        507,
        'storage_full',
        'The server has no room for this file.',
      );
    }
  }

  async download(actor: Actor, id: string): Promise<Download> {
    const upload = await findMediaFor(this.db, actor.userId, id);
    const body = upload && (await this.files.read(id));
    if (!body) {
      throw notFound('file');
    }
    return { ...toAttachment(upload), body };
  }

  async downloadThumbnail(actor: Actor, id: string): Promise<Download> {
    const upload = await findMediaFor(this.db, actor.userId, id);
    if (!upload?.thumbnail) {
      throw notFound('photo');
    }
    return {
      name: 'thumbnail.jpg',
      mime: 'image/jpeg',
      body: upload.thumbnail,
    };
  }

  async readUsage(orgId: string) {
    const [usage] = await this.db
      .select()
      .from(mediaUsage)
      .where(eq(mediaUsage.orgId, orgId));
    return { usedBytes: usage?.usedBytes ?? 0, quotaBytes: this.quotaBytes };
  }

  private get quotaBytes() {
    return this.quotaMb * 2 ** 20;
  }

  private insertUpload(upload: typeof media.$inferInsert) {
    return this.db.transaction(async tx => {
      if (
        (await addUsage(tx, upload.orgId, upload.sizeBytes)) > this.quotaBytes
      ) {
        throw new Refusal(
          413,
          'quota_exceeded',
          `This file does not fit in the organization's ${this.quotaMb} MB of storage.`,
        );
      }
      return toAttachment(
        only(await tx.insert(media).values(upload).returning()),
      );
    });
  }

  private async pruneUnattached() {
    const before = new Date(Date.now() - unattachedRetentionMs);
    const orphans = await this.db.transaction(async tx => {
      const deleted = await tx
        .delete(media)
        .where(and(not(media.attached), lt(media.createdAt, before)))
        .returning({ id: media.id, orgId: media.orgId, size: media.sizeBytes });
      for (const { orgId, size } of deleted) {
        await addUsage(tx, orgId, -size);
      }
      return deleted;
    });
    for (const { id } of orphans) {
      await this.files.remove(id);
    }
    await this.files.removeUnfinished(before);
  }
}
