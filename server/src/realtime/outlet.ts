import type { Packet } from './packet';

/** Where a session's frames go: a socket, or the reply to a long poll. */
export interface Outlet {
  /** Sends at once. What can wait asks for room first. */
  send(packet: Packet): void;
  /** How many bytes it would take now. One record goes even if it is larger, unless this is 0. */
  room(): number;
  /** The same, for a live event. */
  roomForEvents(): number;
  /** The session cannot go on. */
  fail(error: unknown): void;
}
