import {
  decodeServerFrame,
  heartbeat,
  type Resume,
  type ServerFrame,
  type Watch,
} from '@turnout/contract';
import { toByteArray } from 'base64-js';
import {
  isLowBandwidthMode,
  isBandwidthLimited,
  type Context,
} from '../context';

interface Listener {
  resume(): Resume;
  watch(): Watch | null;
  onFrame(frame: ServerFrame): void;
  onLost(): void;
}

const budgetBytes = { narrow: 600, wide: 32_000 };

/** Fetches the socket's frames over HTTPS, one held request after another. */
export class Poller {
  private request = new AbortController();
  private closed = false;
  private answered = false;
  private positions = { watchId: -1, upTo: 0 };

  constructor(
    private readonly context: Context,
    private readonly listener: Listener,
  ) {
    this.loop();
  }

  /** Asks again now, because what is wanted has changed. */
  restart() {
    this.request.abort();
  }

  close() {
    this.closed = true;
    this.request.abort();
  }

  private async loop() {
    while (!this.closed) {
      this.request = new AbortController();
      const { signal } = this.request;
      try {
        await this.poll(signal);
      } catch {
        if (!signal.aborted) {
          this.close();
          this.listener.onLost();
        }
      }
    }
  }

  private async poll(signal: AbortSignal) {
    const { api, clock, device } = this.context;
    const { pingMs, deadMs } = heartbeat(isLowBandwidthMode(this.context));
    const watch = this.listener.watch();
    const since =
      watch?.watchId === this.positions.watchId ? this.positions.upTo : 0;
    const startedAt = device.time.monotonic();
    const reply = await api.poll({
      body: {
        ...this.listener.resume(),
        waitMs: this.answered ? pingMs : 0,
        budgetBytes:
          budgetBytes[isBandwidthLimited(this.context) ? 'narrow' : 'wide'],
        watch: watch && { ...watch, since },
      },
      timeout: deadMs,
      signal,
    });
    for (const encoded of reply.frames) {
      if (this.closed) {
        return;
      }
      const { frame } = decodeServerFrame(toByteArray(encoded));
      if (frame.t === 'welcome') {
        const roundTrip = device.time.monotonic() - startedAt;
        clock.measure(frame.now, roundTrip);
      }
      this.listener.onFrame(frame);
    }
    this.answered = true;
    this.positions = {
      watchId: watch?.watchId ?? -1,
      upTo: reply.positionsUpTo,
    };
  }
}
