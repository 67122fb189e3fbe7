import { requestTimeoutMs } from '@turnout/mobile/src/api/http';
import type { Download } from '@turnout/mobile/src/device/files';
import { compact, debounce } from 'es-toolkit';

async function readBody(
  { body, headers }: Response,
  onProgress: NonNullable<Download['onProgress']>,
): Promise<Blob> {
  // The Content-Length of a compressed response does not match the decoded bytes counted here.
  const contentLength = headers.has('content-encoding')
    ? null
    : headers.get('content-length');
  const totalBytes = contentLength === null ? null : Number(contentLength);
  const chunks: BlobPart[] = [];
  let receivedBytes = 0;
  await body?.pipeTo(
    new WritableStream({
      write(chunk) {
        chunks.push(chunk);
        receivedBytes += chunk.length;
        onProgress(receivedBytes, totalBytes);
      },
    }),
  );
  return new Blob(chunks);
}

/** Rejects if no data arrives for `requestTimeoutMs`. `blob` is null unless the status is 200. */
export async function fetchBlob({
  url,
  headers,
  signal,
  onProgress,
}: Download) {
  const stall = new AbortController();
  const restartStallTimeout = debounce(() => stall.abort(), requestTimeoutMs);
  restartStallTimeout();
  try {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.any(compact([signal, stall.signal])),
      // Signing out clears the file store, but cannot clear the browser's HTTP cache.
      cache: 'no-store',
    });
    const { status } = response;
    if (status !== 200) {
      return { status, blob: null };
    }
    const blob = await readBody(response, (receivedBytes, totalBytes) => {
      restartStallTimeout();
      onProgress?.(receivedBytes, totalBytes);
    });
    return { status, blob };
  } finally {
    restartStallTimeout.cancel();
  }
}
