import { decodeServerFrame } from '@turnout/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createOrg } from '../support/api';
import { openGroup, send, sendAlert } from '../support/comms';
import { startServer, type TestServer } from '../support/server';
import { connect, readerOf } from '../support/socket';
import { report, setDuty } from '../support/units';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

function pollerOf(person, watch = null as object | null) {
  const all = readerOf([]);
  let since = 0;
  async function poll(options = {}) {
    const { frames, positionsUpTo } = await person.call('poll', {
      body: {
        cursors: all.cursors(),
        alertIds: all.of('alert').map(({ alert }) => alert.id),
        lowBandwidth: false,
        waitMs: 0,
        budgetBytes: 32_000,
        watch: watch && {
          ...{ watchId: 1, orgId: person.orgId, selectedSlot: null },
          ...{ bounds: null, since, ...watch },
        },
        ...options,
      },
    });
    since = positionsUpTo;
    const reply = readerOf(
      frames.map(text => decodeServerFrame(Buffer.from(text, 'base64')).frame),
    );
    all.frames.push(...reply.frames);
    return reply;
  }
  /** A poll that the server is holding. */
  async function hold() {
    const reply = poll({ waitMs: 100_000 });
    expect(await Promise.race([reply, sleep(200, 'held')])).toBe('held');
    return { reply };
  }
  return { ...all, poll, hold };
}

test('small polls add up to what the socket delivers, with the alert first and once', async () => {
  const { admin, members } = await createOrg(server, { members: 6 });
  await openGroup(admin, [members[0]]);
  await sendAlert(admin, 'Evacuate');
  const poller = pollerOf(members[0]);
  while (poller.of('synced').length === 0) {
    await poller.poll({ budgetBytes: 200 });
  }
  const socket = await connect(server, members[0]);
  expect(poller.of('welcome').length).toBeGreaterThan(3);
  expect(poller.kinds()[0]).toBe('alert');
  expect(poller.of('alert')).toEqual(socket.of('alert'));
  expect(poller.members()).toEqual(socket.members());
  expect(poller.cursors()).toEqual(socket.cursors());
});

test('a poll is held until something happens that this person may see', async () => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const shared = await openGroup(admin, [members[0]]);
  const poller = pollerOf(members[0]);
  await poller.poll();
  const { reply } = await poller.hold();
  await send(admin, await openGroup(admin, []), 'Not for them');
  const sent = await send(admin, shared, 'Report in');
  expect((await reply).events()).toEqual([{ type: 'message', message: sent }]);
  expect(poller.of('welcome')[1].now).toBeGreaterThanOrEqual(
    Date.parse(sent.sentAt),
  );
  expect((await poller.poll({ waitMs: 20 })).kinds()).toEqual([
    'welcome',
    'synced',
  ]);
});

test('a held poll ends on removal, on shutdown and on sign-out', async () => {
  const { org, admin, members } = await createOrg(server, { members: 1 });
  const [leaver, stayer] = [pollerOf(members[0]), pollerOf(admin)];
  await leaver.poll();
  const removal = await leaver.hold();
  await admin.call('removeMember', { params: { userId: members[0].userId } });
  expect((await removal.reply).of('removed')[0].orgId).toBe(org.id);

  await stayer.poll();
  const shutdown = await stayer.hold();
  await server.restart();
  expect((await shutdown.reply).kinds()).toEqual(['welcome', 'synced']);

  const signOut = await stayer.hold();
  await Promise.all([
    expect(signOut.reply).rejects.toThrow('signed_out'),
    admin.call('signOut', { body: { refreshToken: admin.refreshToken } }),
  ]);
});

test('a polled map gets every fix and then the new ones, and a guest none', async () => {
  const { admin, members, guests } = await createOrg(server, {
    members: 2,
    guests: 1,
  });
  await Promise.all(members.map(unit => setDuty(unit, true)));
  await Promise.all(members.map((unit, n) => report(unit, 41 + n)));
  await server.database.query(
    'update duties set fix_stored_at = fix_stored_at - 5000',
  );
  const poller = pollerOf(admin, {});
  const lats = reply => reply.fixes().map(({ lat }) => lat);
  expect(lats(await poller.poll()).sort()).toEqual([41, 42]);

  const { reply } = await poller.hold();
  await report(members[0], 41.5);
  expect(lats(await reply)).toEqual([41.5]);
  expect(lats(await pollerOf(guests[0], {}).poll())).toEqual([]);
});
