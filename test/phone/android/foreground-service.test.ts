import { createForegroundService } from '@turnout/mobile/src/native/foregroundService';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { nativeModules } from '../support/native-modules';

test.each([
  ['device-1', true],
  [null, false],
])('register(%j) calls setEnabled(%j)', async (token, expected) => {
  await createForegroundService().register(token);
  expect(
    nativeModules.ForegroundServiceAndroid.setEnabled,
  ).toHaveBeenCalledWith(expected);
});

describe('KeepAlive task', () => {
  let service;
  let onMessage;
  let onFinished;

  beforeEach(() => {
    service = createForegroundService();
    onMessage = jest.fn();
    onFinished = jest.fn();
    service.onMessage(onMessage);
    service.headlessTasks.KeepAlive().then(onFinished);
  });

  test('notifies the client when it starts', () => {
    expect(onMessage).toHaveBeenCalledTimes(1);
  });

  test('stays pending while a user is signed in', async () => {
    await service.register('device-1');
    await flushPromises();
    expect(onFinished).not.toHaveBeenCalled();
  });

  test('finishes on sign-out', async () => {
    await service.register(null);
    await flushPromises();
    expect(onFinished).toHaveBeenCalled();
  });
});
