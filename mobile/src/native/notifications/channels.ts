import notifee, { AndroidImportance } from '@notifee/react-native';
import { i18n } from '../../i18n';

const channelIds = ['critical', 'message', 'silent'] as const;

/** Android only. Idempotent: an existing channel keeps the user's settings. */
export const createChannels = () =>
  notifee.createChannels(
    channelIds.map(id => ({
      id,
      name: i18n.t(`phone.channels.${id}`),
      importance: AndroidImportance.HIGH,
      // Alarm.kt plays an alert's sound and vibration on the alarm stream, which ignores the ringer mode.
      sound: id === 'message' ? 'default' : undefined,
      vibration: id !== 'critical',
    })),
  );
