import {
  closeCodes,
  encodeClientFrame,
  heartbeat,
  limits,
  socketRouteNames,
} from '@turnout/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { createOrg } from '../support/api';
import { openGroup, send } from '../support/comms';
import { startServer, type TestServer } from '../support/server';
import { connect, helloOf, openSocket } from '../support/socket';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});
afterAll(() => server.stop());

describe('a socket', () => {
  test('is closed for a bad token, and for anything before or instead of hello', async () => {
    const { admin } = await createOrg(server);
    const closeAfter = async (...frames) => {
      const socket = await openSocket(server);
      frames.forEach(socket.send);
      return socket.closed;
    };
    expect(await closeAfter(helloOf({ accessToken: 'a.b.c' }))).toBe(
      closeCodes.unauthorized,
    );
    expect(await closeAfter({ t: 'ping' })).toBe(closeCodes.malformed);
    expect(await closeAfter(helloOf(admin), helloOf(admin))).toBe(
      closeCodes.malformed,
    );
  });

  test('outlives its access token, and closes when its sign-in ends', async () => {
    const { admin } = await createOrg(server);
    const socket = await connect(server, admin);
    vi.setSystemTime(Date.parse(admin.expiresAt) + 60_000);
    await expect(admin.call('getMe')).rejects.toThrow('token_expired');
    const reply = await socket.call('setDuty', { onDuty: true, sharing: true });
    expect(reply).toMatchObject({ status: 200, body: { onDuty: true } });
    vi.useRealTimers();

    await admin.call('signOut', { body: { refreshToken: admin.refreshToken } });
    expect(await socket.closed).toBe(closeCodes.unauthorized);
  });

  test('answers a call as HTTP does, refusals included', async () => {
    const { admin, members } = await createOrg(server, { members: 1 });
    const { id: conversationId } = await openGroup(admin, [members[0]]);
    const socket = await connect(server, members[0]);
    const clientId = randomUUID();
    const text = { clientId, conversationId, kind: 'text', text: 'Copy' };
    const statuses = [];
    for (const [route, body, orgId] of [
      ['sendMessage', text],
      ['setMuted', { conversationId, muted: true }],
      ['sendMessage', { ...text, text: '' }],
      ['startRollCall', { clientId }],
      ['sendMessage', text, randomUUID()],
    ] as const) {
      const bySocket = await socket.call(route, body, orgId);
      const byHttp = await members[0].attempt(route, { body, orgId });
      expect([bySocket.status, bySocket.body]).toEqual([
        byHttp.status,
        byHttp.body,
      ]);
      statuses.push(bySocket.status);
    }
    expect(statuses).toEqual([200, 204, 400, 403, 403]);
  });

  test('carries typing and receipts within a conversation, and none on a low-bandwidth link', async () => {
    const { org, admin, members } = await createOrg(server, { members: 3 });
    const { id } = await openGroup(admin, [members[0], members[1]]);
    const desk = await connect(server, admin);
    const typist = await connect(server, members[0]);
    const narrow = await connect(server, members[1]);
    const outsider = await connect(server, members[2]);
    narrow.send({ t: 'mode', lowBandwidth: true });
    for (const socket of [narrow, outsider, typist]) {
      socket.send({ t: 'typing', orgId: org.id, conversationId: id });
    }
    const { seq } = await send(admin, { id }, 'Report in');
    await typist.call('markRead', { conversationId: id, seq, receipt: true });

    const from = { conversationId: id, userId: members[0].userId };
    await expect
      .poll(() => desk.of('typing', 'receipt'))
      .toEqual([
        { t: 'typing', ...from },
        { t: 'receipt', ...from, seq },
      ]);
    for (const socket of [narrow, outsider, typist]) {
      await socket.flush();
      expect(socket.of('typing', 'receipt')).toEqual([]);
    }
  });

  test('is given up after silence, later in low-bandwidth mode', async () => {
    const { admin } = await createOrg(server);
    const mute = await openSocket(server);
    const usual = await connect(server, admin);
    const narrow = await connect(server, admin, { lowBandwidth: true });
    await Promise.all([usual.flush(), narrow.flush()]);
    const now = performance.now.bind(performance);
    vi.spyOn(performance, 'now').mockImplementation(
      () => now() + heartbeat(false).deadMs,
    );
    expect(await mute.closed).toBe(closeCodes.silent);
    expect(await usual.closed).toBe(closeCodes.silent);
    await narrow.flush();
  });

  test('is told to come back when the server restarts', async () => {
    const { admin } = await createOrg(server);
    const socket = await connect(server, admin);
    await server.restart();
    expect(await socket.closed).toBe(closeCodes.restarting);
  });
});

describe('limits', () => {
  test('close a socket whose frames are too large, as sent or inflated, or too many', async () => {
    const { org, admin } = await createOrg(server);
    const large = await connect(server, admin);
    large.ws.send(Buffer.alloc(limits.clientFrameBytes + 1));
    expect(await large.closed).toBe(1009);

    const inflating = await connect(server, admin);
    const body = 'x'.repeat(limits.clientFrameBytes);
    inflating.send({
      t: 'call',
      callId: 0,
      route: 'setDuty',
      orgId: org.id,
      body,
    });
    expect(await inflating.closed).toBe(closeCodes.malformed);

    const hasty = await connect(server, admin);
    for (let sent = 0; sent < 1000; sent++) {
      hasty.send({ t: 'ping' });
    }
    expect(await hasty.closed).toBe(closeCodes.tooFast);
  });

  test("drop a device's oldest socket for its seventeenth", async () => {
    const { admin } = await createOrg(server);
    const oldest = await connect(server, admin);
    const cursors = oldest.cursors();
    for (let more = 0; more < 16; more++) {
      await connect(server, admin, { cursors });
    }
    expect(await oldest.closed).toBe(closeCodes.overloaded);
  });

  test('give a full server’s places to those who sign in', async ({
    onTestFinished,
  }) => {
    const small = await startServer(
      { MAX_SOCKETS: '2', PORT: '0' },
      { beside: server },
    );
    onTestFinished(() => small.stop());
    const { admin } = await createOrg(server);
    const stranger = await openSocket(small);
    const first = await connect(small, admin);
    await connect(small, admin);
    expect(await stranger.closed).toBe(closeCodes.overloaded);
    expect(await (await openSocket(small)).closed).toBe(closeCodes.overloaded);
    await first.flush();
  });
});

describe('odd frames', () => {
  const odd = fc.oneof(
    fc.jsonValue({ stringUnit: 'binary' }),
    fc.constantFrom('\0', '\ud800', 1e308, -1, 2 ** 53 - 1, 2 ** 31, null),
    fc.constant(JSON.parse('['.repeat(2000) + ']'.repeat(2000))),
    fc.uuid(),
  );

  /** One of the values somewhere in the example is replaced. */
  const spoilt = (example): fc.Arbitrary<unknown> =>
    example && typeof example === 'object' && Object.keys(example).length > 0
      ? fc
          .constantFrom(...Object.keys(example))
          .chain(key =>
            fc
              .oneof(odd, spoilt(example[key]))
              .map(value =>
                Object.assign(structuredClone(example), { [key]: value }),
              ),
          )
      : odd;

  test('get a 4xx, no effect or a closed socket, and never a failure', async () => {
    const { org, admin, members } = await createOrg(server, { members: 1 });
    const { id: conversationId } = await openGroup(admin, [members[0]]);
    const { id: alertId } = await send(admin, { id: conversationId }, 'Out', {
      kind: 'alert',
    });
    const cursors = (await connect(server, admin)).cursors();
    const orgId = org.id;
    const at = new Date().toISOString();
    const body = {
      ...{ clientId: randomUUID(), conversationId, kind: 'text', text: 'Hi' },
      ...{ type: 'group', title: 'Ops', memberIds: [members[0].userId] },
      ...{ seq: 1, receipt: true, muted: true, onDuty: true, sharing: true },
      ...{ status: 'en_route', at, seenAt: at, createdAt: at },
      ...{ messageId: alertId, alertId },
    };
    const bounds = { south: 1, west: 1, north: 2, east: 2 };
    const examples = fc.constantFrom<object>(
      { t: 'mode', lowBandwidth: true },
      { t: 'watch', watch: { watchId: 1, orgId, selectedSlot: 0, bounds } },
      { t: 'typing', orgId, conversationId },
      ...socketRouteNames.map(route => ({
        t: 'call',
        callId: 99,
        route,
        orgId,
        body,
      })),
    );
    const hellos = spoilt(
      helloOf(admin, {
        cursors: { [orgId]: { ...cursors[orgId], page: 'm1' } },
        alertIds: [alertId],
      }),
    );
    const noise = fc
      .tuple(fc.nat(5), fc.uint8Array({ maxLength: 40, size: 'max' }))
      .map(([kind, rest]) => Uint8Array.of(kind, ...rest));
    const hello = encodeClientFrame(helloOf(admin, { cursors }));
    const scripts = fc.oneof(
      hellos.map(frame => [encodeClientFrame(frame)]),
      fc.oneof(noise, fc.string()).map(data => [hello, data]),
      {
        weight: 3,
        arbitrary: examples
          .chain(spoilt)
          .map(frame => [hello, encodeClientFrame(frame)]),
      },
    );

    await fc.assert(
      fc.asyncProperty(scripts, async script => {
        const socket = await openSocket(server, orgId);
        let code;
        void socket.closed.then(closed => (code = closed));
        script.forEach(data => socket.ws.send(data));
        socket.send({
          t: 'call',
          callId: 7,
          route: 'setMuted',
          orgId,
          body: 0,
        });
        await socket.until(
          () => code || socket.of('reply').some(({ callId }) => callId === 7),
        );
        expect([
          undefined,
          closeCodes.malformed,
          closeCodes.unauthorized,
        ]).toContain(code);
        expect(
          socket.of('reply').filter(({ status }) => status >= 500),
        ).toEqual([]);
        socket.close();
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});
