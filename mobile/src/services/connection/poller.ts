import {
  decodeServerFrame,
  heartbeat,
  type Resume,
  type ServerFrame,
  type Watch,
} from '@turnout/contract';
import { toByteArray } from 'base64-js';
import { clamp, sumBy } from 'es-toolkit';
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

const minBudgetBytes = 600;
const maxBudgetBytes = 32_000;
const targetPollMs = 3000;

/** Sizes the next reply by the last one's speed, because an alert waits for the reply that is under way. */
export const getNextBudgetBytes = (replyBytes: number, durationMs: number) =>
  clamp(
    Math.round((replyBytes * targetPollMs) / Math.max(durationMs, 1)),
    minBudgetBytes,
    maxBudgetBytes,
  );

/** Fetches the socket's frames over HTTPS, one held request after another. */
export class Poller {
  private request = new AbortController();
  private closed = false;
  private answered = false;
  private budgetBytes = minBudgetBytes;
  private positions = { watchId: -1, upTo: 0 };

  constructor(
    private readonly context: Context,
    private readonly listener: Listener,
  ) {
    this.loop();
  }

  /** Asks again now, because the watch has changed. */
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
        budgetBytes: isBandwidthLimited(this.context)
          ? minBudgetBytes
          : this.budgetBytes,
        watch: watch && { ...watch, since },
      },
      timeout: deadMs,
      signal,
    });
    const durationMs = device.time.monotonic() - startedAt;
    const encodedFrames = reply.frames.map(toByteArray);
    this.budgetBytes = getNextBudgetBytes(
      sumBy(encodedFrames, bytes => bytes.length),
      durationMs,
    );
    for (const encoded of encodedFrames) {
      if (this.closed) {
        return;
      }
      const { frame } = decodeServerFrame(encoded);
      if (frame.t === 'welcome') {
        clock.measure(frame.now, durationMs);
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
