import { omit } from 'es-toolkit';
import { AppError, localError, throwIfAborted } from '../../api/errors';
import { isFor, type OutboxItem } from '../../stores/outboxStore';
import type { Connection } from '../connection/connection';
import type { Context } from '../context';
import type { Outbox } from './outbox';
import { uploadAttachment } from './upload';

interface DeliveryContext {
  context: Context;
  outbox: Outbox;
  connection: Connection;
  signal: AbortSignal;
}

async function deliverMessage(
  delivery: DeliveryContext,
  item: OutboxItem<'sendMessage'>,
) {
  const { context, outbox, connection, signal } = delivery;
  const { clientId, orgId, opens, file } = item;
  let { payload } = item;

  const openedConversations = context.stores.conversations.getState().byId;
  if (opens && !openedConversations[payload.conversationId]) {
    await connection.call('openConversation', orgId, opens);
  }
  if (file && !payload.attachment) {
    const attachment = await uploadAttachment(context, item, file, signal);
    payload = { ...payload, attachment };
    await outbox.update(clientId, { payload });
  }
  throwIfAborted(signal);
  try {
    return await connection.call('sendMessage', orgId, {
      ...payload,
      createdAt: new Date(item.writtenAt).toISOString(),
    });
  } catch (error) {
    if (error instanceof AppError && error.reason === 'attachment_unknown') {
      // The server pruned the upload while the message was queued. The retry uploads it again.
      await outbox.update(clientId, { payload: omit(payload, ['attachment']) });
      throw localError('unavailable');
    }
    throw error;
  }
}

/** Makes one delivery attempt, and returns the server's reply. */
export async function deliverItem(delivery: DeliveryContext, item: OutboxItem) {
  throwIfAborted(delivery.signal);
  if (isFor(item, 'sendMessage')) {
    return deliverMessage(delivery, item);
  }
  const { route, orgId, payload, writtenAt } = item;
  const hasCreatedAt = route === 'raiseMayday' || route === 'startRollCall';
  return delivery.connection.call(route, orgId, {
    ...payload,
    ...(hasCreatedAt && { createdAt: new Date(writtenAt).toISOString() }),
  });
}
