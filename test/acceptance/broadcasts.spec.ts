import { createAgency } from '../support/alerts';
import { createOrg, join, signIn } from '../support/api';
import { openBroadcast, openGroup, textsIn } from '../support/comms';
import { button, expect, field, messagesWith, test } from './support';
import {
  clickDialogButton,
  composeCriticalAlert,
  getDialog,
} from './support/alerts';

const path = '/comms/broadcast';
const singleRecipientTitle = 'Send a critical alert to 1 person?';

test('a broadcast to one agency is confirmed with its true audience', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 2, guests: 1 });
  const fireId = await createAgency(admin, 'Fire', [members[0]]);
  const phone = await openPhone(admin, { path });
  const { page } = phone;

  await page.getByRole('checkbox', { name: 'Fire' }).click();
  await field(page, 'Message').fill('Hydrant out at 5th');
  await phone.expectAccessible();
  await button(page, 'Send broadcast').click();
  const title = 'Send a broadcast to 1 person?';
  await expect(getDialog(page, title)).toContainText('1 guest will not get it');
  await clickDialogButton(page, title, 'Send');

  await expect(messagesWith(page, 'Hydrant')).toContainText('Sent');
  const broadcast = await openBroadcast(admin, [fireId]);
  expect(await textsIn(members[0], broadcast)).toEqual(['Hydrant out at 5th']);
  expect(await textsIn(members[1], broadcast)).toEqual([]);
});

test('an empty audience is refused before sending', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, { path });
  const errors = page.getByText('Nobody would receive this');
  await expect(errors).toHaveCount(1);

  await composeCriticalAlert(page, 'Evacuate');

  await expect(errors).toHaveCount(2);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a critical alert in a group reaches its guest', async ({
  server,
  openPhone,
}) => {
  const { admin, guests } = await createOrg(server, { guests: 1 });
  const group = await openGroup(admin, guests);
  const [{ page }, guestPhone] = await Promise.all([
    openPhone(admin, { path: `/comms/${group.id}` }),
    openPhone(guests[0]),
  ]);

  await button(page, /options/i).click();
  await button(page, /^Critical alert/).click();
  await field(page, 'Message').fill('Gas leak');
  await button(page, 'Send critical alert').click();
  await clickDialogButton(page, singleRecipientTitle, 'Send');

  await expect(getDialog(guestPhone.page, 'Critical alert')).toContainText(
    'Gas leak',
  );
});

test('an alert that is withdrawn while queued is never sent', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server, { members: 1 });
  const phone = await openPhone(admin, { path });
  const { page } = phone;
  await queueAlertOffline(phone);
  await expect(
    page.getByRole('alert', { name: 'Critical alert' }),
  ).toContainText('Still queued: use your radio');

  await button(page, 'Withdraw').click();
  await clickDialogButton(page, 'Withdraw this?', 'Withdraw');
  await phone.set({ network: 'good' });

  await page.waitForFunction(() => window.client.outbox.items.length === 0);
  expect((await admin.call('listAlerts')).alerts).toEqual([]);
});

test('a queued alert shows as failed when its sender is no longer an admin', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const sender = await join(admin, await signIn(server, { name: 'Deputy' }), {
    role: 'admin',
  });
  const phone = await openPhone(sender, { path });
  const { page } = phone;
  await queueAlertOffline(phone);

  await admin.call('updateMember', {
    params: { userId: sender.userId },
    body: { role: 'member' },
  });
  await phone.set({ network: 'good' });

  await expect(
    page.getByRole('alert', { name: 'Critical alert failed' }),
  ).toContainText(/admin/);
  await expect(messagesWith(page, 'Evacuate')).toContainText(/failed/i);
});

async function queueAlertOffline(phone) {
  await expect(phone.page.getByText('1 recipient')).toBeVisible();
  await phone.set({ network: 'airplane' });
  await composeCriticalAlert(phone.page, 'Evacuate');
  await clickDialogButton(phone.page, singleRecipientTitle, 'Send');
}
