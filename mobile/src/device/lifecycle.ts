import type { Unsubscribe } from './unsubscribe';

/** Whether the app is in front of its user. */
export interface Lifecycle {
  isActive(): boolean;
  subscribe(listener: (active: boolean) => void): Unsubscribe;
}
