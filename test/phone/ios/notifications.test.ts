import { IOSNotificationSetting } from '@notifee/react-native';
import { createTray } from '@turnout/mobile/src/native/notifications/tray';
import { getLastNotification, nativeModules } from '../support/native-modules';
import {
  criticalNotification,
  messageNotification,
} from '../support/notifications';

const { showLocal } = createTray();

test.each([
  ['ENABLED', { critical: true, interruptionLevel: 'critical' }],
  ['DISABLED', { critical: false, interruptionLevel: 'timeSensitive' }],
  ['NOT_SUPPORTED', { critical: false, interruptionLevel: 'timeSensitive' }],
])('with critical alerts %s, an alert has %j', async (setting, expected) => {
  nativeModules.NotifeeApiModule.getNotificationSettings.mockResolvedValue({
    ios: { criticalAlert: IOSNotificationSetting[setting] },
  });
  await showLocal(criticalNotification);
  expect(getLastNotification().ios).toMatchObject(expected);
});

test.each([
  [true, 'default'],
  [false, undefined],
])('a message with sound %j uses sound %j', async (sound, expected) => {
  await showLocal({ ...messageNotification, sound });
  expect(getLastNotification().ios.sound).toBe(expected);
});
