import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrg, join, signIn } from '../support/api';
import { startServer, type TestServer } from '../support/server';
import { connect } from '../support/socket';
import { report, setDuty, unitsOf } from '../support/units';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function station() {
  const { org, admin, members } = await createOrg(server, { members: 1 });
  return { org, admin, phone: members[0] };
}

const secondDevice = ({ identifier }) => signIn(server, { identifier });

describe('duty', () => {
  test('lists a unit from going on duty until going off, and records both', async () => {
    const { admin, phone } = await station();
    const first = await setDuty(phone, true);
    expect(await setDuty(phone, true)).toEqual(first);
    expect(await unitsOf(admin)).toMatchObject([
      { userId: phone.userId, callsign: 'M-1', status: 'available', fix: null },
    ]);

    await setDuty(phone, false);
    expect(await unitsOf(admin)).toEqual([]);
    const { entries } = await admin.call('listAudit', {
      query: { category: 'duty' },
    });
    expect(entries.map(({ action }) => action)).toEqual([
      'duty_ended',
      'duty_started',
    ]);
  });

  test('tells only the person themselves which device reports', async () => {
    const { admin, phone } = await station();
    const desk = await connect(server, admin);
    const tablet = await connect(server, await secondDevice(phone));
    await setDuty(phone, true);
    await Promise.all([desk.flush(), tablet.flush()]);
    expect(tablet.events('duty')[0].duty.deviceId).toBe(phone.deviceId);
    expect(desk.events('duty')[0].duty.deviceId).toBeNull();
  });

  test('ends on all devices when any of them goes off duty', async () => {
    const { phone } = await station();
    await setDuty(phone, true);
    await setDuty(await secondDevice(phone), false);
    await expect(report(phone, 41)).rejects.toMatchObject({
      reason: 'off_duty',
    });
  });

  test('drops what a tablet queued before its owner worked a shift by phone', async () => {
    const { admin, phone } = await station();
    const tablet = await secondDevice(phone);
    await setDuty(phone, true);
    const { changedAt } = await setDuty(phone, false);

    const body = { onDuty: true, sharing: true, seenAt: null };
    expect(await tablet.attempt('setDuty', { body })).toMatchObject({
      status: 409,
      body: { reason: 'duty_changed' },
    });
    await expect(report(tablet, 41)).rejects.toThrow('off_duty');
    expect(await unitsOf(admin)).toEqual([]);

    await tablet.call('setDuty', { body: { ...body, seenAt: changedAt } });
    expect(await unitsOf(admin)).toHaveLength(1);
  });

  test('takes a run of changes that one device queued from the same state', async () => {
    const { phone } = await station();
    for (const onDuty of [true, false, true]) {
      const body = { onDuty, sharing: true, seenAt: null };
      expect(await phone.call('setDuty', { body })).toMatchObject({ onDuty });
    }
  });

  test('is held in one organization at a time, even when two devices race', async () => {
    const { org: home, admin: chief, phone } = await station();
    const { org: away, admin: neighbour } = await createOrg(server);
    await setDuty(phone, true);
    await report(phone, 41);
    await join(neighbour, phone, { role: 'guest' });

    await setDuty(phone, true);
    expect(await unitsOf(chief)).toEqual([]);
    expect(await unitsOf(neighbour)).toMatchObject([{ fix: null }]);

    await setDuty(phone, false);
    const body = { onDuty: true, sharing: true };
    const tablet = await secondDevice(phone);
    const replies = await Promise.all([
      phone.attempt('setDuty', { body, orgId: home.id }),
      tablet.attempt('setDuty', { body, orgId: away.id }),
    ]);
    expect(replies.every(({ status }) => status < 500)).toBe(true);
    expect([
      ...(await unitsOf(chief)),
      ...(await unitsOf(neighbour)),
    ]).toHaveLength(1);
  });

  test('can be ended by an admin, unless a mayday is open', async () => {
    const { admin, phone } = await station();
    const params = { userId: phone.userId };
    const body = { clientId: randomUUID() };
    const { changedAt: seenAt } = await setDuty(phone, true);
    await phone.call('raiseMayday', { body });
    await expect(admin.call('endMemberDuty', { params })).rejects.toThrow(
      'mayday_open',
    );

    await phone.call('clearMayday', { body });
    await admin.call('endMemberDuty', { params });
    expect(await unitsOf(admin)).toEqual([]);
    await expect(
      phone.call('setDuty', { body: { onDuty: true, sharing: false, seenAt } }),
    ).rejects.toThrow('duty_changed');
    await expect(
      admin.call('endMemberDuty', { params: { userId: randomUUID() } }),
    ).rejects.toThrow('not_found');
  });
});

describe('unit status', () => {
  const choose = (unit, status, agoMs = 0) =>
    unit.call('setStatus', {
      body: { status, at: new Date(Date.now() - agoMs).toISOString() },
    });

  test('needs duty, and starts each shift as available', async () => {
    const { phone } = await station();
    await expect(choose(phone, 'on_scene')).rejects.toThrow('off_duty');
    await setDuty(phone, true);
    await choose(phone, 'on_scene');
    expect((await setDuty(phone, true, false)).status).toBe('on_scene');
    await setDuty(phone, false);
    expect((await setDuty(phone, true)).status).toBe('available');
  });

  test('keeps a choice that was queued with the start of the shift, but none older than the last', async () => {
    const { phone } = await station();
    await setDuty(phone, true);
    expect((await choose(phone, 'en_route', 60_000)).status).toBe('en_route');
    expect((await choose(phone, 'on_scene', 30_000)).status).toBe('on_scene');
    expect((await choose(phone, 'en_route', 60_000)).status).toBe('on_scene');
  });

  test('is never dated in the future', async () => {
    const { phone } = await station();
    await setDuty(phone, true);
    const { statusAt } = await choose(phone, 'en_route', -3_600_000);
    expect(Date.parse(statusAt)).toBeLessThanOrEqual(Date.now());
    expect((await choose(phone, 'on_scene')).status).toBe('on_scene');
  });
});
