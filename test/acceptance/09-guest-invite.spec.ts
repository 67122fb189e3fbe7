import { createOrg, signIn } from '../support/api';
import { button, expect, tab, test } from './support';

test('a guest who scans a group’s QR code joins only that group, with no map and no broadcast', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const memberIds = members.map(member => member.userId);
  for (const title of ['Flood Liaison', 'Command Staff']) {
    await admin.call('openConversation', {
      body: { type: 'group', title, memberIds },
    });
  }

  const { page: adminPage } = await openPhone(admin, {
    path: '/admin/invites',
  });
  await adminPage.getByRole('radio', { name: 'Guest' }).click();
  await button(adminPage, /^Group/).click();
  await adminPage.getByRole('radio', { name: 'Flood Liaison' }).click();
  await button(adminPage, 'Create invite').click();
  const qrImage = await adminPage
    .getByRole('img', { name: 'QR code for invite' })
    .screenshot({ animations: 'disabled' });

  const guest = await signIn(server, { name: 'Lee Park' });
  const phone = await openPhone(guest);
  const { page } = phone;
  await button(page, 'Scan QR code').click();
  await phone.showToCamera(qrImage);
  await expect(page.getByText('Lakeside County')).toBeVisible();
  await expect(page.getByText('Guest', { exact: true })).toBeVisible();
  await expect(page.getByText('Group: Flood Liaison')).toBeVisible();
  expect((await guest.call('getMe')).memberships).toEqual([]);
  await button(page, 'Join').click();

  await expect(button(page, /Flood Liaison/)).toBeVisible();
  await expect(page.getByText('Command Staff')).toHaveCount(0);
  await expect(tab(page, 'Map')).toHaveCount(0);
  await expect(button(page, /^New/)).toHaveCount(0);
  await phone.openApp('/comms/broadcast');
  await expect(page).toHaveURL('/comms');
});
