import type { Page } from '@playwright/test';
import { createOrg, signIn } from '../support/api';
import {
  button,
  createPair,
  dutySwitch,
  expect,
  field,
  sendText,
  tab,
  test,
} from './support';
import { readStoredData } from './support/storedData';

const confirmSignOut = (page: Page) =>
  page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

test('signing out ends duty', async ({ server, openPhone }) => {
  const { admin, member } = await createPair(server);
  const { page } = await openPhone(member, { path: '/settings' });
  const listUnits = async () => (await admin.call('listUnits')).units;
  await dutySwitch(page).click();
  await expect.poll(listUnits).toHaveLength(1);

  await button(page, 'Sign out').click();
  await confirmSignOut(page);

  await expect.poll(listUnits).toEqual([]);
});

test('signing out offline warns of unsent messages and clears the device', async ({
  server,
  openPhone,
}) => {
  const { member, path } = await createPair(server);
  const phone = await openPhone(member, { path });
  const { page } = phone;
  await expect(field(page, 'Message')).toBeVisible();
  await phone.set({ network: 'airplane' });
  await sendText(page, 'Never sent');
  await expect.poll(() => readStoredData(page)).toContain('Never sent');

  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 message has not been sent',
  );
  await confirmSignOut(page);

  await expect(field(page, 'Phone or e-mail')).toBeVisible();
  expect(await readStoredData(page)).not.toMatch(
    /Never sent|Lakeside County|Member 1/,
  );
});

test('a lost device is signed out from the device list', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const lostDevice = await signIn(server, {
    identifier: admin.identifier,
    deviceName: 'Lost tablet',
  });
  const { page } = await openPhone(admin, { path: '/settings/devices' });

  await button(page, 'Sign out Lost tablet').click();
  await confirmSignOut(page);

  await expect(page.getByText('Lost tablet')).toHaveCount(0);
  expect((await lostDevice.attempt('getMe')).status).toBe(401);
});

test('a device that is signed out remotely returns to Sign-in and says so', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin);
  await expect(page.getByText('No units on duty')).toBeVisible();
  const { devices } = await admin.call('listDevices');
  const { id } = devices.find(device => !device.current)!;

  await admin.call('signOutDevice', { params: { id } });

  await expect(page.getByRole('alert')).toContainText('You were signed out');
  expect(await readStoredData(page)).not.toContain('Lakeside County');
});

test('deleting the account signs out and ends its memberships', async ({
  server,
  openPhone,
}) => {
  const { admin, member } = await createPair(server);
  const { page } = await openPhone(member, { path: '/settings' });

  await button(page, 'Delete my account').click();
  await button(page, 'Delete').click();

  await expect(field(page, 'Phone or e-mail')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await admin.call('listMembers')).members).toMatchObject([
    { userId: admin.userId },
  ]);
});
