import { closeCodes } from '@turnout/contract';
import type { WebSocket } from 'ws';
import { toRefusal } from '../http/to-refusal';
import type { Log } from '../logging/log';
import type { Outlet } from './outlet';
import { Packet } from './packet';
import { SendWindow } from './send-window';

/** Only a client that keeps asking for replies, and never reads them, can reach this. */
const maxUnconfirmedBytes = 4 * 1024 * 1024;

/** The smallest frame that means nothing. */
const probe = new Packet({ t: 'positions', watchId: 0, fixes: [] });

/** The sending half of a socket. */
export class Link implements Outlet {
  private readonly window = new SendWindow();

  constructor(
    private readonly socket: WebSocket,
    private readonly log: Log,
    private readonly close: (code: number) => void,
  ) {}

  send(packet: Packet): void {
    const { t } = packet.frame;
    if ((t === 'snapshot' || t === 'positions') && this.window.takeProbe()) {
      this.write(probe, 'probe');
    }
    this.write(packet, t === 'events' ? t : 'other');
  }

  room(): number {
    return this.window.room(performance.now());
  }

  roomForEvents(): number {
    return this.window.roomForEvents(performance.now());
  }

  /** False if no frame had asked for it. */
  confirm(): boolean {
    return this.window.onConfirm(performance.now());
  }

  fail(err: unknown): void {
    const { status } = toRefusal(err);
    if (status === 500) {
      this.log.error({ err }, 'A socket failed');
    }
    this.close(closeCodes[status === 401 ? 'unauthorized' : 'overloaded']);
  }

  private write(packet: Packet, kind: Parameters<SendWindow['onSend']>[1]) {
    const { bytes } = packet;
    const asks = this.window.onSend(bytes.length, kind, performance.now());
    this.socket.send(asks ? packet.askingBytes : bytes);
    if (asks && this.window.unconfirmed > maxUnconfirmedBytes) {
      this.close(closeCodes.silent);
    }
  }
}
