import { createOrg } from '../support/api';
import { button, expect, field, test } from './support';

test('the profile form saves a trimmed name and an agency', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const agency = await admin.call('createAgency', {
    body: { name: 'Fire', color: '#DC2626' },
  });
  const { page } = await openPhone(admin, { path: '/settings' });

  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('  José   Núñez ');
  await button(page, /^Agency/).click();
  await page.getByRole('radio', { name: 'Fire' }).click();
  await button(page, 'Save').click();

  await expect(page.getByText('CMD · Fire')).toBeVisible();
  expect(await admin.call('getMe')).toMatchObject({
    user: { displayName: 'José Núñez' },
    memberships: [{ agencyId: agency.id }],
  });
});

test('leaving an edited form asks first, and staying keeps the edit', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, { path: '/settings/profile' });

  await field(page, 'Callsign').fill('E-12');
  await button(page, 'Back').click();
  await button(page, 'Stay').click();

  await expect(field(page, 'Callsign')).toHaveValue('E-12');
});

test('preferences persist across a restart', async ({ server, openPhone }) => {
  const { admin } = await createOrg(server);
  const phone = await openPhone(admin, { path: '/settings' });
  const { page } = phone;
  const lowBandwidth = page.getByRole('switch', { name: 'Low-bandwidth mode' });
  const darkTheme = page.getByRole('radio', { name: 'Dark' });
  const groupMessages = page.getByRole('switch', { name: 'Group messages' });

  await lowBandwidth.click();
  await darkTheme.click();
  await button(page, /^Coordinates/).click();
  await page.getByRole('radio', { name: 'USNG' }).click();
  await button(page, /^Notifications/).click();
  await groupMessages.click();
  await button(page, 'Back').click();
  await phone.expectAccessible();
  await page.reload();

  await expect(lowBandwidth).toBeChecked();
  await expect(darkTheme).toBeChecked();
  await expect(button(page, /^Coordinates/)).toContainText('USNG');
  await button(page, /^Notifications/).click();
  await expect(groupMessages).not.toBeChecked();
});

test('a phone for missed alerts is saved once its code is verified', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, { path: '/settings/phone' });

  await field(page, 'Mobile number').fill('(312) 555-0177');
  await button(page, 'Send code').click();
  await field(page, 'Verification code').fill(
    await server.inbox.takeCode('+13125550177'),
  );

  await expect(page.getByText('Verified number')).toBeVisible();
  expect((await admin.call('getMe')).user.alertPhone).toBe('+13125550177');
});

test.describe('readiness', () => {
  test('the prompt leads through each setting that would silence an alert', async ({
    server,
    openPhone,
  }) => {
    const { admin } = await createOrg(server);
    const phone = await openPhone(admin, {
      path: '/comms',
      readiness: { notifications: 'unasked', criticalSound: 'blocked' },
    });
    const { page } = phone;

    await expect(page.getByRole('alert')).toContainText(
      'Notifications are off',
    );
    await button(page, 'Allow').click();
    await expect(page.getByRole('alert')).toContainText(
      'Critical alerts can be silenced',
    );
    await button(page, 'Fix').click();
    await expect(page.getByText('1 thing needs attention')).toBeVisible();
    await phone.expectAccessible();
    await button(page, 'Fix: Do Not Disturb override').click();

    await expect(page.getByText('This device is ready')).toBeVisible();
  });

  test('a test alert sounds the alarm', async ({ server, openPhone }) => {
    const { admin } = await createOrg(server);
    const phone = await openPhone(admin, { path: '/settings/readiness' });

    await button(phone.page, 'Sound a test alert').click();

    await expect.poll(() => phone.get('sounding')).toBe(true);
  });
});
