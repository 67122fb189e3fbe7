import type { Attachment } from '@turnout/contract';
import { omit } from 'es-toolkit';
import { AppError, localError } from '../../api/errors';
import { requestTimeoutMs } from '../../api/http';
import type { FileInfo } from '../../device/files';
import { isFor, type OutboxItem } from '../../stores/outboxStore';
import type { Connection } from '../connection/connection';
import type { Context } from '../context';
import { Timer } from '../timer';
import { getFileKey } from './fileKey';
import type { Outbox } from './outbox';

interface DeliveryContext {
  context: Context;
  outbox: Outbox;
  connection: Connection;
  signal: AbortSignal;
}

// The system takes this much at once and then reports no progress while it leaves.
const bufferedBytes = 256 * 1024;
const slowestBytesPerMs = 0.25;

function throwIfAborted(signal: AbortSignal) {
  if (signal.aborted) {
    throw localError('cancelled');
  }
}

/** Has no limit on its whole time, only on standing still. */
async function upload(
  { context, signal }: DeliveryContext,
  { clientId, userId, orgId }: OutboxItem,
  file: FileInfo,
): Promise<Attachment> {
  const { api, device, stores } = context;
  const form = new FormData();
  // Platforms escape a multipart file name in different ways; a field arrives as it is.
  form.append('name', file.name);
  await device.files.appendTo(form, getFileKey(userId, clientId), file);
  throwIfAborted(signal);

  const request = new AbortController();
  const abort = () => request.abort();
  const stall = new Timer();
  const stallMs =
    requestTimeoutMs +
    Math.min(file.sizeBytes, bufferedBytes) / slowestBytesPerMs;
  signal.addEventListener('abort', abort);
  stall.set(stallMs, abort);
  try {
    return await api.uploadMedia({
      form,
      orgId,
      timeout: 0,
      signal: request.signal,
      onUploadProgress: ({ loaded, total = file.sizeBytes }) => {
        stall.set(stallMs, abort);
        stores.outbox.setState(({ progress }) => ({
          progress: { ...progress, [clientId]: Math.min(1, loaded / total) },
        }));
      },
    });
  } finally {
    stall.clear();
    stores.outbox.setState(({ progress }) => ({
      progress: omit(progress, [clientId]),
    }));
  }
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
    payload = { ...payload, attachment: await upload(delivery, item, file) };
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
