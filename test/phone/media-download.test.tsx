import { act } from '@testing-library/react-native';
import { useMediaFile } from '@turnout/mobile/src/components/conversation/useMediaFile';
import { renderWithProviders } from './support/providers';

const message = {
  state: 'sent',
  senderId: 'sender',
  clientId: 'photo',
  attachment: { sizeBytes: 100 },
};

let mediaFile;
let resolveFind;
let requests;

const runAndFlush = callback =>
  act(async () => {
    callback();
    await jest.advanceTimersByTimeAsync(1);
  });

function Probe() {
  mediaFile = useMediaFile(message, 'full');
  return null;
}

beforeEach(async () => {
  jest.useFakeTimers();
  requests = [];
  const media = {
    find: () => new Promise(resolve => (resolveFind = resolve)),
    fetch: (_message, _size, { onProgress }) =>
      new Promise(resolve => requests.push({ resolve, onProgress })),
  };
  await renderWithProviders(<Probe />, { media });
  await runAndFlush(() => mediaFile.downloadFile());
});

afterEach(() => jest.useRealTimers());

test('a progress event after the end of a download is ignored', async () => {
  await runAndFlush(() => requests[0].resolve('file:///photo'));
  await runAndFlush(() => requests[0].onProgress(100));
  expect(mediaFile.transfer).toBeNull();
});

test('a download that hangs at 100% can be cancelled and started again', async () => {
  await runAndFlush(() => requests[0].onProgress(100));
  await runAndFlush(() => mediaFile.transfer.cancel());
  await runAndFlush(() => mediaFile.downloadFile());
  expect(requests).toHaveLength(2);
});

test('a slow lookup does not overwrite the downloaded file', async () => {
  await runAndFlush(() => requests[0].resolve('file:///photo'));
  await runAndFlush(() => resolveFind(null));
  expect(mediaFile.uri).toBe('file:///photo');
});
