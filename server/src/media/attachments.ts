import { id as idField, type Attachment } from '@turnout/contract';
import { and, eq } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { findMediaFor } from '../access/media-access';
import type { Tx } from '../database/database';
import { Refusal } from '../http/refusal';
import { media, type MediaRow } from './media.tables';

const urlPrefix = '/media/';

export const toAttachment = (row: MediaRow): Attachment => ({
  url: urlPrefix + row.id,
  name: row.name,
  mime: row.mime,
  sizeBytes: row.sizeBytes,
});

/** Marks an upload as attached. Its metadata comes from the database, never from the sender. */
export async function claimAttachment(tx: Tx, actor: OrgActor, url: string) {
  const { data: id } = idField.safeParse(url.replace(urlPrefix, ''));
  // The update's row lock settles a race with the pruning of unattached uploads.
  const [claimed] =
    id && (await findMediaFor(tx, actor.userId, id))
      ? await tx
          .update(media)
          .set({ attached: true })
          .where(and(eq(media.id, id), eq(media.orgId, actor.orgId)))
          .returning()
      : [];
  if (!claimed) {
    throw new Refusal(
      400,
      'attachment_unknown',
      'The attachment is not on the server. Upload it again.',
    );
  }
  return { mediaId: claimed.id, attachment: toAttachment(claimed) };
}
