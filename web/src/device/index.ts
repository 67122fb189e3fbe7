import { createSocketRealtime } from '@turnout/mobile/src/api/socket';
import type { Device } from '@turnout/mobile/src/device';
import { systemTime } from '@turnout/mobile/src/utils/systemTime';
import { createAlarm } from './alarm';
import { createAudio } from './audio';
import { deviceName } from './deviceName';
import { createFileStore } from './files';
import { lifecycle } from './lifecycle';
import { createLocator } from './location';
import { network } from './network';
import { createReadiness } from './readiness';
import { createKeystore, createStorage } from './storage';

/** Tabs that give the same `storeName` share one sign-in, outbox and cache. */
export function createBrowserDevice(
  serverUrl: string,
  storeName: string,
): Omit<Device, 'push' | 'tray'> {
  const audio = createAudio();
  return {
    serverUrl,
    name: deviceName(navigator.userAgent),
    realtime: createSocketRealtime(serverUrl, WebSocket),
    keystore: createKeystore(`${storeName}-keystore`),
    storage: createStorage(`${storeName}-storage`),
    files: createFileStore(`${storeName}-files`),
    network,
    lifecycle,
    time: systemTime,
    location: createLocator(),
    alarm: createAlarm(audio),
    readiness: createReadiness(audio),
    background: null,
  };
}
