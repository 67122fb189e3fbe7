import type { ServerFrame } from '@turnout/contract';
import type { Outlet } from './outlet';
import { Packet } from './packet';

/** Every reply has a `welcome` and most a `synced`: alone, they are no reason to answer. */
function isNewData(frame: ServerFrame): boolean {
  switch (frame.t) {
    case 'welcome':
      return frame.closedAlertIds.length > 0;
    case 'synced':
      return false;
    default:
      return true;
  }
}

/** Gathers the frames of one long poll. */
export class PollReply implements Outlet {
  /** While set, pages and events are left for later. */
  paused = false;
  private readonly packets: Packet[] = [];
  private failure: { error: unknown } | null = null;
  private wake: (() => void) | null = null;

  constructor(public budget: number) {}

  get hasNewData(): boolean {
    return this.has(isNewData);
  }

  has(matches: (frame: ServerFrame) => boolean): boolean {
    return this.packets.some(({ frame }) => matches(frame));
  }

  send(packet: Packet): void {
    const { t } = packet.frame;
    if (t !== 'typing' && t !== 'receipt') {
      this.packets.push(packet);
      if (t !== 'alert' && t !== 'welcome') {
        this.budget = Math.max(0, this.budget - packet.bytes.length);
      }
      this.wake?.();
    }
  }

  room(): number {
    return this.paused ? 0 : this.budget;
  }

  roomForEvents(): number {
    return this.room();
  }

  fail(error: unknown): void {
    this.failure = { error };
    this.wake?.();
  }

  /** Waits until the condition holds, the time is up or the signal is given. Throws if the session failed. */
  async waitUntil(holds: () => boolean, ms: number, signal: AbortSignal) {
    let late = false;
    const wake = () => this.wake?.();
    const timer = setTimeout(() => {
      late = true;
      wake();
    }, ms);
    signal.addEventListener('abort', wake);
    while (!this.failure && !late && !signal.aborted && !holds()) {
      await new Promise<void>(resolve => (this.wake = resolve));
    }
    clearTimeout(timer);
    signal.removeEventListener('abort', wake);
    if (this.failure) {
      throw this.failure.error;
    }
  }

  /** In base64. The `welcome` tells the time of the reply, not of the request. */
  frames(): string[] {
    return this.packets.map(packet => {
      const { frame } = packet;
      const { bytes } =
        frame.t === 'welcome'
          ? new Packet({ ...frame, now: Date.now() })
          : packet;
      return bytes.toString('base64');
    });
  }
}
