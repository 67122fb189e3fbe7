import {
  closeCodes,
  heartbeat,
  type ClientFrame,
  type ServerFrame,
  type SocketRouteName,
} from '@turnout/contract';
import { localError, replyError } from '../../api/errors';
import type { RealtimeLink } from '../../device/realtime';
import { isLowBandwidthMode, type Context } from '../context';
import { Timer } from '../timer';

interface Listener {
  hello(): ClientFrame;
  onFrame(frame: ServerFrame): void;
  onLost(code: number): void;
}

const callTimeoutMs = 20_000;
// What a character takes, there and back, on the slowest link.
const callMsPerChar = 15;
const slowRoundTripMs = 1000;

/** One socket from opening to closing: its heartbeat, its measure of the link, and its calls. */
export class SocketLink {
  welcomed = false;
  private readonly link: RealtimeLink;
  private readonly heartbeatTimer = new Timer();
  private readonly calls = new Map<
    number,
    (outcome: ServerFrame | null) => void
  >();
  private nextCallId = 0;
  private receivedAt: number;
  private sentAt: number;
  /** When the unanswered hello or ping left. */
  private askedAt: number | null = null;
  private minRoundTripMs = Infinity;

  constructor(
    private readonly context: Context,
    private readonly listener: Listener,
  ) {
    this.receivedAt = this.sentAt = this.now();
    this.link = context.device.realtime.connect({
      onOpen: () => {
        this.receivedAt = this.askedAt = this.now();
        this.send(listener.hello());
      },
      onFrame: frame => this.receive(frame),
      onClose: code => this.handleLoss(code),
    });
    this.checkHeartbeat();
  }

  send(frame: ClientFrame) {
    this.sentAt = this.now();
    this.link.send(frame);
  }

  ping() {
    if (this.welcomed && this.askedAt === null) {
      this.askedAt = this.now();
      this.send({ t: 'ping' });
    }
  }

  /** Tells the server of a change of mode, which changes both sides' heartbeat. */
  modeChanged() {
    this.send({ t: 'mode', lowBandwidth: isLowBandwidthMode(this.context) });
    this.receivedAt = this.now();
    this.ping();
    this.checkHeartbeat();
  }

  call(route: SocketRouteName, orgId: string, body: unknown): Promise<unknown> {
    const callId = this.nextCallId++;
    const startedAt = this.now();
    const timeout = new Timer();
    return new Promise((resolve, reject) => {
      const settle = (outcome: ServerFrame | null) => {
        timeout.clear();
        this.calls.delete(callId);
        if (outcome?.t !== 'reply') {
          reject(localError('unreachable'));
        } else if (outcome.status >= 300) {
          reject(replyError(outcome.status, outcome.body));
        } else {
          resolve(outcome.body);
        }
      };
      this.calls.set(callId, settle);
      timeout.set(
        callTimeoutMs + JSON.stringify(body).length * callMsPerChar,
        () =>
          this.receivedAt > startedAt
            ? settle(null)
            : this.handleLoss(closeCodes.silent),
      );
      this.send({ t: 'call', callId, route, orgId, body });
    });
  }

  close() {
    this.heartbeatTimer.clear();
    this.link.close();
    this.calls.forEach(settle => settle(null));
  }

  private handleLoss(code: number) {
    this.close();
    this.listener.onLost(code);
  }

  private receive(frame: ServerFrame) {
    this.receivedAt = this.now();
    if (frame.t === 'reply') {
      this.calls.get(frame.callId)?.(frame);
      return;
    }
    if (frame.t === 'pong' || (frame.t === 'welcome' && !this.welcomed)) {
      this.measure(frame.now);
    }
    this.listener.onFrame(frame);
  }

  private measure(serverNow: number) {
    const first = !this.welcomed;
    const roundTrip = this.receivedAt - (this.askedAt ?? -Infinity);
    this.context.clock.measure(serverNow, roundTrip);
    this.welcomed = true;
    this.askedAt = null;
    this.minRoundTripMs = Math.min(this.minRoundTripMs, roundTrip);
    const slow = this.minRoundTripMs > slowRoundTripMs;
    this.context.stores.connection.setState(state =>
      state.slow === slow ? state : { slow },
    );
    if (first && slow) {
      // A busy server also welcomes late. A ping tells that from a slow link.
      this.ping();
    }
    this.checkHeartbeat();
  }

  private checkHeartbeat() {
    const { pingMs, deadMs } = heartbeat(isLowBandwidthMode(this.context));
    const now = this.now();
    const deadAt = this.receivedAt + deadMs;
    const pingAt = Math.min(this.receivedAt, this.sentAt) + pingMs;
    if (now >= deadAt) {
      this.handleLoss(closeCodes.silent);
      return;
    }
    if (now >= pingAt) {
      this.ping();
    }
    this.heartbeatTimer.set((now >= pingAt ? deadAt : pingAt) - now, () =>
      this.checkHeartbeat(),
    );
  }

  private now() {
    return this.context.device.time.monotonic();
  }
}
