import type { Locator } from '@turnout/mobile/src/device/location';
import type { Phone } from './phone';

const fixEveryMs = 2000;

export const createLocator = (phone: Phone): Locator => ({
  permission: async () => phone.get('locationPermission'),
  async requestPermission() {
    if (phone.get('locationPermission') === 'unasked') {
      phone.set('locationPermission', 'precise');
    }
    return phone.get('locationPermission');
  },
  watch(onFix, onError) {
    function report() {
      const permission = phone.get('locationPermission');
      const position = phone.get('position');
      if (permission !== 'precise' && permission !== 'approximate') {
        onError();
      } else if (position) {
        const { ageMs = 0, ...reading } = position;
        onFix({
          accuracyM: permission === 'precise' ? 8 : 2000,
          headingDeg: null,
          speedMps: null,
          ...reading,
          at: Date.now() - ageMs,
        });
      }
    }
    const first = setTimeout(report);
    const later = setInterval(report, fixEveryMs);
    const stopFollowing = phone.onChange('position', report);
    phone.set('locating', true);
    return () => {
      clearTimeout(first);
      clearInterval(later);
      stopFollowing();
      phone.set('locating', false);
    };
  },
  // As if the user allowed it there.
  openSettings: async () => phone.set('locationPermission', 'precise'),
});
