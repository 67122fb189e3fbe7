import { createSocketRealtime } from '@turnout/mobile/src/api/socket';
import { createClient } from '@turnout/mobile/src/client';
import type { Device } from '@turnout/mobile/src/device';
import type { NetworkState } from '@turnout/mobile/src/device/network';
import { systemTime } from '@turnout/mobile/src/utils/systemTime';
import { WebSocket } from 'ws';
import { createLocalPush } from './localPush';
import { createMemoryDisk, type MemoryDisk } from './memoryDisk';
import { createMemoryLocator } from './memoryLocator';
import { createSignal } from './signal';

const goodNetwork = { connected: true, metered: false, constrained: false };

/**
 * The app's real services in Node, with controls in place of a phone's hardware.
 * Another one on the same `disk` is that phone after a restart.
 */
export function createHeadlessPhone(
  serverUrl: string,
  options: Partial<Device> & { disk?: MemoryDisk } = {},
) {
  const { disk = createMemoryDisk(), time = systemTime, ...adapters } = options;
  const { locator, ...receiver } = createMemoryLocator(time);
  const { push, tray, ...notifications } = createLocalPush();
  const network = createSignal<NetworkState>(goodNetwork);
  const active = createSignal(true);
  const ringing = createSignal(false);

  const client = createClient({
    serverUrl,
    name: 'Simulated phone',
    realtime: createSocketRealtime(serverUrl, WebSocket),
    keystore: disk.keystore,
    storage: disk.storage,
    files: disk.files,
    network: {
      subscribe(listener) {
        listener(network.get());
        return network.subscribe(listener);
      },
    },
    lifecycle: { isActive: active.get, subscribe: active.subscribe },
    time,
    location: locator,
    push,
    tray,
    alarm: { start: () => ringing.set(true), stop: () => ringing.set(false) },
    readiness: { report: async () => ({}), fix: async () => {} },
    background: null,
    ...adapters,
  });

  return {
    client,
    disk,
    ...receiver,
    ...notifications,
    isRinging: ringing.get,
    setActive: active.set,
    setNetwork: (state: Partial<NetworkState> = {}) =>
      network.set({ ...goodNetwork, ...state }),
  };
}

export type HeadlessPhone = ReturnType<typeof createHeadlessPhone>;
