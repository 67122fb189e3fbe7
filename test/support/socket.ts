import {
  decodeServerFrame,
  encodeClientFrame,
  socketPath,
  type ClientFrame,
  type Cursor,
  type OrgEvent,
  type Resume,
  type ServerFrame,
  type SocketRouteName,
  type Watch,
} from '@turnout/contract';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import type { Endpoint } from './api';

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

interface Holder {
  accessToken: string;
  orgId?: string;
}

/** Ways to read a growing list of frames. */
export function readerOf(frames: ServerFrame[]) {
  const of = <T extends ServerFrame['t']>(...kinds: T[]) =>
    frames.filter((frame): frame is Extract<ServerFrame, { t: T }> =>
      kinds.includes(frame.t as T),
    );
  return {
    frames,
    of,
    kinds: () => frames.map(({ t }) => t),
    events: <T extends OrgEvent['type']>(type?: T) =>
      of('events')
        .flatMap(({ events }) => events)
        .filter(
          (event): event is Extract<OrgEvent, { type: T }> =>
            !type || event.type === type,
        ),
    fixes: () => of('positions').flatMap(({ fixes }) => fixes),
    members: () => of('snapshot').flatMap(({ members = [] }) => members),
    cursors: (): Record<string, Cursor> =>
      Object.fromEntries(
        of('snapshot', 'events').map(({ orgId, cursor }) => [orgId, cursor]),
      ),
  };
}

/** A bare WebSocket that records its frames. It has not said hello. */
export async function openSocket({ url, ca }: Endpoint, orgId = '') {
  const ws = new WebSocket(url.replace('http', 'ws') + socketPath, { ca });
  const reader = readerOf([]);
  const send = (frame: ClientFrame) => ws.send(encodeClientFrame(frame));
  const link = { bytes: 0, asked: 0, owed: 0, confirming: true };
  const confirmOwed = () => {
    for (; link.owed > 0; link.owed--) {
      send({ t: 'confirm' });
    }
  };
  ws.on('error', () => {});
  ws.on('message', (data: Buffer) => {
    const { frame, confirm } = decodeServerFrame(data);
    reader.frames.push(frame);
    link.bytes += data.length;
    link.asked += Number(confirm);
    link.owed += Number(confirm);
    if (link.confirming) {
      confirmOwed();
    }
  });
  const closed = new Promise<number>(resolve => ws.on('close', resolve));
  await once(ws, 'open');

  async function until<Found>(find: () => Found) {
    for (let tries = 0; tries < 3000; tries++) {
      const found = find();
      if (found) {
        return found;
      }
      await sleep(5);
    }
    throw new Error(`Never saw ${find} in: ${reader.kinds().join(' ')}`);
  }

  let calls = 0;
  return {
    ...reader,
    ws,
    link,
    send,
    until,
    /** Resolves to the close code. */
    closed,
    close: () => ws.close(),
    confirmOwed,
    /** With `false`, it acts as a link that carries nothing back. */
    setConfirming(confirming: boolean) {
      link.confirming = confirming;
      if (confirming) {
        confirmOwed();
      }
    },
    /** Resolves once all that the server had sent by now has arrived. */
    async flush() {
      const pongs = reader.of('pong').length;
      send({ t: 'ping' });
      await until(() => reader.of('pong').length > pongs);
    },
    watch(watch: Partial<Watch> = {}) {
      const whole = { watchId: 1, orgId, selectedSlot: null, bounds: null };
      send({ t: 'watch', watch: { ...whole, ...watch } });
    },
    call(route: SocketRouteName, body: unknown, inOrgId = orgId) {
      const callId = calls++;
      send({ t: 'call', callId, route, orgId: inOrgId, body });
      return until(() => reader.of('reply').find(one => one.callId === callId));
    },
  };
}

export const helloOf = (
  { accessToken: token }: Holder,
  resume: Partial<Resume> = {},
): ClientFrame => ({
  t: 'hello',
  token,
  cursors: {},
  alertIds: [],
  lowBandwidth: false,
  ...resume,
});

/** Opens a socket as this person, and waits until it is synced. */
export async function connect(
  server: Endpoint,
  person: Holder,
  resume?: Partial<Resume>,
) {
  const socket = await openSocket(server, person.orgId);
  socket.send(helloOf(person, resume));
  await socket.until(() => socket.of('synced').length > 0);
  return socket;
}
