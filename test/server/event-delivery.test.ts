import { closeCodes } from '@turnout/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiOf, createOrg, join, signIn } from '../support/api';
import { openGroup, send, sendAlert } from '../support/comms';
import { startServer, type TestServer } from '../support/server';
import { connect } from '../support/socket';
import { report, setDuty } from '../support/units';

let east: TestServer;
let west: TestServer;
beforeAll(async () => {
  east = await startServer();
  west = await startServer({ PORT: '0' }, { beside: east });
});
afterAll(async () => {
  await west.stop();
  await east.stop();
});

const texts = socket => socket.events('message').map(e => e.message.text);

/** Both instances hear no notification until their listeners are back. */
const cutListeners = () =>
  expect
    .poll(() =>
      east.database.query(`
        with listeners as (
          select pid from pg_stat_activity
          where datname = current_database() and query in ('listen turnout', 'select'))
        select pg_terminate_backend(pid) from listeners
        where (select count(*) from listeners) = 2`),
    )
    .toHaveLength(2);

describe('two instances', () => {
  test('give everyone the same messages, once and in number order', async () => {
    const { admin, members } = await createOrg(east, { members: 1 });
    const { id } = await openGroup(admin, [members[0]]);
    const sockets = [
      await connect(east, members[0]),
      await connect(west, members[0]),
    ];
    const senders = [admin, apiOf(west, admin)];
    const sent = await Promise.all(
      Array.from({ length: 60 }, (_, n) =>
        send(senders[n % 2], { id }, `${n}`),
      ),
    );
    const inOrder = sent.sort((a, b) => a.seq - b.seq).map(({ text }) => text);
    for (const socket of sockets) {
      await expect.poll(() => texts(socket)).toEqual(inOrder);
    }
  });

  test('pass on joining, alerts, fixes, removal and sign-out', async () => {
    const { org, admin } = await createOrg(east);
    const person = await signIn(east);
    const phone = await connect(west, person);
    await join(admin, person);
    await phone.until(() => phone.of('synced').length === 2);
    await sendAlert(admin, 'Evacuate');
    await phone.until(() => phone.of('alert').length === 1);

    phone.watch({ orgId: org.id });
    await setDuty(admin, true);
    await report(admin, 41);
    await report(admin, 42);
    await phone.until(() => phone.fixes().at(-1)?.lat === 42);
    await admin.call('removeMember', { params: { userId: person.userId } });
    await report(admin, 43);
    await phone.until(() => phone.of('removed').length === 1);

    await person.call('signOut', {
      body: { refreshToken: person.refreshToken },
    });
    expect(await phone.closed).toBe(closeCodes.unauthorized);
    expect(phone.fixes().at(-1)?.lat).toBe(42);
  });

  test('make up for every notification that was missed', async () => {
    const { admin, members } = await createOrg(east, { members: 3 });
    const [stayer, leaver, removed] = members;
    const newcomer = await signIn(east);
    const { id } = await openGroup(admin, [stayer]);
    await Promise.all([setDuty(admin, true), setDuty(stayer, true)]);
    await report(admin, 40);
    const [staying, leaving, removing, joining] = await Promise.all(
      [...members, newcomer].map(person => connect(west, person)),
    );
    for (const socket of [staying, removing]) {
      socket.watch();
      await socket.until(() => socket.fixes().length > 0);
    }

    await cutListeners();
    await admin.call('removeMember', { params: { userId: removed.userId } });
    await Promise.all([
      report(apiOf(west, stayer), 42),
      report(admin, 41),
      send(admin, { id }, 'Still there?'),
      leaver.call('signOut', { body: { refreshToken: leaver.refreshToken } }),
      join(admin, newcomer),
    ]);

    await expect.poll(() => texts(staying)).toEqual(['Still there?']);
    await staying.until(() => staying.fixes().some(({ lat }) => lat === 41));
    await joining.until(() => joining.of('snapshot').length > 0);
    expect(await leaving.closed).toBe(closeCodes.unauthorized);
    expect(removing.fixes().map(({ lat }) => lat)).toEqual([40]);
  });

  test('start connected and returning clients over once history has been rewound', async () => {
    const { org, admin, members } = await createOrg(east, { members: 1 });
    const { id } = await openGroup(admin, [members[0]]);
    const sockets = [
      await connect(east, members[0]),
      await connect(west, members[0]),
    ];
    const backup = sockets[0].cursors()[org.id];
    await send(admin, { id }, 'Lost with the disk');
    await sockets[1].until(() => texts(sockets[1]).length > 0);
    const cursors = sockets[1].cursors();

    await east.database.query(
      `with lost as (delete from events where org_id = $1 and seq > $2)
       update organizations set event_seq = $2, event_id = $3 where id = $1`,
      [org.id, backup.seq, backup.id],
    );
    // This event gets the number of the lost one.
    await admin.call('renameOrg', { body: { name: 'Restored' } });

    const returning = await connect(west, members[0], { cursors });
    expect(returning.cursors()[org.id].seq).toBe(cursors[org.id].seq);
    for (const socket of [...sockets, returning]) {
      await socket.until(() =>
        socket.of('snapshot').some(({ head }) => head?.org.name === 'Restored'),
      );
    }
  });
});
