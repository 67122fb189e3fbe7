import { FixReport, toFixReport, type Fix } from '@turnout/contract';
import { noop } from 'es-toolkit';
import { localError } from '../../api/errors';
import type { LocationPermission } from '../../device/location';
import type { Unsubscribe } from '../../device/unsubscribe';
import { hasForegrounded } from '../../stores/connectionStore';
import { canLocate } from '../../stores/locationStore';
import type { Context, Runner } from '../context';
import { Timer } from '../timer';

const maxFixAgeMs = 15_000;
const fixTimeoutMs = 20_000;
const permissionCheckIntervalMs = 5000;

/** Owns the location permission, and the single position watch that tracking and pins share. */
export class Location implements Runner {
  private readonly listeners = new Set<(fix: Fix) => void>();
  private stopWatch: Unsubscribe | null = null;

  constructor(private readonly context: Context) {}

  run() {
    const { connection, duty } = this.context.stores;
    this.recheck();
    // No platform reports every change of permission, so it is read again while on duty.
    const interval = setInterval(
      () => duty.getState().shift && this.recheck(),
      permissionCheckIntervalMs,
    );
    return [
      connection.subscribe(
        (current, previous) =>
          hasForegrounded(current, previous) && this.recheck(),
      ),
      () => clearInterval(interval),
    ];
  }

  /** Prompts if the system still allows that. */
  async requestPermission() {
    return this.storePermission(
      await this.context.device.location.requestPermission(),
    );
  }

  async recheck() {
    await this.context.device.location
      .permission()
      .then(permission => this.storePermission(permission), noop);
  }

  /** The position watch runs only while it has a subscriber. */
  subscribe(listener: (fix: Fix) => void): Unsubscribe {
    this.listeners.add(listener);
    this.stopWatch ??= this.context.device.location.watch(
      fix => this.handleFix(fix),
      () => this.recheck(),
    );
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) {
        this.stopWatch?.();
        this.stopWatch = null;
      }
    };
  }

  /** Returns a fresh fix without reporting it. Requests the permission if needed. */
  async current(): Promise<Fix> {
    const { stores, clock } = this.context;
    const isFresh = (fix: Fix) => clock.now() - fix.at <= maxFixAgeMs;
    const { permission, fix: latestFix } = stores.location.getState();
    if (!canLocate(permission) && !canLocate(await this.requestPermission())) {
      throw localError('location_off');
    }
    if (latestFix && isFresh(latestFix)) {
      return latestFix;
    }
    const timeout = new Timer();
    let unsubscribe: Unsubscribe = noop;
    return new Promise<Fix>((resolve, reject) => {
      timeout.set(fixTimeoutMs, () => reject(localError('no_fix')));
      unsubscribe = this.subscribe(fix => isFresh(fix) && resolve(fix));
    }).finally(() => {
      timeout.clear();
      unsubscribe();
    });
  }

  private storePermission(permission: LocationPermission) {
    this.context.stores.location.setState(state =>
      state.permission === permission ? state : { permission },
    );
    return permission;
  }

  private handleFix(reading: Fix) {
    const { stores, clock } = this.context;
    if (this.listeners.size === 0 || !Number.isFinite(reading.at)) {
      return;
    }
    const fix = { ...reading, at: clock.toServerTime(reading.at) };
    if (FixReport.safeParse(toFixReport(fix)).success) {
      stores.location.setState({ fix });
      this.listeners.forEach(listener => listener(fix));
    }
  }
}
