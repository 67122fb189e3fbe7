import type { TimeSource } from '../device/time';

const jumpMs = 2000;

export interface SavedClock {
  /** The server's time less the device's. */
  offsetMs: number;
  lastKnown: number;
}

/** The server's time, carried forward on the device's monotonic clock. */
export class Clock {
  private anchor: { server: number; wall: number; monotonic: number };
  /** Called when the device slept or its date was changed, so that a new measure is due. */
  onJump?: () => void;

  constructor(private readonly time: TimeSource) {
    this.anchor = this.anchorAt(time.wall());
  }

  now(): number {
    const elapsed = this.time.monotonic() - this.anchor.monotonic;
    const jump = this.time.wall() - this.anchor.wall - elapsed;
    if (Math.abs(jump) < jumpMs) {
      return Math.round(this.anchor.server + elapsed);
    }
    // A leap forward is taken for sleep until the server says otherwise, since a
    // fix that looks too old is safer than one that looks fresh.
    this.anchor = this.anchorAt(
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
    this.anchor = this.anchorAt(isWithinBounds ? estimate : serverNow);
  }

  /** The server's time for a moment that the device dated. */
  toServerTime(wallTime: number): number {
    return this.now() - Math.max(0, Math.round(this.time.wall() - wallTime));
  }

  save(): SavedClock {
    const lastKnown = this.now();
    return { offsetMs: lastKnown - this.time.wall(), lastKnown };
  }

  restore({ offsetMs, lastKnown }: SavedClock) {
    this.anchor = this.anchorAt(
      Math.max(this.time.wall() + offsetMs, lastKnown),
    );
  }

  private anchorAt(server: number) {
    return { server, wall: this.time.wall(), monotonic: this.time.monotonic() };
  }
}
