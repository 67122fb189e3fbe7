import { EventType } from '@notifee/react-native';
import { registerTapHandlers } from '@turnout/mobile/src/native/notifications/taps';
import { createTray } from '@turnout/mobile/src/native/notifications/tray';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { getLastNotification, nativeModules } from './support/native-modules';
import {
  criticalNotification,
  emitBackgroundPress,
  emitForegroundEvent,
  messageNotification,
} from './support/notifications';

const notifee = nativeModules.NotifeeApiModule;

describe('tray', () => {
  test('gives each display a new tapId', async () => {
    const tray = createTray();
    await tray.showLocal(messageNotification);
    const firstTapId = getLastNotification().data.tapId;
    await tray.showLocal(messageNotification);
    expect(getLastNotification().data.tapId).not.toBe(firstTapId);
  });

  test('runs a dismissal after the display that preceded it', async () => {
    const calls = [];
    notifee.displayNotification.mockImplementation(async () =>
      calls.push('display'),
    );
    notifee.cancelAllNotifications.mockImplementation(async () =>
      calls.push('cancel'),
    );
    const tray = createTray();
    await Promise.all([
      tray.showLocal(criticalNotification),
      tray.dismissAll(),
    ]);
    expect(calls).toEqual(['display', 'cancel']);
  });

  test('displays an alert after an earlier display failed', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('failed'));
    const tray = createTray();
    await expect(tray.showLocal(messageNotification)).rejects.toThrow('failed');
    await tray.showLocal(criticalNotification);
    expect(getLastNotification().id).toBe(criticalNotification.id);
  });
});

describe('taps', () => {
  let notification;
  let expectedTap;
  let listener;

  beforeEach(async () => {
    await createTray().showLocal(messageNotification);
    notification = getLastNotification();
    const { tapId } = notification.data;
    expectedTap = { tapId, target: messageNotification.target };
    listener = jest.fn();
  });

  test('reports a foreground tap', () => {
    registerTapHandlers()(listener);
    emitForegroundEvent(notification);
    expect(listener.mock.calls).toEqual([[expectedTap]]);
  });

  test('reports a background tap', async () => {
    registerTapHandlers()(listener);
    emitBackgroundPress(notification);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[expectedTap]]);
  });

  test('buffers a cold-start tap until a listener subscribes', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    const onOpen = registerTapHandlers();
    await flushPromises();
    onOpen(listener);
    expect(listener.mock.calls).toEqual([[expectedTap]]);
  });

  test('delivers a buffered tap only once', () => {
    const onOpen = registerTapHandlers();
    emitForegroundEvent(notification);
    onOpen(jest.fn());
    onOpen(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a dismissal', () => {
    registerTapHandlers()(listener);
    emitForegroundEvent(notification, EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([undefined, {}, { data: { tapId: '1', orgId: 7 } }])(
    'ignores a tap on notification %j',
    malformed => {
      registerTapHandlers()(listener);
      emitForegroundEvent(malformed);
      expect(listener).not.toHaveBeenCalled();
    },
  );
});
