import { AuthorizationStatus } from '@notifee/react-native';
import { locator } from '@turnout/mobile/src/native/location';
import { readiness } from '@turnout/mobile/src/native/readiness';
import { nativeModules, setBuildSettings } from '../support/native-modules';

const { NotifeeApiModule, RNPermissions, TurnoutModule } = nativeModules;

describe('location', () => {
  test.each([
    ['granted', 'full', 'precise'],
    ['granted', 'reduced', 'approximate'],
    ['denied', 'full', 'unasked'],
    ['blocked', 'full', 'denied'],
    ['unavailable', 'full', 'denied'],
  ])('maps %s with %s accuracy to %s', async (status, accuracy, expected) => {
    RNPermissions.check.mockResolvedValue(status);
    RNPermissions.checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await locator.permission()).toBe(expected);
  });

  test('does not prompt while Location Services are off', async () => {
    TurnoutModule.isLocationEnabled.mockResolvedValue(false);
    await locator.requestPermission();
    expect(RNPermissions.request).not.toHaveBeenCalled();
  });
});

describe('readiness', () => {
  const setAuthorizationStatus = authorizationStatus =>
    NotifeeApiModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
      ios: {},
    });

  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'unasked'],
    [AuthorizationStatus.DENIED, 'blocked'],
    [AuthorizationStatus.PROVISIONAL, 'blocked'],
    [AuthorizationStatus.AUTHORIZED, 'ready'],
  ])('maps authorization status %d to %s', async (status, expected) => {
    setAuthorizationStatus(status);
    expect(await readiness.report()).toEqual({ notifications: expected });
  });

  test('checks critical sound in a build with the entitlement', async () => {
    setBuildSettings({ hasCriticalAlerts: true });
    expect((await readiness.report()).criticalSound).toBe('blocked');
  });

  test.each([true, false])(
    'requests criticalAlert: %j to match the entitlement',
    async hasCriticalAlerts => {
      setBuildSettings({ hasCriticalAlerts });
      await readiness.fix('notifications');
      expect(NotifeeApiModule.requestPermission).toHaveBeenCalledWith(
        expect.objectContaining({ criticalAlert: hasCriticalAlerts }),
      );
    },
  );

  test('opens settings for blocked notifications', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);
    await readiness.fix('notifications');
    expect(RNPermissions.openSettings).toHaveBeenCalledWith('notifications');
  });

  test('does not open settings when the user declines the prompt', async () => {
    setAuthorizationStatus(AuthorizationStatus.NOT_DETERMINED);
    NotifeeApiModule.requestPermission.mockImplementation(async () => {
      setAuthorizationStatus(AuthorizationStatus.DENIED);
      return NotifeeApiModule.getNotificationSettings();
    });
    await readiness.fix('notifications');
    expect(RNPermissions.openSettings).not.toHaveBeenCalled();
  });
});
