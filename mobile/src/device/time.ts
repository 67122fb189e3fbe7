export interface TimeSource {
  /** The device's wall clock, in epoch milliseconds. It may be wrong, and may jump. */
  wall(): number;
  /** Never jumps, but may stand still while the device sleeps. */
  monotonic(): number;
}
