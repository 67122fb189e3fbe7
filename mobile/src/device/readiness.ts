import type { Unsubscribe } from './unsubscribe';

/**
 * `criticalSound` bypasses Do Not Disturb and the mute switch. `sound` is a browser's
 * autoplay permission.
 */
export type ReadinessCheck =
  'notifications' | 'criticalSound' | 'fullScreen' | 'battery' | 'sound';

/** A check that a platform does not have is left out. */
export type ReadinessReport = Partial<
  Record<ReadinessCheck, 'ready' | 'unasked' | 'blocked'>
>;

/** The system settings that decide whether an alert gets through. */
export interface Readiness {
  /** Never prompts. */
  report(): Promise<ReadinessReport>;
  /** Prompts, or opens the system setting. */
  fix(check: ReadinessCheck): Promise<void>;
  /** Reports changes that occur while the app is in the foreground. */
  onChange?(listener: () => void): Unsubscribe;
}
