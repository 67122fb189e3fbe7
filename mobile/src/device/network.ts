import type { Unsubscribe } from './unsubscribe';

export interface NetworkState {
  connected: boolean;
  metered: boolean;
  /** A satellite link, or the system's low-data mode. */
  constrained: boolean;
}

export interface Network {
  /** Reports the present state soon after subscribing, then each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
