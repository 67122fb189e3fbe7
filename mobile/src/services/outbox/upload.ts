import type { Attachment } from '@turnout/contract';
import { omit } from 'es-toolkit';
import { throwIfAborted } from '../../api/errors';
import { requestTimeoutMs } from '../../api/http';
import type { FileInfo } from '../../device/files';
import type { OutboxItem } from '../../stores/outboxStore';
import type { Context } from '../context';
import { Timer } from '../timer';
import { getFileKey } from './fileKey';

// The OS buffers this much, and reports no progress while the buffer drains.
const sendBufferBytes = 256 * 1024;
const minBytesPerMs = 0.25;

/** Has no overall timeout. It is aborted only by `signal`, or when progress stalls. */
export async function uploadAttachment(
  { api, device, stores }: Context,
  { clientId, userId, orgId }: OutboxItem,
  file: FileInfo,
  signal: AbortSignal,
): Promise<Attachment> {
  const form = new FormData();
  // Platforms escape a multipart file name differently, but send a field unchanged.
  form.append('name', file.name);
  await device.files.appendTo(form, getFileKey(userId, clientId), file);
  throwIfAborted(signal);

  const request = new AbortController();
  const abort = () => request.abort();
  const stallTimer = new Timer();
  const stallTimeoutMs =
    requestTimeoutMs +
    Math.min(file.sizeBytes, sendBufferBytes) / minBytesPerMs;
  signal.addEventListener('abort', abort);
  stallTimer.set(stallTimeoutMs, abort);
  try {
    return await api.uploadMedia({
      form,
      orgId,
      timeout: 0,
      signal: request.signal,
      onUploadProgress: ({ loaded, total = file.sizeBytes }) => {
        stallTimer.set(stallTimeoutMs, abort);
        stores.outbox.setState(({ progress }) => ({
          progress: { ...progress, [clientId]: Math.min(1, loaded / total) },
        }));
      },
    });
  } finally {
    stallTimer.clear();
    stores.outbox.setState(({ progress }) => ({
      progress: omit(progress, [clientId]),
    }));
  }
}
