import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import type { NotificationTap, PushGateway } from '../../device/push';
import { createEmitter } from '../emitter';

const TapData = z.object({
  tapId: z.string(),
  orgId: z.string(),
  conversationId: z.string().optional(),
  alertId: z.string().optional(),
});

/**
 * Handles taps in the foreground, in the background and at a cold start.
 * The latest tap is buffered until a listener subscribes.
 */
export function registerTapHandlers(): PushGateway['onOpen'] {
  const taps = createEmitter<NotificationTap>();
  let pendingTap: NotificationTap | null = null;

  const flushPendingTap = () => {
    const tap = pendingTap;
    if (tap && taps.hasListeners()) {
      pendingTap = null;
      taps.emit(tap);
    }
  };
  const handlePress = (notification?: Notification) => {
    const { data } = TapData.safeParse(notification?.data);
    if (data) {
      const { tapId, ...target } = data;
      pendingTap = { tapId, target };
      flushPendingTap();
    }
  };
  const handleEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => handlePress(initial?.notification), noop);

  return listener => {
    const unsubscribe = taps.subscribe(listener);
    flushPendingTap();
    return unsubscribe;
  };
}
