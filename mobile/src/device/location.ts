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
   * Reports a fix every few seconds, moving or not, dated by the device's wall clock.
   * The app holds at most one watch. After `onTrouble` it reads the permission again.
   */
  watch(onFix: (fix: Fix) => void, onTrouble: () => void): Unsubscribe;
  /** Null where an app cannot open them, as in a browser. */
  openSettings: (() => Promise<void>) | null;
}
