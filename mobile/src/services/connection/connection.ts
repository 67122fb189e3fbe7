import {
  closeCodes,
  toFixReport,
  type ClientFrame,
  type Fix,
  type ReplyOf,
  type Routes,
  type ServerFrame,
  type SocketRouteName,
  type Watch,
} from '@turnout/contract';
import { isEqual, random } from 'es-toolkit';
import type { Unsubscribe } from '../../device/unsubscribe';
import type { ConnectionState } from '../../stores/connectionStore';
import type { PayloadOf } from '../../stores/outboxStore';
import { isLowBandwidthMode, type Context, type Runner } from '../context';
import type { Sync } from '../sync';
import { Timer } from '../timer';
import { Poller } from './poller';
import { SocketLink } from './socketLink';

const maxReconnectDelayMs = 300_000;
const restartSpreadMs = 4000;

/** Up to five minutes, and random, so that phones do not all come back at once. */
export const reconnectDelayMs = (failures: number) =>
  Math.min(maxReconnectDelayMs, 1000 * 1.5 ** failures) * random(0.5, 1);

/** Keeps the device in touch with the server: by the socket, or by polling while that cannot open. */
export class Connection implements Runner {
  private socket: SocketLink | null = null;
  private poller: Poller | null = null;
  /** Stands for the present try at opening, so that an abandoned one can tell. */
  private opening: object | null = null;
  private failures = 0;
  private refusedToken?: string;
  private watched: Watch | null = null;
  private sentLowBandwidth = false;
  private readonly retry = new Timer();
  private readonly listeners = new Set<(frame: ServerFrame) => void>();

  constructor(
    private readonly context: Context,
    private readonly sync: Sync,
  ) {
    context.clock.onJump = () => this.socket?.ping();
  }

  run() {
    const { stores, device } = this.context;
    this.restart();
    return [
      stores.connection.subscribe((now, before) =>
        this.handleStateChange(now, before),
      ),
      stores.settings.subscribe(() => this.sendMode()),
      device.push.onMessage(() => this.wake()),
      () => {
        this.watched = null;
        this.closeAll('connecting');
      },
    ];
  }

  /** Hears each frame once the stores have taken it in. */
  onFrame(listener: (frame: ServerFrame) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Cuts a back-off short. */
  hurry() {
    if (this.retry.pending && !this.poller) {
      this.open();
    }
  }

  /** By the socket where it is open, which spares a slow link a TLS handshake. */
  call<Name extends SocketRouteName>(
    route: Name,
    orgId: string,
    body: PayloadOf<Name>,
  ) {
    const byHttp = this.context.api[route] as (
      request: object,
    ) => Promise<unknown>;
    const reply = this.socket?.welcomed
      ? this.socket.call(route, orgId, body)
      : byHttp({ body, orgId });
    return reply as Promise<ReplyOf<Routes[Name]>>;
  }

  async sendFix(orgId: string, fix: Fix) {
    if (!this.signal({ t: 'fix', fix })) {
      await this.context.api.reportFix({ body: toFixReport(fix), orgId });
    }
  }

  /** Sends what is not worth a request of its own, if the socket is open. */
  signal(frame: ClientFrame): boolean {
    if (this.socket?.welcomed) {
      this.socket.send(frame);
    }
    return this.socket?.welcomed ?? false;
  }

  watch(watch: Watch | null) {
    const another = watch?.watchId !== this.watched?.watchId;
    this.watched = watch;
    if (!this.signal({ t: 'watch', watch }) && watch && another) {
      this.poller?.restart();
    }
  }

  private handleStateChange(now: ConnectionState, before: ConnectionState) {
    if (!isEqual(now.network, before.network)) {
      // A socket does not survive a move to another network, and may never say so.
      this.restart();
    } else if (now.active && !before.active) {
      this.wake();
    }
  }

  private wake() {
    this.socket?.ping();
    this.hurry();
  }

  private sendMode() {
    const low = isLowBandwidthMode(this.context);
    if (this.socket?.welcomed && low !== this.sentLowBandwidth) {
      this.sentLowBandwidth = low;
      this.socket.modeChanged();
    }
  }

  private restart() {
    const { connected } = this.state.network;
    this.closeAll(connected ? 'connecting' : 'offline');
    this.failures = 0;
    if (connected) {
      this.open();
    }
  }

  private closeAll(phase: ConnectionState['phase']) {
    this.retry.clear();
    this.socket?.close();
    this.poller?.close();
    this.socket = this.poller = this.opening = null;
    this.update({ phase, transport: null, slow: false });
  }

  private async open() {
    this.retry.clear();
    const opening = (this.opening = {});
    const token = await this.context.credentials
      .accessToken(this.refusedToken)
      .catch(() => null);
    if (opening !== this.opening) {
      return;
    }
    if (token === null) {
      this.backOff(0);
      return;
    }
    this.refusedToken = undefined;
    this.socket = new SocketLink(this.context, {
      hello: () => {
        // The cursors must stand still between the hello and the frames that follow from it.
        this.poller?.close();
        this.poller = null;
        const resume = this.sync.resume();
        this.sentLowBandwidth = resume.lowBandwidth;
        return { t: 'hello', token, ...resume };
      },
      onFrame: frame => this.receive(frame, 'socket'),
      onLost: code => this.handleSocketLoss(code, token),
    });
  }

  private handleSocketLoss(code: number, token: string) {
    const worked = this.socket?.welcomed;
    this.socket = null;
    if (code === closeCodes.unauthorized) {
      this.refusedToken = token;
    } else if (!worked) {
      this.poller ??= this.startPolling();
    }
    this.backOff(code === closeCodes.restarting ? restartSpreadMs : 0);
  }

  private startPolling() {
    return new Poller(this.context, {
      resume: () => this.sync.resume(),
      watch: () => this.watched,
      onFrame: frame => this.receive(frame, 'poll'),
      onLost: () => {
        this.poller = null;
        if (this.state.transport === 'poll') {
          this.update({ phase: 'connecting', transport: null });
          this.failures = 0;
          if (this.retry.pending) {
            this.backOff(0);
          }
        }
      },
    });
  }

  private backOff(spreadMs: number) {
    const waitMs = reconnectDelayMs(this.failures++) + Math.random() * spreadMs;
    this.retry.set(waitMs, () => this.open());
    if (!this.poller || this.state.transport !== 'poll') {
      const phase = this.failures > 1 ? 'unreachable' : 'connecting';
      this.update({ phase, transport: null });
    }
  }

  private receive(frame: ServerFrame, transport: 'socket' | 'poll') {
    this.sync.receive(frame);
    if (frame.t === 'welcome' && this.state.transport !== transport) {
      this.sendMode();
      this.update({ phase: 'syncing', transport });
      if (this.watched) {
        this.signal({ t: 'watch', watch: this.watched });
      }
    } else if (frame.t === 'snapshot' && frame.head) {
      this.update({ phase: 'syncing' });
    } else if (frame.t === 'synced' && this.state.phase !== 'live') {
      this.failures = transport === 'socket' ? 0 : this.failures;
      this.update({ phase: 'live' });
    }
    this.listeners.forEach(listener => listener(frame));
  }

  private get state() {
    return this.context.stores.connection.getState();
  }

  private update(change: Partial<ConnectionState>) {
    this.context.stores.connection.setState(change);
  }
}
