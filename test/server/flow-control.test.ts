import { SendWindow } from '@turnout/server/src/realtime/send-window';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrg } from '../support/api';
import { openGroup, send, sendAlert } from '../support/comms';
import { startServer, type TestServer } from '../support/server';
import { connect, helloOf, openSocket } from '../support/socket';
import { report, setDuty } from '../support/units';

describe('the send window', () => {
  /** Two minutes of a link in simulated time. `offered` is the most that there is to send at each 10 ms step. */
  function simulate(
    bytesPerSec,
    roundTripMs,
    offered = (_now: number) => 8000,
  ) {
    const window = new SendWindow();
    const confirmations: number[] = [];
    const queuedMs: number[] = [];
    const totals = { bytes: 0, frames: 0, asked: 0 };
    let freeAt = 0;
    const sendFrame = (bytes, kind, now) => {
      freeAt = Math.max(freeAt, now) + ((bytes + 24) * 1000) / bytesPerSec(now);
      totals.bytes += bytes;
      totals.frames++;
      if (window.onSend(bytes, kind, now)) {
        totals.asked++;
        confirmations.push(freeAt + roundTripMs);
      }
    };
    // An alert and the welcome come first, so the first round trip is not the least.
    sendFrame(220, 'other', 0);
    sendFrame(20, 'other', 0);
    for (let now = 0; now < 120_000; now += 10) {
      while (confirmations[0] <= now) {
        confirmations.shift();
        window.onConfirm(now);
      }
      const bytes = Math.min(window.room(now), offered(now));
      if (bytes > 0) {
        if (window.takeProbe()) {
          sendFrame(2, 'probe', now);
        }
        sendFrame(bytes, 'other', now);
      }
      queuedMs.push(Math.max(0, freeAt - now));
    }
    const worstAfter = ms => Math.max(...queuedMs.slice(ms / 10));
    return { ...totals, worstAfter };
  }

  test('keeps under a second queued on any link, and still uses it', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(300, 1200, 8000, 100_000),
        fc.integer({ min: 20, max: 2000 }),
        (rate, roundTripMs) => {
          const { worstAfter, bytes } = simulate(() => rate, roundTripMs);
          expect(worstAfter(15_000)).toBeLessThan(800);
          expect(bytes / 120).toBeGreaterThan(rate / 10);
        },
      ),
      { seed: 9, numRuns: 40 },
    );
  });

  test('is not widened by a trickle that never tests the link', () => {
    const trickle = now => (now > 100_000 ? 8000 : now % 1000 === 0 ? 25 : 0);
    expect(simulate(() => 300, 1500, trickle).worstAfter(15_000)).toBeLessThan(
      800,
    );
  });

  test('narrows when a fast link turns slow', () => {
    const rate = now => (now < 30_000 ? 1e6 : 300);
    const batches = now => (now % 250 === 0 ? 120 : 0);
    const { worstAfter } = simulate(rate, 60, batches);
    expect(worstAfter(0)).toBeLessThan(5000);
    expect(worstAfter(50_000)).toBeLessThan(800);
  });

  test('seldom asks a fast link to confirm', () => {
    const batches = now => (now % 250 === 0 ? 650 : 0);
    const { asked, frames } = simulate(() => 1e7, 5, batches);
    expect(frames).toBeGreaterThan(475);
    expect(asked).toBeLessThan(frames / 10);
  });
});

describe('a client that has stopped confirming', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  async function stalled(person, cursors = {}) {
    const socket = await openSocket(server, person.orgId);
    socket.setConfirming(false);
    socket.send(helloOf(person, { cursors }));
    await socket.until(() => socket.of('welcome').length > 0);
    return socket;
  }

  test('gets alerts and replies at once, and the rest in order when it goes on', async () => {
    const { admin, members } = await createOrg(server, { members: 1 });
    const { id } = await openGroup(admin, [members[0]]);
    const phone = await connect(server, members[0]);
    phone.setConfirming(false);
    const lines = Array.from({ length: 100 }, () =>
      randomBytes(3000).toString('base64'),
    );
    for (const line of lines) {
      await send(admin, { id }, line);
    }
    await sendAlert(admin, 'Evacuate');
    await phone.call('setMuted', { conversationId: id, muted: true });
    expect(phone.of('alert')).toHaveLength(1);
    expect(phone.events('message').length).toBeLessThan(lines.length);

    phone.setConfirming(true);
    await phone.until(() => phone.events('mute').length > 0);
    expect(phone.events('message').map(({ message }) => message.text)).toEqual([
      ...lines,
      'Evacuate',
    ]);
  });

  test('then gets only the latest fixes: the selected unit even before the snapshot ends, next those in view', async () => {
    const { admin, members } = await createOrg(server, { members: 4 });
    await Promise.all(members.map(unit => setDuty(unit, true)));
    const other = await connect(server, admin);
    other.watch();
    const { slot } = other.members().find(m => m.userId === members[3].userId)!;
    const desk = await stalled(admin);
    desk.watch({
      selectedSlot: slot,
      bounds: { south: 42, north: 43, west: -88, east: -87 },
    });
    for (const step of [0.25, 0.5]) {
      await Promise.all(members.map((unit, n) => report(unit, 40 + n + step)));
    }
    await desk.flush();
    expect(desk.link.bytes).toBeLessThan(200);

    desk.setConfirming(true);
    await desk.until(() => desk.fixes().length === 4);
    const lats = desk.fixes().map(({ lat }) => lat);
    expect(lats.slice(0, 2)).toEqual([43.5, 42.5]);
    expect(lats.slice(2).sort()).toEqual([40.5, 41.5]);
    const firstFix = desk.frames.findIndex(
      frame => frame.t === 'positions' && frame.fixes.length > 0,
    );
    expect(firstFix).toBeLessThan(desk.kinds().lastIndexOf('snapshot'));
  });
});
