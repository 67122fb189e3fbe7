import { FixReport, toFixReport, type Fix } from '@turnout/contract';
import { noop } from 'es-toolkit';
import { localError } from '../../api/errors';
import type { LocationPermission } from '../../device/location';
import type { Unsubscribe } from '../../device/unsubscribe';
import { canLocate } from '../../stores/locationStore';
import type { Context, Runner } from '../context';
import { Timer } from '../timer';

const freshForMs = 15_000;
const waitForFixMs = 20_000;
const recheckMs = 5000;

/** The permission, and the one watch on the device's position that tracking and pins share. */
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
      recheckMs,
    );
    return [
      connection.subscribe(
        (now, before) => now.active && !before.active && this.recheck(),
      ),
      () => clearInterval(interval),
    ];
  }

  /** Prompts if the system still allows that. */
  async requestPermission() {
    return this.keep(await this.context.device.location.requestPermission());
  }

  async recheck() {
    await this.context.device.location
      .permission()
      .then(permission => this.keep(permission), noop);
  }

  /** The receiver runs only while someone listens. */
  subscribe(listener: (fix: Fix) => void): Unsubscribe {
    this.listeners.add(listener);
    this.stopWatch ??= this.context.device.location.watch(
      fix => this.receive(fix),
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

  /** Where the device is now, for the user's own use. It asks for the permission, and sends nothing. */
  async current(): Promise<Fix> {
    const { stores, clock } = this.context;
    const isFresh = (fix: Fix) => clock.now() - fix.at <= freshForMs;
    const { permission, fix: held } = stores.location.getState();
    if (!canLocate(permission) && !canLocate(await this.requestPermission())) {
      throw localError('location_off');
    }
    if (held && isFresh(held)) {
      return held;
    }
    const timeout = new Timer();
    let stop: Unsubscribe = noop;
    return new Promise<Fix>((resolve, reject) => {
      timeout.set(waitForFixMs, () => reject(localError('no_fix')));
      stop = this.subscribe(fix => isFresh(fix) && resolve(fix));
    }).finally(() => {
      timeout.clear();
      stop();
    });
  }

  private keep(permission: LocationPermission) {
    this.context.stores.location.setState(state =>
      state.permission === permission ? state : { permission },
    );
    return permission;
  }

  private receive(reading: Fix) {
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
