import type { Device } from '@turnout/mobile/src/device';
import type { NotificationTap } from '@turnout/mobile/src/device/push';
import { asyncNoop, noop } from 'es-toolkit';
import workerUrl from './notificationWorker?worker&url';
import { mayNotify } from './readiness';

/**
 * Only a service worker's notifications show on Android, outlive their tab,
 * and can be dismissed from another one. Registering it again changes nothing.
 */
async function activeWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(workerUrl);
  const starting = registration.installing ?? registration.waiting;
  while (starting && starting.state !== 'redundant' && !registration.active) {
    await new Promise(resolve =>
      starting.addEventListener('statechange', resolve, { once: true }),
    );
  }
  return registration;
}

async function dismiss(tag?: string) {
  const registration = await navigator.serviceWorker.getRegistration(workerUrl);
  const shown = await registration?.getNotifications({ tag });
  shown?.forEach(notification => notification.close());
}

export function createDesktopNotifications(): Pick<Device, 'push' | 'tray'> {
  // The tap that opened this tab can come before the client listens.
  const earlyTaps: NotificationTap[] = [];
  const hold = (tap: NotificationTap) => {
    earlyTaps.push(tap);
  };
  let onTap = hold;
  navigator.serviceWorker.addEventListener('message', ({ data }) =>
    onTap(data),
  );

  return {
    push: {
      // With no push service, nothing reaches a browser once its last tab is closed.
      register: asyncNoop,
      onMessage: () => noop,
      onOpen(listener) {
        onTap = listener;
        earlyTaps.splice(0).forEach(listener);
        return () => {
          onTap = hold;
        };
      },
      async showLocal({ id, channel, title, body, sound, target }) {
        if (!mayNotify()) {
          return;
        }
        const tap: NotificationTap = { tapId: crypto.randomUUID(), target };
        const options = {
          tag: id,
          body,
          data: tap,
          icon: '/icon.png',
          silent: !sound,
          renotify: sound,
          requireInteraction: channel === 'critical',
        };
        await (await activeWorker()).showNotification(title, options);
      },
    },
    tray: { dismiss, dismissAll: () => dismiss() },
  };
}
