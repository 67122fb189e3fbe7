import type { Readiness } from '@turnout/mobile/src/device/readiness';
import { listen } from './listen';

const states = {
  granted: 'ready',
  default: 'unasked',
  denied: 'blocked',
} as const;

// Safari on an iPhone has none.
const hasNotifications = 'Notification' in window;

export const mayNotify = () =>
  hasNotifications && Notification.permission === 'granted';

export const createReadiness = (audio: AudioContext): Readiness => ({
  report: async () => ({
    ...(hasNotifications && { notifications: states[Notification.permission] }),
    sound: audio.state === 'running' ? 'ready' : 'blocked',
  }),
  async fix(check) {
    await (check === 'sound'
      ? audio.resume()
      : Notification.requestPermission());
  },
  onChange: listener =>
    listen(async options => {
      audio.addEventListener('statechange', listener, options);
      if (hasNotifications) {
        const status = await navigator.permissions.query({
          name: 'notifications',
        });
        status.addEventListener('change', listener, options);
      }
    }),
});
