/** The sound and vibration of an alert, which repeat until stopped. Both calls are safe to repeat. */
export interface Alarm {
  start(): void;
  stop(): void;
}
