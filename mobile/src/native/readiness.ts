import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  canUseFullScreenIntent,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Readiness,
  ReadinessCheck,
  ReadinessReport,
} from '../device/readiness';
import {
  clearBlockedMark,
  isMarkedBlocked,
  markBlocked,
} from './blockedPermissions';
import { getNotificationSettings } from './notifications/settings';
import NativeForegroundService from './specs/NativeForegroundServiceAndroid';
import Turnout from './specs/NativeTurnout';

function toState(isReady: boolean, { canRequest = false } = {}) {
  if (isReady) {
    return 'ready';
  }
  return canRequest ? 'unasked' : 'blocked';
}

async function getIosReport(): Promise<ReadinessReport> {
  const { isAllowed, canRequest, canBypassDnd } =
    await getNotificationSettings();
  return {
    notifications: toState(isAllowed, { canRequest }),
    // Without the entitlement, iOS has no critical alerts setting for this app.
    ...(Turnout.getBuildSettings().hasCriticalAlerts && {
      criticalSound: toState(canBypassDnd, { canRequest }),
    }),
  };
}

async function getAndroidReport(): Promise<ReadinessReport> {
  const { isAllowed, canRequest, canBypassDnd } =
    await getNotificationSettings();
  if (isAllowed) {
    await clearBlockedMark('notifications');
  }
  const isBlocked = await isMarkedBlocked('notifications');
  const isBatteryOptimized = await notifee.isBatteryOptimizationEnabled();
  return {
    notifications: toState(isAllowed, { canRequest: canRequest && !isBlocked }),
    criticalSound: toState(canBypassDnd),
    fullScreen: toState(await canUseFullScreenIntent()),
    battery: toState(!isBatteryOptimized, { canRequest: true }),
  };
}

async function fixIosCheck(check: ReadinessCheck) {
  const before = await getIosReport();
  // Prompts only for options never requested, such as an entitlement added by an update.
  await notifee.requestPermission({
    criticalAlert: Turnout.getBuildSettings().hasCriticalAlerts,
  });
  const after = await getIosReport();
  if (before[check] === 'blocked' && after[check] === 'blocked') {
    await openSettings('notifications');
  }
}

async function fixAndroidNotifications() {
  if ((await getAndroidReport()).notifications !== 'unasked') {
    await openSettings('notifications');
  } else if ((await requestNotifications()).status === 'blocked') {
    await markBlocked('notifications');
  }
}

async function fixAndroidCheck(check: ReadinessCheck) {
  switch (check) {
    case 'notifications':
      return fixAndroidNotifications();
    case 'criticalSound':
      return notifee.openNotificationSettings('critical');
    case 'fullScreen':
      return openSettings('fullscreen');
    case 'battery':
      return NativeForegroundService?.requestBatteryExemption();
  }
}

export const readiness: Readiness =
  Platform.OS === 'ios'
    ? { report: getIosReport, fix: fixIosCheck }
    : { report: getAndroidReport, fix: fixAndroidCheck };
