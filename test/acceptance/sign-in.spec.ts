import type { Page } from '@playwright/test';
import { createOrg, newAddress } from '../support/api';
import { expect, field, finishFirstRun, tab, test } from './support';

async function requestCode(page: Page, identifier: string) {
  await field(page, 'Phone or e-mail').fill(identifier);
  await field(page, 'Phone or e-mail').press('Enter');
}

test('an invalid address shows an error until it is edited', async ({
  openPhone,
}) => {
  const { page } = await openPhone();

  await requestCode(page, 'chief@');
  await expect(page.getByRole('alert')).toContainText('e-mail address');
  await page.keyboard.type('example.org');

  await expect(field(page, 'Phone or e-mail')).toHaveValue('chief@example.org');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an unreachable server shows an error and keeps the address', async ({
  openPhone,
}) => {
  const { page } = await openPhone(undefined, { network: 'airplane' });

  await requestCode(page, 'chief@example.org');

  await expect(page.getByRole('alert')).toContainText(
    'Cannot reach the server',
  );
  await expect(field(page, 'Phone or e-mail')).toHaveValue('chief@example.org');
});

test('a wrong code shows an error, and typing the right one replaces it', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  const address = newAddress();
  await requestCode(page, address);
  const code = await server.inbox.takeCode(address);
  const wrongCode = code === '000000' ? '111111' : '000000';

  await field(page, 'Sign-in code').fill(wrongCode);
  await expect(page.getByRole('alert')).toContainText('code is not right');
  await expect(field(page, 'Sign-in code')).toHaveValue(wrongCode);
  await phone.expectAccessible();
  await page.keyboard.type(code);

  await expect(field(page, 'Name')).toBeVisible();
});

test('an expired code shows that it has expired', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone();
  const address = newAddress();
  await requestCode(page, address);
  const code = await server.inbox.takeCode(address);
  await server.database.query(
    'update codes set expires_at = now() - $1::interval',
    ['1 second'],
  );

  await field(page, 'Sign-in code').fill(code);

  await expect(page.getByRole('alert')).toContainText('code has expired');
});

test('an address with capitals and spaces signs in to the existing account', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const phone = await openPhone();

  await phone.signIn(` ${admin.identifier.toUpperCase()} `);

  await expect(tab(phone.page, 'Map')).toBeVisible();
});

test('a formatted phone number signs in with the code from a text', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone();

  await requestCode(page, '(312) 555-0163');
  await field(page, 'Sign-in code').fill(
    await server.inbox.takeCode('+13125550163'),
  );

  await expect(page.getByText('Signed in as +13125550163')).toBeVisible();
});

test('the first-run form shows an error for each invalid field', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ identifier: newAddress() });

  await finishFirstRun(page, '   ', 'THIRTEEN-LONG');

  await expect(page.getByRole('alert')).toContainText([
    'required',
    'at most 12 characters',
  ]);
  await expect(field(page, 'Callsign')).toHaveValue('THIRTEEN-LONG');
});
