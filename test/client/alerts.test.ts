import { describe, expect, test } from 'vitest';
import { startRollCall } from '../support/alerts';
import { createOrg, join } from '../support/api';
import {
  acknowledge,
  confirmReached,
  endAlert,
  rosterOf,
  sendAlert,
} from '../support/comms';
import { waitUntil } from '../support/headless';
import { setDuty } from '../support/units';
import { relaunchPhone, setUpServerFixture } from './support/server-fixture';

const fixture = setUpServerFixture();
const goOffline = phone => phone.setNetwork({ connected: false });

async function setUpMemberPhone() {
  const { admin, members } = await createOrg(fixture.server, { members: 1 });
  const [member] = members;
  return { admin, member, phone: await fixture.createPhone(member) };
}

describe('a critical alert', () => {
  async function setUpRingingPhone() {
    const setup = await setUpMemberPhone();
    const alert = await sendAlert(setup.admin, 'Evacuate');
    await waitUntil(setup.phone.isRinging);
    return { ...setup, alert };
  }

  const acknowledgeOnPhone = ({ client }) =>
    client.alerts.acknowledge(client.alerts.all[0]);

  test('is silenced on all devices when acknowledged on one', async () => {
    const { admin, members } = await createOrg(fixture.server, { members: 2 });
    const phone = await fixture.createPhone(members[0]);
    const tablet = await fixture.createPhone(members[0]);
    await sendAlert(admin, 'Evacuate');
    await waitUntil(() => phone.isRinging() && tablet.isRinging());
    acknowledgeOnPhone(phone);
    await expect.poll(tablet.isRinging).toBe(false);
    expect(tablet.notifications()).toEqual([]);
  });

  test('sounds again after a relaunch with no network', async () => {
    const { phone } = await setUpRingingPhone();
    expect((await relaunchPhone(phone, goOffline)).isRinging()).toBe(true);
  });

  test('acknowledged offline is counted after a relaunch', async () => {
    const { admin, phone, alert } = await setUpRingingPhone();
    goOffline(phone);
    acknowledgeOnPhone(phone);
    expect((await relaunchPhone(phone)).isRinging()).toBe(false);
    await expect
      .poll(() => rosterOf(admin, alert))
      .toMatchObject({ acknowledged: 1 });
  });

  test('that ended while the phone was offline is silenced on reconnecting', async () => {
    const { admin, phone, alert } = await setUpRingingPhone();
    goOffline(phone);
    await endAlert(admin, alert);
    phone.setNetwork();
    await expect.poll(phone.isRinging).toBe(false);
  });

  test('sounds for an organization that is not the active one', async () => {
    const { admin, member, phone } = await setUpMemberPhone();
    const other = await createOrg(fixture.server);
    await join(other.admin, member);
    await sendAlert(other.admin, 'Evacuate');
    await expect
      .poll(phone.notifications)
      .toMatchObject([
        { channel: 'critical', target: { orgId: other.org.id } },
      ]);
    expect(phone.getState('session').activeOrgId).toBe(admin.orgId);
  });
});

describe('a mayday', () => {
  const fetchAlerts = async admin => (await admin.call('listAlerts')).alerts;

  test('goes from queued to sent, delivered and acknowledged', async () => {
    const { admin, phone } = await setUpMemberPhone();
    const { alerts } = phone.client;
    const getPhase = () => alerts.ownMayday.phase;
    goOffline(phone);
    alerts.raiseMayday();
    expect(getPhase()).toBe('queued');
    phone.setNetwork();
    await expect.poll(getPhase).toBe('sent');
    await confirmReached(admin, alerts.ownMayday.alert);
    await expect.poll(getPhase).toBe('delivered');
    await acknowledge(admin, alerts.ownMayday.alert);
    await expect.poll(getPhase).toBe('acknowledged');
  });

  test('is sent without a pin when there is no fix', async () => {
    const { admin, phone } = await setUpMemberPhone();
    await phone.client.duty.goOnDuty();
    phone.client.alerts.raiseMayday();
    await expect
      .poll(() => fetchAlerts(admin))
      .toMatchObject([{ kind: 'mayday', pin: null }]);
  });

  test('raised offline is sent once after a relaunch', async () => {
    const { admin, phone } = await setUpMemberPhone();
    goOffline(phone);
    phone.client.alerts.raiseMayday();
    await (await relaunchPhone(phone)).waitForEmptyOutbox();
    expect(await fetchAlerts(admin)).toMatchObject([{ kind: 'mayday' }]);
  });

  test('cleared by an admin notifies its sender', async () => {
    const { admin, phone } = await setUpMemberPhone();
    phone.client.alerts.raiseMayday();
    await phone.waitForEmptyOutbox();
    await endAlert(admin, phone.client.alerts.ownMayday.alert);
    await expect
      .poll(phone.notifications)
      .toMatchObject([{ title: 'Your mayday was cleared' }]);
  });

  test('cleared by its sender raises no notification', async () => {
    const { phone } = await setUpMemberPhone();
    phone.client.alerts.raiseMayday();
    await phone.waitForEmptyOutbox();
    phone.client.alerts.clearOwnMayday();
    await phone.waitForEmptyOutbox();
    expect(phone.notifications()).toEqual([]);
  });

  test('cleared and raised again offline leaves a new one open', async () => {
    const { admin, phone } = await setUpMemberPhone();
    const { alerts } = phone.client;
    alerts.raiseMayday();
    await phone.waitForEmptyOutbox();
    goOffline(phone);
    alerts.clearOwnMayday();
    alerts.raiseMayday();
    phone.setNetwork();
    await phone.waitForEmptyOutbox();
    expect(await fetchAlerts(admin)).toMatchObject([
      { endedAt: null },
      { endedAt: expect.any(String) },
    ]);
  });

  test('held again offline is sent although an admin cleared the first meanwhile', async () => {
    const { admin, phone } = await setUpMemberPhone();
    const { alerts } = phone.client;
    alerts.raiseMayday();
    await phone.waitForEmptyOutbox();
    goOffline(phone);
    await endAlert(admin, alerts.ownMayday.alert);
    alerts.raiseMayday();
    phone.setNetwork();
    await phone.waitForEmptyOutbox();
    expect((await fetchAlerts(admin))[0].endedAt).toBeNull();
  });
});

describe('a "Need help" answer', () => {
  async function setUpHelpRequest() {
    const { admin, members } = await createOrg(fixture.server, { members: 1 });
    const [member] = members;
    const adminPhone = await fixture.createPhone(admin);
    await setDuty(member, true);
    const rollCall = await startRollCall(admin);
    await acknowledge(member, rollCall, 'need_help');
    return { member, adminPhone, rollCall };
  }

  test('notifies the admin', async () => {
    const { adminPhone, rollCall } = await setUpHelpRequest();
    await expect.poll(adminPhone.notifications).toMatchObject([
      {
        title: 'Roll call: 1 needs help',
        sound: true,
        target: { alertId: rollCall.id },
      },
    ]);
  });

  test('changed to "OK" dismisses its notification', async () => {
    const { member, adminPhone, rollCall } = await setUpHelpRequest();
    await waitUntil(() => adminPhone.notifications().length > 0);
    await acknowledge(member, rollCall, 'ok');
    await expect.poll(adminPhone.notifications).toEqual([]);
  });
});
