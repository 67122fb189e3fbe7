import { capitalize } from 'es-toolkit';
import { Platform } from 'react-native';
import { createSocketRealtime } from '../api/socket';
import type { Device, ScreenDevice } from '../device';
import { systemTime } from '../utils/systemTime';
import { files } from './files';
import {
  createForegroundService,
  type ForegroundService,
} from './foregroundService';
import { keystore } from './keystore';
import { lifecycle } from './lifecycle';
import { locator } from './location';
import { GoogleMap } from './map/GoogleMap';
import { createNetwork } from './network';
import { registerTapHandlers } from './notifications/taps';
import { createTray } from './notifications/tray';
import { pickers } from './pickers';
import { readiness } from './readiness';
import { Scanner } from './scanner/Scanner';
import { textSharing } from './sharing';
import Turnout from './specs/NativeTurnout';
import { storage } from './storage';

export type PhoneDevice = Device & Pick<ForegroundService, 'headlessTasks'>;

function getDeviceName() {
  if (Platform.OS === 'android') {
    const { Manufacturer, Model } = Platform.constants;
    return `${capitalize(Manufacturer)} ${Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createPhoneDevice(serverUrl: string): PhoneDevice {
  const { background, register, onMessage, headlessTasks } =
    createForegroundService();
  const { showLocal, ...tray } = createTray();
  return {
    serverUrl,
    name: getDeviceName(),
    realtime: createSocketRealtime(serverUrl, WebSocket),
    keystore,
    storage,
    files,
    network: createNetwork(serverUrl),
    lifecycle,
    time: systemTime,
    location: locator,
    push: { register, onMessage, onOpen: registerTapHandlers(), showLocal },
    tray,
    alarm: {
      start: () => Turnout.startAlarm(),
      stop: () => Turnout.stopAlarm(),
    },
    readiness,
    background,
    headlessTasks,
  };
}

export const createPhoneScreen = (): ScreenDevice => ({
  // The Google Maps SDK crashes the process when it has no API key.
  MapView: Turnout.getBuildSettings().hasMapsKey ? GoogleMap : null,
  Scanner,
  pickers,
  text: textSharing,
});
