import { EventType } from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

const eventName = 'app.notifee.notification-event';

export const messageNotification = {
  id: 'conversation-1',
  channel: 'message',
  title: 'E-12',
  body: 'On scene',
  sound: true,
  target: { orgId: 'org-1', conversationId: 'conversation-1' },
} as const;

export const criticalNotification = {
  ...messageNotification,
  id: 'alert-1',
  channel: 'critical',
  target: { orgId: 'org-1', alertId: 'alert-1', conversationId: undefined },
} as const;

export function emitForegroundEvent(notification, type = EventType.PRESS) {
  DeviceEventEmitter.emit(eventName, { type, detail: { notification } });
}

export function emitBackgroundPress(notification) {
  const event = { type: EventType.PRESS, detail: { notification } };
  if (Platform.OS === 'android') {
    AppRegistry.startHeadlessTask(1, eventName, event);
  } else {
    DeviceEventEmitter.emit(`${eventName}-background`, event);
  }
}
