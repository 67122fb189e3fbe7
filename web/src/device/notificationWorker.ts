/// <reference lib="webworker" />
import type { NotificationTap } from '@turnout/mobile/src/device/push';

declare const self: ServiceWorkerGlobalScope;

/** Hands the tap to the tab that was used last, or to a new one. */
async function deliver(tap: NotificationTap) {
  const [open] = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  const tab = open ?? (await self.clients.openWindow('/'));
  tab?.postMessage(tap);
  await open?.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(deliver(event.notification.data));
});
