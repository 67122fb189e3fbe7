import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationPermission } from '../device/location';
import {
  clearBlockedMark,
  isMarkedBlocked,
  markBlocked,
} from './blockedPermissions';
import Turnout from './specs/NativeTurnout';

// Sharing always starts in the foreground, so neither platform's "always" permission is needed.
const whenInUse = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
const fine = PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION;
const coarse = PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

async function getIosPermission(): Promise<LocationPermission> {
  const status = await check(whenInUse);
  if (status !== 'granted') {
    // In this library "denied" means that the permission can still be requested.
    return status === 'denied' ? 'unasked' : 'denied';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
}

async function getAndroidPermission(): Promise<LocationPermission> {
  const statuses = await checkMultiple([fine, coarse]);
  const isPrecise = statuses[fine] === 'granted';
  if (!isPrecise && statuses[coarse] !== 'granted') {
    return (await isMarkedBlocked('location')) ? 'denied' : 'unasked';
  }
  await clearBlockedMark('location');
  return isPrecise ? 'precise' : 'approximate';
}

export async function getLocationPermission(): Promise<LocationPermission> {
  if (!(await Turnout.isLocationEnabled())) {
    return 'off';
  }
  return Platform.OS === 'ios' ? getIosPermission() : getAndroidPermission();
}

export async function requestLocationPermission() {
  if (Platform.OS === 'android') {
    const statuses = await requestMultiple([fine, coarse]);
    if (statuses[coarse] === 'blocked') {
      await markBlocked('location');
    }
  } else if (await Turnout.isLocationEnabled()) {
    // On iOS the request never settles while Location Services are off.
    await request(whenInUse);
  }
  return getLocationPermission();
}
