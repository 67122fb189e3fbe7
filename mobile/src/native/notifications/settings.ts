import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createChannels } from './channels';

const firstApiLevelWithPermission = 33;

export async function getNotificationSettings() {
  const { authorizationStatus, ios } = await notifee.getNotificationSettings();
  const isAllowed = authorizationStatus === AuthorizationStatus.AUTHORIZED;
  if (Platform.OS === 'ios') {
    return {
      isAllowed,
      canRequest: authorizationStatus === AuthorizationStatus.NOT_DETERMINED,
      canBypassDnd: ios.criticalAlert === IOSNotificationSetting.ENABLED,
    };
  }
  await createChannels();
  const channel = await notifee.getChannel('critical');
  return {
    isAllowed,
    canRequest:
      !isAllowed && Number(Platform.Version) >= firstApiLevelWithPermission,
    canBypassDnd: Boolean(channel?.bypassDnd && !channel.blocked),
  };
}
