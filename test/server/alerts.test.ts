import { routes } from '@turnout/contract';
import { readOpenAlerts } from '@turnout/server/src/alerts/alert-views';
import { ResponsesService } from '@turnout/server/src/alerts/responses.service';
import { Database } from '@turnout/server/src/database/database';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { createAgency } from '../support/alerts';
import { createOrg, join, signIn, type Person } from '../support/api';
import {
  acknowledge,
  confirmReached,
  endAlert,
  listed,
  openBroadcast,
  openGroup,
  refusal,
  removeMember,
  rosterOf,
  send,
  sendAlert,
  textsIn,
} from '../support/comms';
import { startServer, type TestServer } from '../support/server';
import { setDuty } from '../support/units';

let server: TestServer;
let admin: Person, deputy: Person, ann: Person, bob: Person, guest: Person;
let fireId: string;

const assign = ({ userId }: Person, agencyId: string | null) =>
  admin.call('updateMember', { params: { userId }, body: { agencyId } });

async function openFor({ userId }: Person, { id }: { id: string }) {
  const open = await readOpenAlerts(server.app.get(Database), userId);
  return open.find(alert => alert.id === id);
}

beforeAll(async () => {
  server = await startServer();
  const org = await createOrg(server, { members: 2, guests: 1 });
  [admin, ann, bob, guest] = [
    org.admin,
    org.members[0]!,
    org.members[1]!,
    org.guests[0]!,
  ];
  deputy = await join(admin, await signIn(server, { name: 'Deputy' }), {
    role: 'admin',
  });
  fireId = await createAgency(admin, 'Fire', [ann]);
});
afterAll(() => server.stop());

describe('a broadcast', () => {
  test('and a critical message are for admins alone', async () => {
    const adminOnly = refusal(403, 'admin_only');
    const broadcast = await openBroadcast(admin);
    await expect(openBroadcast(ann)).rejects.toMatchObject(adminOnly);
    await expect(send(ann, broadcast, 'Hi')).rejects.toMatchObject(adminOnly);
    await expect(
      sendAlert(ann, 'Hi', await openGroup(ann, [bob])),
    ).rejects.toMatchObject(adminOnly);
    await expect(textsIn(guest, broadcast)).rejects.toMatchObject(
      refusal(403, 'forbidden'),
    );
    expect(await listed(guest, broadcast)).toBeUndefined();
  });

  test('is not listed for a member outside its audience', async () => {
    const medic = await join(admin, await signIn(server));
    onTestFinished(() => removeMember(admin, medic));
    const toMedics = await openBroadcast(admin, [
      await createAgency(admin, 'EMS', [medic]),
    ]);

    await send(admin, toMedics, 'Restock at the station');

    expect(await listed(medic, toMedics)).toBeDefined();
    expect(await listed(bob, toMedics)).toBeUndefined();
  });

  test('keeps the recipients that it had when it was accepted', async () => {
    const toFire = await openBroadcast(admin, [fireId]);
    await send(admin, toFire, 'First');
    await Promise.all([assign(ann, null), assign(bob, fireId)]);
    await send(admin, toFire, 'Second');
    await Promise.all([assign(ann, fireId), assign(bob, null)]);

    expect(await textsIn(ann, toFire)).toEqual(['First']);
    expect(await textsIn(bob, toFire)).toEqual(['Second']);
    expect(await textsIn(deputy, toFire)).toEqual(['First', 'Second']);
    expect(await listed(ann, toFire)).toMatchObject({
      lastMessage: { text: 'First' },
      unreadCount: 1,
    });
  });

  test('that was overtaken reaches someone who joined after the alert that passed it', async () => {
    const toAll = await openBroadcast(admin);
    const createdAt = new Date(Date.now() - 1).toISOString();
    await sendAlert(admin, 'Evacuate', toAll);
    const recruit = await join(admin, await signIn(server));
    await send(admin, toAll, 'Welcome');
    await send(admin, toAll, 'Enter', { createdAt });
    expect(await textsIn(recruit, toAll)).toEqual(['Enter', 'Welcome']);
    await removeMember(admin, recruit);
  });

  test('to nobody, or to an unknown agency, is refused', async () => {
    const toNobody = await openBroadcast(admin, [
      await createAgency(admin, 'Marine'),
    ]);
    await expect(send(admin, toNobody, 'Hi')).rejects.toMatchObject(
      refusal(400, 'empty_audience'),
    );
    await expect(openBroadcast(admin, [randomUUID()])).rejects.toMatchObject(
      refusal(400, 'agency_unknown'),
    );
  });
});

describe('a critical alert', () => {
  test('names who has it, the unreached first, and counts each recipient once', async () => {
    const alert = await sendAlert(admin, 'Evacuate');
    const first = await acknowledge(ann, alert);
    await Promise.all(
      [ann, bob, bob, admin].map(person => confirmReached(person, alert)),
    );
    expect(await acknowledge(ann, alert)).toEqual(first);
    for (const other of [admin, guest]) {
      await expect(acknowledge(other, alert)).rejects.toMatchObject(
        refusal(403, 'not_a_recipient'),
      );
    }

    expect(
      routes.getRoster.reply.parse(await rosterOf(admin, alert)),
    ).toMatchObject({
      acknowledged: 1,
      recipients: 3,
      alert: { tally: { recipients: 3, reached: 2, acknowledged: 1 } },
      roster: [
        { userId: deputy.userId, state: 'not_reached' },
        { userId: bob.userId, state: 'reached' },
        { userId: ann.userId, state: 'acknowledged', ackAt: first.ackAt },
      ],
    });
    expect(await openFor(ann, alert)).toBeUndefined();
    expect(await openFor(bob, alert)).toMatchObject({
      addressed: true,
      tally: null,
      senderCallsign: 'CMD',
    });
  });

  test('lists on-duty recipients first among those not reached', async () => {
    await setDuty(bob, true);
    const { roster } = await rosterOf(admin, await sendAlert(admin, 'Report'));
    expect(roster[0]?.userId).toBe(bob.userId);
  });

  test('in a group reaches its guests, ends when all have it, and is hidden from other admins', async () => {
    const alert = await sendAlert(
      admin,
      'Gas leak',
      await openGroup(admin, [guest]),
    );
    const idsFor = async (person: Person) =>
      (await person.call('listAlerts')).alerts.map(({ id }) => id);
    expect(await idsFor(admin)).toContain(alert.id);
    expect(await idsFor(deputy)).not.toContain(alert.id);
    expect(await openFor(deputy, alert)).toBeUndefined();
    await expect(rosterOf(deputy, alert)).rejects.toMatchObject(
      refusal(404, 'not_found'),
    );
    expect(JSON.stringify(await deputy.call('listAudit'))).not.toContain(
      'Gas leak',
    );

    await acknowledge(guest, alert);
    expect(await openFor(admin, alert)).toBeUndefined();
  });

  test('is ended by an admin alone, and still records a late acknowledgement', async () => {
    const alert = await sendAlert(admin, 'Shelter');
    await expect(endAlert(ann, alert)).rejects.toMatchObject(
      refusal(403, 'forbidden'),
    );
    await Promise.all([endAlert(deputy, alert), endAlert(admin, alert)]);
    expect(await openFor(ann, alert)).toBeUndefined();
    await acknowledge(ann, alert);
    expect((await rosterOf(admin, alert)).acknowledged).toBe(1);
  });

  test('stops waiting for someone who is removed', async () => {
    const leaver = await join(admin, await signIn(server));
    const alert = await sendAlert(
      admin,
      'Report',
      await openGroup(admin, [ann, leaver]),
    );
    await confirmReached(leaver, alert);
    await acknowledge(ann, alert);
    await removeMember(admin, leaver);
    expect((await rosterOf(admin, alert)).alert).toMatchObject({
      endedAt: expect.any(String),
      tally: { recipients: 1, reached: 1, acknowledged: 1 },
    });
  });

  test('is listed newest first, in pages', async () => {
    const [older, newer] = [
      await sendAlert(admin, 'One'),
      await sendAlert(admin, 'Two'),
    ];
    const page = (before?: string) =>
      admin.call('listAlerts', { query: { before, limit: 1 } });
    expect(await page()).toMatchObject({
      alerts: [{ id: newer.id }],
      hasMore: true,
    });
    expect((await page(newer.id)).alerts).toMatchObject([{ id: older.id }]);
  });

  test('takes 3,000 reports and answers at once in a few batches', async () => {
    const { admin: chief, org } = await createOrg(server);
    const crowd = await server.database.query(
      `with people as (insert into users (display_name) select n from generate_series(1, 3000) n returning *)
       insert into memberships (org_id, user_id, role, slot)
       select $1, id, 'member', 10 + display_name::int from people
       returning org_id as "orgId", user_id as "userId", role, slot`,
      [org.id],
    );
    const alert = await sendAlert(chief, 'All call');
    const responses = server.app.get(ResponsesService);
    await Promise.all(
      crowd.flatMap(actor => [
        responses.confirmReached(actor, alert.id),
        responses.acknowledge(actor, alert.id),
      ]),
    );

    const { tally, endedAt } = (await rosterOf(chief, alert)).alert;
    expect(tally).toMatchObject({
      recipients: 3000,
      reached: 3000,
      acknowledged: 3000,
    });
    expect(tally?.revision).toBeLessThan(10);
    expect(endedAt).not.toBeNull();
  });
});
