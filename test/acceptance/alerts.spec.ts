import { startRollCall } from '../support/alerts';
import { createOrg } from '../support/api';
import {
  acknowledge,
  confirmReached,
  endAlert,
  openBroadcast,
  rosterOf,
  send,
  sendAlert,
} from '../support/comms';
import { setDuty } from '../support/units';
import { button, expect, field, test } from './support';
import {
  clickDialogButton,
  getDialog,
  getPinnedAlerts,
  getRosterRow,
} from './support/alerts';
import { getUnitCard } from './support/map';

test('an alert covers an open sheet, which Escape does not reveal', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const { page } = await openPhone(members[0], { path: '/comms' });
  await button(page, 'New').click();

  await sendAlert(admin, 'Evacuate');
  await expect(getDialog(page, 'Critical alert')).toBeVisible();
  await page.keyboard.press('Escape');
  await clickDialogButton(page, 'Critical alert', 'Acknowledge');

  await expect(getDialog(page, 'New')).toBeVisible();
});

test('unacknowledged alerts return after a relaunch, oldest first', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  await sendAlert(admin, 'Enter');
  await sendAlert(admin, 'Evacuate');
  const phone = await openPhone(members[0]);
  const alertScreen = getDialog(phone.page, 'Critical alert');
  await expect(alertScreen).toContainText('1 more alert follows');

  await phone.openApp();

  await expect(alertScreen).toContainText('Enter');
  await button(phone.page, 'Acknowledge').click();
  await expect(alertScreen).toContainText('Evacuate');
});

test('a late alert shows its age before its text', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const createdAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
  await send(admin, await openBroadcast(admin), 'Evacuate', {
    kind: 'alert',
    createdAt,
  });

  const { page } = await openPhone(members[0]);

  await expect(getDialog(page, 'Critical alert')).toContainText(
    /Written 2 h ago.*Evacuate/,
  );
});

test('an acknowledged alert stays pinned in Comms until it ends', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 2 });
  const alert = await sendAlert(admin, 'Evacuate');
  const { page } = await openPhone(members[0], { path: '/comms' });

  await button(page, 'Acknowledge').click();
  await expect(getPinnedAlerts(page)).toContainText(
    /Evacuate.*You acknowledged/,
  );

  await endAlert(admin, alert);
  await expect(getPinnedAlerts(page)).toBeHidden();
});

test('an answer changed to "Need help" offline is flagged until it is sent', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  await setDuty(members[0], true);
  const rollCall = await startRollCall(admin);
  const phone = await openPhone(members[0], { path: '/comms' });
  const warning = phone.page.getByRole('alert', { name: 'Your call for help' });
  await clickDialogButton(phone.page, 'Roll call', 'OK');

  await phone.set({ network: 'airplane' });
  await button(phone.page, 'I need help').click();
  await expect(warning).toContainText('Not sent yet: use your radio');

  await phone.set({ network: 'good' });
  await expect(warning).toBeHidden();
  await expect
    .poll(() => rosterOf(admin, rollCall))
    .toMatchObject({ roster: [{ answer: 'need_help' }] });
});

test.describe('the roster', () => {
  async function openRoster(server, openPhone) {
    const { admin, members } = await createOrg(server, { members: 2 });
    const alert = await sendAlert(admin, 'Evacuate');
    const phone = await openPhone(admin, { path: `/comms/alerts/${alert.id}` });
    return { member: members[0], alert, phone, page: phone.page };
  }

  test('follows a recipient from not reached to acknowledged', async ({
    server,
    openPhone,
  }) => {
    const { member, alert, phone, page } = await openRoster(server, openPhone);
    const row = getRosterRow(page, 'Member 1');
    await expect(row).toContainText('Not on their device');

    await confirmReached(member, alert);
    await expect(row).toContainText(/On their device \d\d:\d\d:\d\d/);

    await acknowledge(member, alert);
    await expect(row).toContainText(/Acknowledged \d\d:\d\d:\d\d/);
    await phone.expectAccessible();
  });

  test('messages and locates a recipient', async ({ server, openPhone }) => {
    const { member, page } = await openRoster(server, openPhone);
    await setDuty(member, true);

    await button(page, 'Message Member 1').click();
    await expect(field(page, 'Message')).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Locate Member 1').click();
    await expect(getUnitCard(page, 'M-1')).toBeVisible();
  });

  test('ends an alert even when opened offline', async ({
    server,
    openPhone,
  }) => {
    const { admin } = await createOrg(server, { members: 1 });
    const alert = await sendAlert(admin, 'Evacuate');
    const phone = await openPhone(admin, { path: '/comms' });
    const tallyLink = button(phone.page, '0 of 1 acknowledged');
    await expect(tallyLink).toBeVisible();
    await phone.set({ network: 'airplane' });

    await tallyLink.click();
    await button(phone.page, 'End alert').click();
    await clickDialogButton(phone.page, 'End this alert?', 'End alert');
    await phone.set({ network: 'good' });

    await expect
      .poll(() => rosterOf(admin, alert))
      .toMatchObject({ alert: { endedAt: expect.any(String) } });
  });
});
