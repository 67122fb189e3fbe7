import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { limits, type Fix } from '@turnout/contract';
import { Linking, Platform } from 'react-native';
import type { Locator } from '../device/location';
import {
  getLocationPermission,
  requestLocationPermission,
} from './locationPermission';
import Turnout from './specs/NativeTurnout';

const intervalMs = 3000;
const minIntervalMs = 2000;

/** iOS reports an unknown accuracy, speed or heading as a negative number. */
const toValidMeasurement = (value: number | null, max = Infinity) =>
  value !== null && value >= 0 && value <= max ? value : null;

function toFix({ coords, timestamp }: GeolocationResponse): Fix | null {
  const accuracyM = toValidMeasurement(coords.accuracy);
  if (accuracyM === null) {
    return null;
  }
  const speedMps = toValidMeasurement(coords.speed, limits.speedMps);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.min(accuracyM, limits.accuracyM),
    // Android reports heading 0 for a stationary phone.
    headingDeg: speedMps ? toValidMeasurement(coords.heading, 360) : null,
    speedMps,
    at: Math.round(timestamp),
  };
}

export const locator: Locator = {
  permission: getLocationPermission,
  requestPermission: requestLocationPermission,

  watch(onFix, onError) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: true,
      // Without Play services the library falls back to Android's LocationManager.
      locationProvider: 'playServices',
    });
    let lastFixAt = -Infinity;
    const watchId = Geolocation.watchPosition(
      position => {
        const fix = toFix(position);
        // Only Play services honors `interval`; the other providers report every second.
        if (fix && Math.abs(fix.at - lastFixAt) >= minIntervalMs) {
          lastFixAt = fix.at;
          onFix(fix);
        }
      },
      () => onError(),
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: intervalMs,
        fastestInterval: minIntervalMs,
        maximumAge: intervalMs,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },

  async openSettings() {
    if (Platform.OS === 'android' && !(await Turnout.isLocationEnabled())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
};
