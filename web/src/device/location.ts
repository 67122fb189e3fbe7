import type { Fix } from '@turnout/contract';
import type {
  LocationPermission,
  Locator,
} from '@turnout/mobile/src/device/location';
import { delay } from 'es-toolkit';
import { listen } from './listen';

const askEveryMs = 5000;
const accurate = {
  enableHighAccuracy: true,
  maximumAge: askEveryMs / 2,
  timeout: 30_000,
};

const finite = (value: number | null) =>
  Number.isFinite(value) ? value : null;

const fixOf = ({ coords, timestamp }: GeolocationPosition): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  headingDeg: finite(coords.heading),
  speedMps: finite(coords.speed),
  at: timestamp,
});

const permissionStatus = () =>
  navigator.permissions.query({ name: 'geolocation' });

export function createLocator(): Locator {
  // An answer given for this visit alone can leave the browser's state at "prompt".
  let answer: LocationPermission = 'unasked';

  const locate = () =>
    new Promise<Fix | null>(resolve =>
      navigator.geolocation.getCurrentPosition(
        position => {
          answer = 'precise';
          resolve(fixOf(position));
        },
        error => {
          answer =
            error.code === error.PERMISSION_DENIED ? 'denied' : 'precise';
          resolve(null);
        },
        accurate,
      ),
    );

  async function permission(): Promise<LocationPermission> {
    const { state } = await permissionStatus();
    return ({ granted: 'precise', denied: 'denied', prompt: answer } as const)[
      state
    ];
  }

  return {
    permission,
    requestPermission: () => locate().then(permission),
    // `watchPosition` is silent while the device stands still, so the unit would turn stale.
    watch: (onFix, onError) =>
      listen(async options => {
        const status = await permissionStatus();
        status.addEventListener('change', onError, options);
        while (!options.signal.aborted) {
          const fix = await locate();
          if (options.signal.aborted) {
            return;
          }
          if (fix) {
            onFix(fix);
          } else {
            onError();
          }
          await delay(askEveryMs);
        }
      }),
    openSettings: null,
  };
}
