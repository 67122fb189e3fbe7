import { clamp } from 'es-toolkit';

/** How much of the link's time the unconfirmed bytes may take. An alert waits no longer. */
const targetMs = 750;
/** Added to each measured time, so that jitter cannot make a link seem fast. */
const jitterMs = 150;
const initialBytes = 200;
const minBytes = 100;
const maxBytes = 256 * 1024;
/** What WebSocket and TLS add to a frame. */
const framingBytes = 26;
/** A fast link that keeps carrying data is checked this often, in case it has turned slow. */
const check = { intervalMs: 3000, afterBytes: 1000 };
/** A link whose round trip is this long may be slow, and is worth measuring well. */
const highLatencyMs = 200;
const probesPerLink = 3;

interface ConfirmationRequest {
  sentAt: number;
  /** All bytes sent, up to and including the frame that asked. */
  upTo: number;
  /** How many of them the link had to carry back to back. */
  burst: number;
}

/**
 * Decides how much may be on its way to one client. The kernel takes minutes of
 * a slow link's data without complaint, so only the client's confirmations can
 * tell: the time that one takes beyond the least round trip is the time that
 * the link spent carrying those bytes. Times are in milliseconds.
 */
export class SendWindow {
  private size = initialBytes;
  private readonly requests: ConfirmationRequest[] = [];
  private sent = 0;
  private confirmed = 0;
  private asked = { upTo: 0, at: -Infinity };
  private eventsUpTo = 0;
  private burst = { bytes: 0, at: 0 };
  private minRoundTripMs = Infinity;
  private minBurstBytes = Infinity;
  private probes = 0;

  get unconfirmed(): number {
    return this.sent - this.confirmed;
  }

  /** The bytes that the next frame may hold, or 0 to wait for a confirmation. */
  room(now: number): number {
    const free = this.size - this.unconfirmed - framingBytes;
    if (this.requests.length === 0) {
      return Math.max(free, 1);
    }
    return free < initialBytes || this.isOverdue(now) ? 0 : free;
  }

  /** One live event need not wait a round trip for positions or pages to be confirmed. */
  roomForEvents(now: number): number {
    return this.eventsUpTo <= this.confirmed ? this.size : this.room(now);
  }

  /** Whether a tiny frame should go first, to time the link while it is empty. */
  takeProbe(): boolean {
    const hasHighLatency =
      this.minRoundTripMs > highLatencyMs && this.minRoundTripMs < Infinity;
    return (
      hasHighLatency &&
      this.requests.length === 0 &&
      ++this.probes <= probesPerLink
    );
  }

  /** Counts a frame as sent, and returns whether it must ask for a confirmation. */
  onSend(bytes: number, kind: 'probe' | 'events' | 'other', now: number) {
    const drained = ((now - this.burst.at) * this.size) / targetMs;
    const size = bytes + framingBytes;
    this.burst.bytes = Math.max(0, this.burst.bytes - drained) + size;
    this.burst.at = now;
    this.sent += size;
    if (kind === 'events') {
      this.eventsUpTo = this.sent;
    }

    const unasked = this.sent - this.asked.upTo;
    const asks =
      kind === 'probe' ||
      this.asked.upTo === 0 ||
      unasked >= this.size / 2 ||
      this.unconfirmed >= this.size * 0.75 ||
      (unasked >= check.afterBytes && now - this.asked.at >= check.intervalMs);
    if (asks) {
      const { sent: upTo, burst } = this;
      this.requests.push({ sentAt: now, upTo, burst: burst.bytes });
      this.asked = { upTo, at: now };
    }
    return asks;
  }

  /** False if nothing was waiting to be confirmed. */
  onConfirm(now: number): boolean {
    const request = this.requests.shift();
    if (!request) {
      return false;
    }
    this.confirmed = request.upTo;
    this.resize(request.burst, Math.max(now - request.sentAt, 1));
    return true;
  }

  private resize(burst: number, delay: number) {
    this.minRoundTripMs = Math.min(this.minRoundTripMs, delay);
    this.minBurstBytes = Math.min(this.minBurstBytes, burst);
    const transferMs = delay - Math.max(0, this.minRoundTripMs - jitterMs);
    const measured = ((burst - this.minBurstBytes) * targetMs) / transferMs;
    // A burst that got through in time says nothing against a larger window.
    const choose = transferMs > targetMs ? Math.min : Math.max;
    const size = Math.round(choose(this.size, measured));
    this.size = clamp(size, minBytes, maxBytes);
  }

  private isOverdue(now: number) {
    const sentAt = this.requests[0]?.sentAt ?? now;
    return now - sentAt > this.minRoundTripMs + 1.5 * targetMs;
  }
}
