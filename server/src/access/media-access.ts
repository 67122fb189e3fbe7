import { and, eq } from 'drizzle-orm';
import { conversationMembers } from '../conversations/conversations.tables';
import type { Queryable } from '../database/database';
import { media, type MediaRow } from '../media/media.tables';
import { isActive, memberships } from '../members/members.tables';
import { messages } from '../messages/messages.tables';
import { seesMessage } from './conversation-access';
import { memberOf } from './conversation-access.queries';

/** An upload, if this person is in its organization and either made it or sees a message that holds it. */
export async function findMediaFor(
  db: Queryable,
  userId: string,
  mediaId: string,
): Promise<MediaRow | undefined> {
  const [found] = await db
    .select({ upload: media, person: memberships })
    .from(media)
    .innerJoin(memberships, eq(memberships.orgId, media.orgId))
    .where(
      and(eq(media.id, mediaId), eq(memberships.userId, userId), isActive),
    );
  if (!found || found.upload.uploaderId === userId) {
    return found?.upload;
  }
  const holders = await db
    .select({
      place: messages.place,
      recipients: messages.recipients,
      joinedSeq: conversationMembers.joinedSeq,
    })
    .from(messages)
    .leftJoin(conversationMembers, memberOf(messages.conversationId, userId))
    .where(eq(messages.mediaId, mediaId));
  return holders.some(held => seesMessage(found.person, held, held.joinedSeq))
    ? found.upload
    : undefined;
}
