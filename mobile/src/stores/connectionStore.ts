import { createStore } from 'zustand/vanilla';
import type { NetworkState } from '../device/network';

export interface ConnectionState {
  network: NetworkState;
  /** `offline` has no network; `unreachable` has one, and the last try at the server failed. */
  phase: 'offline' | 'connecting' | 'unreachable' | 'syncing' | 'live';
  transport: 'socket' | 'poll' | null;
  /** Measured as slow as a satellite link, whatever the system calls it. */
  slow: boolean;
  /** Whether the app is in front of its user. */
  active: boolean;
}

export const createConnectionStore = () =>
  createStore<ConnectionState>(() => ({
    network: { connected: true, metered: false, constrained: false },
    phase: 'connecting',
    transport: null,
    slow: false,
    active: true,
  }));

export const isLinked = (state: ConnectionState) => state.transport !== null;
