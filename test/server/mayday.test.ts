import { randomUUID } from 'node:crypto';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { advanceEscalation } from '../support/alerts';
import { createOrg, join, signIn } from '../support/api';
import {
  acknowledge,
  confirmReached,
  endAlert,
  openBroadcast,
  raiseMayday,
  refusal,
  rosterOf,
  send,
} from '../support/comms';
import { startServer } from '../support/server';
import { connect } from '../support/socket';
import { setDuty } from '../support/units';

let server, admin, secondAdmin, sender, member, guest;

beforeAll(async () => {
  server = await startServer();
  const org = await createOrg(server, { members: 2, guests: 1 });
  admin = org.admin;
  [sender, member] = org.members;
  [guest] = org.guests;
  secondAdmin = await signIn(server, { name: 'Second Admin' });
  await join(admin, secondAdmin, { role: 'admin' });
});
afterAll(() => server.stop());

beforeEach(async () => {
  await setDuty(sender, true);
});
afterEach(async () => {
  for (const alert of await listOpenAlerts()) {
    await endAlert(admin, alert);
  }
});

async function listOpenAlerts() {
  const { alerts } = await admin.call('listAlerts');
  return alerts.filter(({ endedAt }) => !endedAt);
}

/** The unit as an ordinary member's map shows it. */
async function findUnit({ userId }) {
  const { units } = await member.call('listUnits');
  return units.find(unit => unit.userId === userId);
}

const endDutyAsAdmin = ({ userId }) =>
  admin.call('endMemberDuty', { params: { userId } });

describe('raising a mayday', () => {
  test('alerts the device of every admin, with the pin', async () => {
    const sockets = await Promise.all(
      [admin, secondAdmin].map(person => connect(server, person)),
    );
    const pin = { lat: 41.9, lng: -87.6, label: '' };
    const { id } = await sender.call('raiseMayday', {
      body: { clientId: randomUUID(), pin },
    });
    for (const socket of sockets) {
      await expect
        .poll(() => socket.of('alert'))
        .toMatchObject([
          { alert: { id, kind: 'mayday', addressed: true, pin } },
        ]);
    }
  });

  test('does not alert other members', async () => {
    await raiseMayday(sender);
    expect((await connect(server, member)).of('alert')).toEqual([]);
  });

  test('needs no position', async () => {
    expect(await raiseMayday(sender)).toMatchObject({
      pin: null,
      endedAt: null,
    });
  });

  test('marks the unit on the maps of connected members', async () => {
    const socket = await connect(server, member);
    const { id } = await raiseMayday(sender);
    await expect
      .poll(() => socket.events('duty'))
      .toMatchObject([{ duty: { userId: sender.userId, maydayId: id } }]);
  });

  test('records the time of the hold when it arrives late', async () => {
    const createdAt = new Date(Date.now() - 600_000).toISOString();
    const mayday = await sender.call('raiseMayday', {
      body: { clientId: randomUUID(), createdAt },
    });
    const { entries } = await admin.call('listAudit');
    expect(mayday.createdAt).toBe(createdAt);
    expect(entries[0].detail.writtenAt).toBe(createdAt);
  });

  test('several times at once creates one mayday', async () => {
    await Promise.all([1, 2, 3].map(() => raiseMayday(sender)));
    expect(await listOpenAlerts()).toHaveLength(1);
  });

  test('ahead of the queued duty change marks the unit once it is on duty', async () => {
    const { id } = await raiseMayday(guest);
    await setDuty(guest, true);
    expect(await findUnit(guest)).toMatchObject({ maydayId: id });
  });

  test('as the only admin succeeds with no recipients', async () => {
    const org = await createOrg(server);
    expect(await raiseMayday(org.admin)).toMatchObject({
      endedAt: null,
      tally: { recipients: 0 },
    });
  });
});

describe('the sender of a mayday', () => {
  test('is told when it has reached an admin', async () => {
    const socket = await connect(server, sender);
    await confirmReached(admin, await raiseMayday(sender));
    await expect
      .poll(() => socket.events('alert_tally'))
      .toMatchObject([{ tally: { reached: 1, acknowledged: 0 } }]);
  });

  test('is told who acknowledged it', async () => {
    const socket = await connect(server, sender);
    const mayday = await raiseMayday(sender);
    await acknowledge(secondAdmin, mayday);
    await acknowledge(admin, mayday);
    await expect
      .poll(() => socket.events('ack').at(-1)?.tally.acknowledgedBy)
      .toEqual(['Second Admin', 'Admin']);
  });
});

describe('an unacknowledged mayday', () => {
  test('sounds again after one minute', async () => {
    const socket = await connect(server, admin);
    const { id } = await raiseMayday(sender);
    await advanceEscalation(server, 60);
    await expect
      .poll(() => socket.events('alert_repeated'))
      .toMatchObject([{ alertId: id }]);
  });

  test('is e-mailed after two minutes', async () => {
    const org = await createOrg(server, { members: 1 });
    await confirmReached(org.admin, await raiseMayday(org.members[0]));
    await advanceEscalation(server, 120);
    const mail = await server.inbox.waitFor(
      ({ to, code }) => to === org.admin.identifier && !code,
    );
    expect(mail.subject).toBe('Critical alert in Turnout');
  });
});

describe('an open mayday', () => {
  test('stays open after every admin has acknowledged it', async () => {
    const mayday = await raiseMayday(sender);
    await acknowledge(admin, mayday);
    await acknowledge(secondAdmin, mayday);
    expect(await listOpenAlerts()).toMatchObject([{ id: mayday.id }]);
  });

  test('stays open after its sender goes off duty', async () => {
    const { id } = await raiseMayday(sender);
    await setDuty(sender, false);
    expect(await listOpenAlerts()).toMatchObject([{ id }]);
  });

  test('prevents an admin from setting the unit off duty', async () => {
    await raiseMayday(sender);
    await expect(endDutyAsAdmin(sender)).rejects.toMatchObject(
      refusal(409, 'mayday_open'),
    );
  });

  test('does not expose its roster to another member', async () => {
    const mayday = await raiseMayday(sender);
    await expect(rosterOf(member, mayday)).rejects.toMatchObject({
      status: 403,
    });
  });
});

describe('clearing a mayday', () => {
  test.each([
    ['its sender', () => sender],
    ['an admin', () => secondAdmin],
  ])('as %s ends it and unmarks the unit', async (_, getPerson) => {
    await endAlert(getPerson(), await raiseMayday(sender));
    expect(await listOpenAlerts()).toEqual([]);
    expect(await findUnit(sender)).toMatchObject({ maydayId: null });
  });

  test('by clientId works for a sender who never got the reply', async () => {
    const clientId = randomUUID();
    await raiseMayday(sender, clientId);
    await sender.call('clearMayday', { body: { clientId } });
    expect(await listOpenAlerts()).toEqual([]);
  });

  test('as another member is refused', async () => {
    const mayday = await raiseMayday(sender);
    await expect(endAlert(member, mayday)).rejects.toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  test("by another member's clientId changes nothing", async () => {
    const clientId = randomUUID();
    await raiseMayday(sender, clientId);
    await member.call('clearMayday', { body: { clientId } });
    expect(await listOpenAlerts()).toHaveLength(1);
  });

  test('lets an admin set the unit off duty', async () => {
    await endAlert(admin, await raiseMayday(sender));
    await endDutyAsAdmin(sender);
    expect(await findUnit(sender)).toBeUndefined();
  });

  test('is not undone by a late retry of either hold', async () => {
    const clientIds = [randomUUID(), randomUUID()];
    const raiseAll = () =>
      Promise.all(clientIds.map(clientId => raiseMayday(sender, clientId)));
    const [mayday] = await raiseAll();
    await endAlert(admin, mayday);
    await raiseAll();
    expect(await listOpenAlerts()).toEqual([]);
  });

  test('allows a new one', async () => {
    await endAlert(sender, await raiseMayday(sender));
    await raiseMayday(sender);
    expect(await listOpenAlerts()).toHaveLength(1);
  });

  test('works after its sender has left the organization', async () => {
    const formerMember = await join(admin, await signIn(server));
    const mayday = await raiseMayday(formerMember);
    await formerMember.call('leaveOrg');
    expect(await listOpenAlerts()).toHaveLength(1);
    await endAlert(admin, mayday);
    expect(await listOpenAlerts()).toEqual([]);
  });
});

test('a relay alerts neither the unit in distress nor the admin who relays it', async () => {
  const mayday = await raiseMayday(sender);

  const relay = await send(admin, await openBroadcast(admin), 'MAYDAY', {
    kind: 'alert',
    relayOf: mayday.id,
  });

  const { roster } = await rosterOf(admin, relay);
  expect(new Set(roster.map(({ userId }) => userId))).toEqual(
    new Set([secondAdmin.userId, member.userId]),
  );
});
