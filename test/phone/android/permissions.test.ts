import { locator } from '@turnout/mobile/src/native/location';
import { readiness } from '@turnout/mobile/src/native/readiness';
import { Linking } from 'react-native';
import { nativeModules } from '../support/native-modules';

const { ForegroundServiceAndroid, NotifeeApiModule, RNPermissions } =
  nativeModules;

describe('location', () => {
  const toStatuses = (fine, coarse) => ({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
  const setStatuses = (fine, coarse) =>
    RNPermissions.checkMultiple.mockResolvedValue(toStatuses(fine, coarse));

  async function requestAndBlock() {
    setStatuses('denied', 'denied');
    RNPermissions.requestMultiple.mockResolvedValue(
      toStatuses('blocked', 'blocked'),
    );
    await locator.requestPermission();
  }

  test.each([
    ['granted', 'granted', 'precise'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'unasked'],
  ])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
    setStatuses(fine, coarse);
    expect(await locator.permission()).toBe(expected);
  });

  test('remembers that a request was blocked', async () => {
    await requestAndBlock();
    expect(await locator.permission()).toBe('denied');
  });

  test('clears the blocked state once the permission is granted', async () => {
    await requestAndBlock();
    setStatuses('granted', 'granted');
    await locator.permission();
    setStatuses('denied', 'denied');
    expect(await locator.permission()).toBe('unasked');
  });

  test('opens system location settings when location is disabled', async () => {
    nativeModules.TurnoutModule.isLocationEnabled.mockResolvedValue(false);
    await locator.openSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});

describe('readiness', () => {
  const denyNotifications = () =>
    NotifeeApiModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: 0,
    });

  test('reports all four checks', async () => {
    expect(await readiness.report()).toEqual({
      notifications: 'ready',
      criticalSound: 'ready',
      fullScreen: 'ready',
      battery: 'ready',
    });
  });

  test('reports notifications as unasked before a request', async () => {
    denyNotifications();
    expect((await readiness.report()).notifications).toBe('unasked');
  });

  test('reports notifications as blocked after a blocked request', async () => {
    denyNotifications();
    RNPermissions.request.mockResolvedValue('blocked');
    await readiness.fix('notifications');
    expect((await readiness.report()).notifications).toBe('blocked');
  });

  test.each([null, { bypassDnd: false }, { bypassDnd: true, blocked: true }])(
    'reports critical sound as blocked for channel %j',
    async channel => {
      NotifeeApiModule.getChannel.mockResolvedValue(channel);
      expect((await readiness.report()).criticalSound).toBe('blocked');
    },
  );

  test("opens the critical channel's settings", async () => {
    await readiness.fix('criticalSound');
    expect(NotifeeApiModule.openNotificationSettings).toHaveBeenCalledWith(
      'critical',
    );
  });

  test('opens the full-screen intent setting', async () => {
    await readiness.fix('fullScreen');
    expect(RNPermissions.openSettings).toHaveBeenCalledWith('fullscreen');
  });

  test('requests the battery optimization exemption', async () => {
    await readiness.fix('battery');
    expect(ForegroundServiceAndroid.requestBatteryExemption).toHaveBeenCalled();
  });
});
