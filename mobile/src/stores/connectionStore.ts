import { createStore } from 'zustand/vanilla';
import type { NetworkState } from '../device/network';

export interface ConnectionState {
  network: NetworkState;
  /** `offline` has no network. `unreachable` has one, but the last connection attempt failed. */
  phase: 'offline' | 'connecting' | 'unreachable' | 'syncing' | 'live';
  transport: 'socket' | 'poll' | null;
  /** True if the measured round trip is as long as a satellite link's. */
  slow: boolean;
  /** Whether the app is in the foreground. */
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

export const hasForegrounded = (
  current: ConnectionState,
  previous: ConnectionState,
) => current.active && !previous.active;
