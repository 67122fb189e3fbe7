import notifee, {
  AndroidCategory,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
} from '@notifee/react-native';
import { escape, limitAsync } from 'es-toolkit';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import type {
  LocalNotification,
  NotificationTray,
  PushGateway,
} from '../../device/push';
import { createChannels } from './channels';
import { getNotificationSettings } from './settings';

/** Notifee parses the title and body as HTML on Android. */
const toHtml = (text: string) => escape(text).replace(/\r?\n/g, '<br>');

async function buildAndroidNotification(
  local: LocalNotification,
): Promise<Notification> {
  await createChannels();
  const isCritical = local.channel === 'critical';
  const body = toHtml(local.body);
  return {
    title: toHtml(local.title),
    body,
    android: {
      channelId: isCritical || local.sound ? local.channel : 'silent',
      smallIcon: 'ic_notification',
      category: isCritical ? AndroidCategory.ALARM : AndroidCategory.MESSAGE,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      ...(isCritical && { ongoing: true, fullScreenAction: { id: 'default' } }),
    },
  };
}

async function buildIosNotification(
  local: LocalNotification,
): Promise<Notification> {
  const { title, body } = local;
  if (local.channel === 'message') {
    return { title, body, ios: local.sound ? { sound: 'default' } : {} };
  }
  const { canBypassDnd } = await getNotificationSettings();
  return {
    title,
    body,
    ios: {
      critical: canBypassDnd,
      interruptionLevel: canBypassDnd ? 'critical' : 'timeSensitive',
      sound: 'alarm.wav',
      // In the foreground the alert screen and the alarm replace the banner and its sound.
      foregroundPresentationOptions: { banner: false, sound: false },
    },
  };
}

async function displayNotification(local: LocalNotification) {
  const { orgId, conversationId, alertId } = local.target ?? {};
  const buildNotification =
    Platform.OS === 'ios' ? buildIosNotification : buildAndroidNotification;
  await notifee.displayNotification({
    ...(await buildNotification(local)),
    id: local.id,
    // Notifee throws on an undefined value in `data`.
    data: {
      tapId: uuid(),
      ...(orgId && { orgId }),
      ...(conversationId && { conversationId }),
      ...(alertId && { alertId }),
    },
  });
}

/** Operations run serially, so that `dismiss` cannot finish before an earlier `showLocal`. */
export function createTray(): NotificationTray &
  Pick<PushGateway, 'showLocal'> {
  const enqueue = limitAsync(
    (operation: () => Promise<void>) => operation(),
    1,
  );
  return {
    showLocal: local => enqueue(() => displayNotification(local)),
    dismiss: id => enqueue(() => notifee.cancelNotification(id)),
    dismissAll: () => enqueue(() => notifee.cancelAllNotifications()),
  };
}
