import type { Fix } from '@turnout/contract';
import type { Unsubscribe } from './unsubscribe';

/** `off` is the system's location switch; `denied` can only be changed in system settings. */
export type LocationPermission =
  'unasked' | 'precise' | 'approximate' | 'denied' | 'off';

export interface Locator {
  /** Never prompts. */
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /**
   * Reports a fix every few seconds, even when stationary, timestamped by the device's wall
   * clock. The app has at most one watch, and checks the permission again after `onError`.
   */
  watch(onFix: (fix: Fix) => void, onError: () => void): Unsubscribe;
  /** Null where an app cannot open them, as in a browser. */
  openSettings: (() => Promise<void>) | null;
}
