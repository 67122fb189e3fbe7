import type { Unsubscribe } from './unsubscribe';

/** Reports whether the app is in the foreground. */
export interface Lifecycle {
  isActive(): boolean;
  subscribe(listener: (active: boolean) => void): Unsubscribe;
}
