import type { ClientFrame, ServerFrame } from '@turnout/contract';

export interface RealtimeListener {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  /** Also when it never opened, but not after `close()`. */
  onClose(code: number): void;
}

export interface RealtimeLink {
  send(frame: ClientFrame): void;
  close(): void;
}

export interface Realtime {
  /** Calls the listener only after it has returned. */
  connect(listener: RealtimeListener): RealtimeLink;
}
