import { isCritical, type Message, type NewMessage } from '@turnout/contract';
import { eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { OrgActor } from '../access/actor';
import { requireSeat, requireSendingRight } from '../access/conversation-seat';
import { openAlert } from '../alerts/alert-changes';
import { isInAgencies, requireRecipients } from '../alerts/audience';
import {
  conversations,
  type ConversationRow,
} from '../conversations/conversations.tables';
import { isInConversation } from '../conversations/group-members';
import { requireBothPresent } from '../conversations/invitees';
import type { Tx } from '../database/database';
import { runsValue } from '../database/slot-runs';
import type { OrgChange } from '../events/event-log';
import { takeAttachment } from '../media/attachments';
import { toMessage } from './message-views';
import { messages, type MessageRow } from './messages.tables';
import { timeMessage } from './timing';

/** Fixes who a broadcast goes to: its audience as it is now. */
async function addressBroadcast(
  tx: Tx,
  actor: OrgActor,
  { id, agencyIds, everAddressed }: ConversationRow,
) {
  const recipients = await requireRecipients(
    tx,
    actor,
    isInAgencies(agencyIds),
  );
  if (!isEqual(recipients, everAddressed)) {
    const both = sql`${conversations.everAddressed} + ${runsValue(recipients)}`;
    await tx
      .update(conversations)
      .set({ everAddressed: both })
      .where(eq(conversations.id, id));
  }
  return recipients;
}

/** Checks a new message, stores it, and sounds it if it is critical. */
export async function acceptMessage(
  change: OrgChange,
  actor: OrgActor,
  draft: NewMessage,
): Promise<Message> {
  const { tx } = change;
  const { conversationId } = draft;
  const critical = isCritical(draft);
  const { conversation } = await requireSeat(tx, actor, conversationId);
  requireSendingRight(actor, conversation, critical);
  if (conversation.type === 'direct') {
    await requireBothPresent(change, conversationId);
  }

  const recipients =
    conversation.type === 'broadcast'
      ? await addressBroadcast(tx, actor, conversation)
      : null;
  const attached = draft.attachment
    ? await takeAttachment(tx, actor, draft.attachment.url)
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
  await tx.insert(messages).values(row);
  const message = toMessage(row);
  change.append(
    { type: 'message', message },
    recipients ? { recipients } : undefined,
  );
  return message;
}
