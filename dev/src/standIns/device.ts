import type { Device } from '@turnout/mobile/src/device';
import type { Alarm } from '@turnout/mobile/src/device/alarm';
import type { Lifecycle } from '@turnout/mobile/src/device/lifecycle';
import type { Network } from '@turnout/mobile/src/device/network';
import type { Readiness } from '@turnout/mobile/src/device/readiness';
import { createBrowserDevice } from '@turnout/web/src/device';
import { createLocator } from './location';
import { createBackground, createPush, createTray } from './notifications';
import type { Phone } from './phone';

const createNetwork = (phone: Phone): Network => ({
  subscribe: listener =>
    phone.follow('network', kind =>
      listener({
        connected: kind !== 'airplane',
        metered: kind === 'metered',
        constrained: kind === 'constrained',
      }),
    ),
});

const createLifecycle = (phone: Phone): Lifecycle => ({
  isActive: () => phone.get('inFront'),
  subscribe(listener) {
    const stops = [
      phone.onChange('inFront', listener),
      // On a real phone, changing a permission means leaving the app and coming back.
      phone.onChange('locationPermission', () => {
        listener(false);
        listener(phone.get('inFront'));
      }),
    ];
    return () => stops.forEach(stop => stop());
  },
});

const createReadiness = (phone: Phone): Readiness => ({
  report: async () => phone.get('readiness'),
  fix: async check =>
    phone.set('readiness', { ...phone.get('readiness'), [check]: 'ready' }),
  onChange: listener => phone.onChange('readiness', listener),
});

const observed = (alarm: Alarm, phone: Phone): Alarm => ({
  start() {
    alarm.start();
    phone.set('sounding', true);
  },
  stop() {
    alarm.stop();
    phone.set('sounding', false);
  },
});

/** The browser's real storage, files and socket, with stand-ins for what only a phone has. */
export async function createPhoneDevice(phone: Phone): Promise<Device> {
  // The page before this one was unloaded with no chance to say so.
  phone.set('sounding', false);
  phone.set('locating', false);
  // The site forgets which links are cut when it restarts.
  await phone.setNetwork(phone.get('network'));

  const browser = createBrowserDevice(phone.serverUrl, phone.name);
  return {
    ...browser,
    name: phone.name,
    network: createNetwork(phone),
    lifecycle: createLifecycle(phone),
    location: createLocator(phone),
    push: createPush(phone),
    tray: createTray(phone),
    alarm: observed(browser.alarm, phone),
    readiness: createReadiness(phone),
    background: createBackground(phone),
  };
}
