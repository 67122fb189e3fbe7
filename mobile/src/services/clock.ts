import type { TimeSource } from '../device/time';

const jumpThresholdMs = 2000;

export interface SavedClock {
  /** Server time minus device wall time. */
  offsetMs: number;
  lastKnown: number;
}

/** Estimates server time from the last measurement and the device's monotonic clock. */
export class Clock {
  private anchor: { server: number; wall: number; monotonic: number };
  /** Called when the device slept or its date was changed, which requires a new measurement. */
  onJump?: () => void;

  constructor(private readonly time: TimeSource) {
    this.anchor = this.createAnchor(time.wall());
  }

  now(): number {
    const elapsed = this.time.monotonic() - this.anchor.monotonic;
    const jump = this.time.wall() - this.anchor.wall - elapsed;
    if (Math.abs(jump) < jumpThresholdMs) {
      return Math.round(this.anchor.server + elapsed);
    }
    // A forward jump is treated as sleep until the next measurement, because overestimating a fix's
    // age is safer than underestimating it.
    this.anchor = this.createAnchor(
      this.anchor.server + elapsed + Math.max(jump, 0),
    );
    this.onJump?.();
    return Math.round(this.anchor.server);
  }

  /**
   * `serverNow` comes from a response that took `roundTripMs`, which bounds the true time.
   * An estimate within the bounds is kept, so a delayed response cannot move the clock
   * back and backdate queued messages.
   */
  measure(serverNow: number, roundTripMs: number) {
    const estimate = this.now();
    const isWithinBounds =
      estimate > serverNow && estimate <= serverNow + roundTripMs;
    this.anchor = this.createAnchor(isWithinBounds ? estimate : serverNow);
  }

  /** Converts a device wall-clock timestamp. A future one is clamped to the present. */
  toServerTime(wallTime: number): number {
    return this.now() - Math.max(0, Math.round(this.time.wall() - wallTime));
  }

  save(): SavedClock {
    const lastKnown = this.now();
    return { offsetMs: lastKnown - this.time.wall(), lastKnown };
  }

  restore({ offsetMs, lastKnown }: SavedClock) {
    this.anchor = this.createAnchor(
      Math.max(this.time.wall() + offsetMs, lastKnown),
    );
  }

  private createAnchor(server: number) {
    return { server, wall: this.time.wall(), monotonic: this.time.monotonic() };
  }
}
