import {
  closeCodes,
  decodeClientFrame,
  FixReport,
  heartbeat,
  toFixReport,
  type ClientFrame,
  type Fix,
} from '@turnout/contract';
import { attempt } from 'es-toolkit';
import type { RawData, WebSocket } from 'ws';
import type { Gate } from '../access/gate';
import type { Bus } from '../events/bus';
import type { Log } from '../logging/log';
import type { PositionsService } from '../positions/positions.service';
import type { HandshakeQueue } from './handshake-queue';
import { Link } from './link';
import { Packet } from './packet';
import type { Session } from './session';
import type { Sessions } from './sessions';
import type { SocketCalls } from './socket-calls';

export interface ConnectionServices {
  gate: Gate;
  handshakes: HandshakeQueue;
  sessions: Sessions;
  calls: SocketCalls;
  positions: PositionsService;
  bus: Bus;
  log: Log;
}

type FrameOf<T extends ClientFrame['t']> = Extract<ClientFrame, { t: T }>;

const helloTimeoutMs = 30_000;
const frameRate = { perSecond: 50, burst: 500 };
const typingIntervalMs = 1000;

/** Reads one socket's frames and acts on them. */
export class Connection {
  private readonly link: Link;
  private session: Session | null = null;
  private hasHello = false;
  private closed = false;
  private receivedAt = performance.now();
  private typedAt = -Infinity;
  private frameTokens = frameRate.burst;
  /** Frames take effect in the order sent: a fix must not overtake the call that starts its duty. */
  private frameQueue: Promise<unknown> = Promise.resolve();
  private queuedFrameCount = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly services: ConnectionServices,
  ) {
    this.link = new Link(socket, services.log, code => this.close(code));
    socket.on('message', (data, isBinary) =>
      this.handleMessage(data, isBinary),
    );
    // The library has already closed the socket, with the code for its cause.
    socket.on('error', () => this.release());
    socket.on('close', () => this.release());
  }

  get isSignedIn(): boolean {
    return this.session !== null;
  }

  closeIfSilent(now: number): void {
    const limit = this.hasHello
      ? heartbeat(this.session?.lowBandwidth ?? true).deadMs
      : helloTimeoutMs;
    if (now - this.receivedAt > limit) {
      this.close(closeCodes.silent);
    }
  }

  close(code: number): void {
    this.release();
    this.socket.close(code);
  }

  private release() {
    this.closed = true;
    if (this.session) {
      this.services.sessions.close(this.session);
    }
  }

  private handleMessage(data: RawData, isBinary: boolean) {
    if (this.closed) {
      return;
    }
    const now = performance.now();
    this.frameTokens = Math.min(
      frameRate.burst,
      this.frameTokens + ((now - this.receivedAt) * frameRate.perSecond) / 1000,
    );
    this.receivedAt = now;

    const [, frame] = attempt(() => decodeClientFrame(data as Buffer));
    if (!isBinary || !frame || (frame.t === 'hello') === this.hasHello) {
      this.close(closeCodes.malformed);
    } else if (frame.t === 'confirm') {
      this.confirm();
    } else if (
      --this.frameTokens < 0 ||
      this.queuedFrameCount >= frameRate.burst
    ) {
      this.close(closeCodes.tooFast);
    } else if (frame.t === 'ping') {
      this.link.send(new Packet({ t: 'pong', now: Date.now() }));
    } else {
      this.hasHello = true;
      this.queuedFrameCount++;
      this.frameQueue = this.frameQueue
        .then(() => (this.closed ? undefined : this.handleFrame(frame)))
        .catch((error: unknown) => this.link.fail(error))
        .then(() => this.queuedFrameCount--);
    }
  }

  private confirm() {
    if (this.link.confirm()) {
      this.session?.pump();
    } else {
      this.close(closeCodes.malformed);
    }
  }

  private handleFrame(frame: ClientFrame): Promise<void> | void {
    const { session } = this;
    if (!session) {
      return frame.t === 'hello' ? this.handleHello(frame) : undefined;
    }
    switch (frame.t) {
      case 'mode':
        session.lowBandwidth = frame.lowBandwidth;
        return;
      case 'watch':
        return session.setWatch(frame.watch);
      case 'typing':
        return this.forwardTyping(session, frame);
      case 'call':
        return this.answer(session, frame);
      case 'fix':
        return this.reportFix(session, frame.fix);
    }
  }

  private async handleHello({ token, ...resume }: FrameOf<'hello'>) {
    const { gate, sessions, handshakes } = this.services;
    await handshakes.runHandshake(async () => {
      const actor = await gate.identify(token);
      if (!this.closed) {
        this.session = sessions.open(actor, resume, this.link);
        await this.session.refresh();
      }
    });
  }

  private async answer({ actor }: Session, call: FrameOf<'call'>) {
    const reply = await this.services.calls.answer(actor.deviceId, call);
    this.link.send(new Packet(reply));
  }

  private forwardTyping(
    { feeds, lowBandwidth, userId }: Session,
    { orgId, conversationId }: FrameOf<'typing'>,
  ) {
    if (
      !lowBandwidth &&
      this.receivedAt - this.typedAt >= typingIntervalMs &&
      feeds.get(orgId)?.viewer?.conversations.has(conversationId)
    ) {
      this.typedAt = this.receivedAt;
      this.services.bus
        .publish('typing', { orgId, conversationId, userId })
        .catch(this.logDroppedFrame);
    }
  }

  /** The frame names no organization. It is offered to each, and the one with the duty stores it. */
  private reportFix({ actor, feeds }: Session, fix: Fix) {
    const [, report] = attempt(() => FixReport.parse(toFixReport(fix)));
    if (report) {
      for (const orgId of feeds.keys()) {
        this.services.positions
          .report(actor, orgId, report)
          .catch(this.logDroppedFrame);
      }
    }
  }

  private readonly logDroppedFrame = (err: unknown) =>
    this.services.log.debug({ err }, 'A disposable frame was lost');
}
