import { requestTimeoutMs } from '@turnout/mobile/src/api/http';
import { fetchBlob } from '@turnout/web/src/device/fetchBlob';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

let responseBody;

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', async (_url, { signal }) => {
    signal.addEventListener('abort', () => responseBody.error(signal.reason));
    return new Response(
      new ReadableStream({
        start(controller) {
          responseBody = controller;
        },
      }),
    );
  });
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

const startDownload = () => fetchBlob({ url: '/media/1', headers: {} });

test('a download whose body never ends is aborted', async () => {
  const result = startDownload().catch(error => error);
  responseBody.enqueue(new Uint8Array(10));

  await vi.runAllTimersAsync();

  expect(await result).toMatchObject({ name: 'AbortError' });
});

test('a slow download continues for as long as data arrives', async () => {
  const result = startDownload();

  for (let index = 0; index < 3; index++) {
    responseBody.enqueue(new Uint8Array(10));
    await vi.advanceTimersByTimeAsync(requestTimeoutMs - 1);
  }
  responseBody.close();

  expect((await result).blob?.size).toBe(30);
});
