import { describe, expect, test, vi } from 'vitest';
import { createOrg, join } from '../support/api';
import { isLive, signInPhone, waitUntil } from '../support/headless';
import { relaunchPhone, setUpServerFixture } from './support/server-fixture';

const fixture = setUpServerFixture();
const station = { lat: 41.8781, lng: -87.6298 };
const home = { lat: 41.923, lng: -87.6298 };

async function createMemberAtStation() {
  const {
    admin,
    members: [member],
  } = await createOrg(fixture.server, { members: 1 });
  const phone = await fixture.createPhone(member);
  phone.moveTo(station);
  const fetchUnits = async () => (await admin.call('listUnits')).units;
  return { admin, member, phone, fetchUnits };
}

async function createOnDutyMember() {
  const setup = await createMemberAtStation();
  await setup.phone.client.duty.goOnDuty();
  await setup.phone.waitForEmptyOutbox();
  return setup;
}

describe('one user with a phone and a tablet 5 km apart', () => {
  async function createTwoDevices() {
    const setup = await createMemberAtStation();
    const tablet = await fixture.createPhone(setup.member);
    tablet.moveTo(home);
    return { ...setup, tablet };
  }

  test('only the device that last went on duty reports', async () => {
    const { phone, tablet, fetchUnits } = await createTwoDevices();
    await tablet.client.duty.goOnDuty();
    await expect.poll(fetchUnits).toMatchObject([{ fix: home }]);

    await phone.client.duty.goOnDuty();
    await expect.poll(() => tablet.isWatched()).toBe(false);
    phone.moveTo(station);
    tablet.moveTo(home);
    await expect.poll(fetchUnits).toMatchObject([{ fix: station }]);
  });

  test('going off duty on one device stops tracking on the other', async () => {
    const { phone, tablet } = await createTwoDevices();
    await phone.client.duty.goOnDuty();
    await waitUntil(() => tablet.client.duty.current.onDuty);
    expect(phone.isWatched()).toBe(true);

    tablet.client.duty.goOffDuty();
    await expect.poll(() => phone.isWatched()).toBe(false);
  });

  test('"on duty" queued on the offline tablet is dropped after a whole shift on the phone', async () => {
    const { phone, tablet, fetchUnits } = await createTwoDevices();
    const sendFix = vi.spyOn(tablet.client.connection, 'sendFix');
    tablet.setNetwork({ connected: false });
    await tablet.client.duty.goOnDuty();

    await phone.client.duty.goOnDuty();
    await phone.waitForEmptyOutbox();
    phone.client.duty.goOffDuty();
    await phone.waitForEmptyOutbox();

    tablet.setNetwork();
    await tablet.waitForEmptyOutbox();
    expect(await fetchUnits()).toEqual([]);
    expect(tablet.isWatched()).toBe(false);
    expect(sendFix).not.toHaveBeenCalled();
    expect(tablet.getState('session').notice.error.reason).toBe('duty_changed');
  });
});

describe('a map viewer that reconnects', () => {
  async function createViewer() {
    const { admin, phone } = await createOnDutyMember();
    const viewer = await fixture.createPhone(admin);
    const getFixes = () => [...viewer.getState('positions').fixes.values()];
    viewer.client.positions.show();
    await waitUntil(() => getFixes().length === 1);
    return { phone, viewer, getFixes };
  }

  test('receives each fix with its original timestamp', async () => {
    const { viewer, getFixes } = await createViewer();
    const [originalFix] = getFixes();
    viewer.proxy.cutConnections();
    await waitUntil(() => getFixes()[0] !== originalFix);
    expect(getFixes()).toEqual([originalFix]);
  });

  test('drops a unit that went off duty in the meantime', async () => {
    const { phone, viewer, getFixes } = await createViewer();
    viewer.setNetwork({ connected: false });
    phone.client.duty.goOffDuty();
    await phone.waitForEmptyOutbox();
    viewer.setNetwork();
    await waitUntil(() => isLive(viewer));
    expect(getFixes()).toEqual([]);
  });
});

test('tracking resumes after a relaunch', async () => {
  const { phone, fetchUnits } = await createOnDutyMember();
  const relaunched = await relaunchPhone(phone);
  relaunched.moveTo(home);
  await expect.poll(fetchUnits).toMatchObject([{ fix: home }]);
});

test('tracking continues after switching to another organization', async () => {
  const { member, phone, fetchUnits } = await createOnDutyMember();
  const other = await createOrg(fixture.server);
  await join(other.admin, member);
  await waitUntil(() => phone.getState('session').memberships.length === 2);
  phone.client.account.switchOrg(other.org.id);
  phone.moveTo(home);
  await expect.poll(fetchUnits).toMatchObject([{ fix: home }]);
});

test("tracking stops when an admin ends the member's duty", async () => {
  const { admin, member, phone } = await createOnDutyMember();
  expect(phone.isWatched()).toBe(true);
  await admin.call('endMemberDuty', { params: { userId: member.userId } });
  await expect.poll(() => phone.isWatched()).toBe(false);
});

test('going off duty offline, after moving duty to another organization, also ends the first shift', async () => {
  const { member, phone, fetchUnits } = await createOnDutyMember();
  const other = await createOrg(fixture.server);
  await join(other.admin, member);
  await waitUntil(() => phone.getState('session').memberships.length === 2);

  phone.setNetwork({ connected: false });
  await phone.client.duty.goOnDuty(other.org.id);
  phone.client.duty.goOffDuty();
  phone.setNetwork();
  await phone.waitForEmptyOutbox();

  expect(await fetchUnits()).toEqual([]);
});

test('a permission prompt answered after sign-out starts no tracking at the next sign-in', async () => {
  const { member, phone } = await createMemberAtStation();
  phone.setPermission('unasked');
  phone.client.device.location.requestPermission = async () => {
    await phone.client.session.signOut();
    phone.setPermission('precise');
    return 'precise';
  };
  const watch = vi.spyOn(phone.client.device.location, 'watch');

  await phone.client.duty.goOnDuty();
  await signInPhone(phone, fixture.server.inbox, member.identifier);

  expect(watch).not.toHaveBeenCalled();
});

test('"on duty" queued before a remote sign-out is not sent at the next sign-in', async () => {
  const { member, phone, fetchUnits } = await createMemberAtStation();
  phone.setNetwork({ connected: false });
  await phone.client.duty.goOnDuty();
  await member.call('signOutDevice', {
    params: { id: phone.getState('session').deviceId },
  });
  phone.setNetwork();
  await waitUntil(() => phone.getState('session').phase === 'signedOut');

  await signInPhone(phone, fixture.server.inbox, member.identifier);
  await phone.waitForEmptyOutbox();

  expect(await fetchUnits()).toEqual([]);
});
