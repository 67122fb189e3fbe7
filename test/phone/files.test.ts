import { requestTimeoutMs } from '@turnout/mobile/src/api/http';
import { files } from '@turnout/mobile/src/native/files';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import {
  removeSandbox,
  sandboxDirectory,
  writePickerFile,
} from './support/file-system';
import { nativeModules } from './support/native-modules';

const blobUtil = nativeModules.ReactNativeBlobUtil;
const download = { url: 'https://turnout.example.org/media/1', headers: {} };

const storeFile = (key, contents, name = 'plan.pdf') =>
  files.keep(key, { uri: writePickerFile(name, contents) });

const readStoredFile = async key =>
  readFileSync(fileURLToPath(await files.uriOf(key)), 'utf8');

function mockResponse({ status = 200, body = '', error = null }) {
  blobUtil.fetchBlob.mockImplementation((options, ...rest) => {
    const callback = rest.at(-1);
    writeFileSync(options.path, body);
    setImmediate(() => callback(error, 'path', options.path, { status }));
  });
}

beforeEach(removeSandbox);
afterEach(() => jest.useRealTimers());

describe('keep', () => {
  test('copies from a percent-encoded URI', async () => {
    await storeFile('key', 'contents', 'План 火災 100% #2.pdf');
    expect(await readStoredFile('key')).toBe('contents');
  });

  test('overwrites an existing key', async () => {
    await storeFile('key', 'first');
    await storeFile('key', 'second');
    expect(await readStoredFile('key')).toBe('second');
  });
});

describe('download', () => {
  test('stores a 200 response', async () => {
    mockResponse({ body: 'contents' });
    await files.download('key', download);
    expect(await readStoredFile('key')).toBe('contents');
  });

  test('returns an error status without storing its body', async () => {
    mockResponse({ status: 403, body: 'Forbidden' });
    expect(await files.download('key', download)).toBe(403);
    expect(await files.uriOf('key')).toBeNull();
  });

  test('stores nothing of an interrupted response', async () => {
    mockResponse({ body: 'cont', error: 'Download interrupted.' });
    await expect(files.download('key', download)).rejects.toThrow(
      'interrupted',
    );
    expect(await files.uriOf('key')).toBeNull();
  });

  test('cancels the request when the signal is aborted', async () => {
    const controller = new AbortController();
    blobUtil.fetchBlob.mockImplementation(() =>
      setImmediate(() => controller.abort()),
    );
    await expect(
      files.download('key', { ...download, signal: controller.signal }),
    ).rejects.toThrow('canceled');
  });

  test('cancels a stalled request', async () => {
    jest.useFakeTimers();
    const result = files.download('key', download).catch(error => error);
    await jest.advanceTimersByTimeAsync(requestTimeoutMs);
    expect(await result).toMatchObject({ message: 'canceled' });
  });
});

describe('open', () => {
  test.each([
    ['План 火災 100% #2.pdf', 'План 火災 100% #2.pdf'],
    ['../../secret.pdf', '_._.._secret.pdf'],
    ['..', '_.'],
    ['line\nbreak.txt', 'line_break.txt'],
    [`${'火'.repeat(200)}.pdf`, `${'火'.repeat(60)}.pdf`],
  ])('gives the viewer a safe path (case %#)', async (name, expected) => {
    await storeFile('key', 'contents');
    await files.open('key', { name, mime: 'application/pdf' });
    const viewer = Platform.select({
      android: blobUtil.actionViewIntent,
      ios: blobUtil.presentPreview,
    });
    const [viewerPath] = viewer.mock.lastCall;
    expect(viewerPath.replace('file://', '')).toBe(
      path.join(sandboxDirectory, 'Caches/temp/key', expected),
    );
  });
});

describe('remove', () => {
  test("also deletes the viewer's copy", async () => {
    await storeFile('key', 'contents');
    await files.open('key', { name: 'plan.pdf', mime: 'application/pdf' });
    await files.remove(['key']);
    expect(await files.keys()).toEqual([]);
  });

  test('ignores a missing key', async () => {
    await storeFile('key', 'contents');
    await files.remove(['missing']);
    expect(await files.keys()).toEqual(['key']);
  });
});
