import { isCritical, type Message, type NewMessage } from '@turnout/contract';
import { and, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { OrgActor } from '../access/actor';
import {
  requireConversation,
  requireSendingRight,
} from '../access/conversation-access.queries';
import type { Recipients } from '../access/recipients';
import { openAlert } from '../alerts/alert-changes';
import {
  isInAgencies,
  isNotSenderOf,
  requireRecipients,
} from '../alerts/audience';
import { broadcastStarts } from '../conversations/conversations.tables';
import { isInConversation } from '../conversations/group-members';
import { requireBothPresent } from '../conversations/invitees';
import { readmitSuspendedGuest } from '../conversations/suspension';
import type { Tx } from '../database/database';
import { runsValue } from '../database/slot-runs';
import type { OrgChange } from '../events/event-log';
import { claimAttachment } from '../media/attachments';
import { toMessage } from './message-views';
import { messages, type MessageRow } from './messages.tables';
import { timeMessage } from './timing';

/** Records the recipients to whom no earlier message of this broadcast went. */
const recordFirstRecipients = (
  tx: Tx,
  { conversationId, place }: MessageRow,
  recipients: Recipients,
) =>
  tx.execute(sql`
    insert into ${broadcastStarts} (conversation_id, place, newcomers)
    select ${conversationId}::uuid, ${place}::bigint, slots from (
      select ${runsValue(recipients)} - coalesce(range_agg(run), '{}') as slots
      from ${broadcastStarts}, unnest(newcomers) as run
      where conversation_id = ${conversationId} and place <= ${place}) as fresh
    where not isempty(slots)`);

/** Checks a new message, stores it, and sounds it if it is critical. */
export async function acceptMessage(
  change: OrgChange,
  actor: OrgActor,
  draft: NewMessage,
): Promise<Message> {
  const { tx } = change;
  const { conversationId, relayOf } = draft;
  const critical = isCritical(draft);
  const { conversation } = await requireConversation(tx, actor, conversationId);
  requireSendingRight(actor, conversation, critical || draft.kind === 'alert');
  if (conversation.type === 'direct') {
    await requireBothPresent(change, conversationId);
    await readmitSuspendedGuest(change, actor, conversationId);
  }

  const recipients =
    conversation.type === 'broadcast'
      ? await requireRecipients(
          tx,
          actor,
          and(
            isInAgencies(conversation.agencyIds),
            relayOf ? isNotSenderOf(tx, actor.orgId, relayOf) : undefined,
          ),
        )
      : null;
  const attached = draft.attachment
    ? await claimAttachment(tx, actor, draft.attachment.url)
    : { mediaId: null, attachment: null };
  const timing = await timeMessage(tx, actor.deviceId, draft);
  const content = {
    id: randomUUID(),
    conversationId,
    senderId: actor.userId,
    pin: draft.pin ?? null,
    createdAt: timing.createdAt,
    sentAt: timing.sentAt,
  };

  if (critical) {
    await openAlert(change, {
      ...content,
      kind: 'critical',
      text: draft.text ?? '',
      privateTo: recipients ? null : conversationId,
      recipients:
        recipients ??
        (await requireRecipients(
          tx,
          actor,
          isInConversation(tx, conversationId),
        )),
    });
  }

  const seq = change.nextSeq();
  const row: MessageRow = {
    ...timing,
    ...content,
    ...attached,
    orgId: actor.orgId,
    clientId: draft.clientId,
    kind: draft.kind,
    text: draft.text || null,
    critical,
    recipients,
    seq,
    place: timing.place ?? seq,
  };
  await Promise.all([
    tx.insert(messages).values(row).execute(),
    recipients && recordFirstRecipients(tx, row, recipients),
  ]);
  const message = toMessage(row);
  change.append(
    { type: 'message', message },
    recipients ? { recipients } : undefined,
  );
  return message;
}
