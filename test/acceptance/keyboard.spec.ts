import { createOrg } from '../support/api';
import { button, expect, field, test } from './support';

test('a sheet traps the focus, and Escape returns it to the opener', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, { path: '/settings' });
  const opener = button(page, /^Distance/);

  await opener.press('Enter');
  for (const control of [
    button(page, 'Close'),
    page.getByRole('radio', { name: 'Miles' }),
    page.getByRole('radio', { name: 'Kilometres' }),
    button(page, 'Close'),
  ]) {
    await expect(control).toBeFocused();
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(opener).toBeFocused();
});

test('Escape closes only the topmost of two dialogs', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, { path: '/admin/agencies' });
  await button(page, 'Add agency').press('Enter');
  await field(page, 'Agency name').fill('Fire');

  await page.keyboard.press('Escape');
  await expect(page.locator(':focus')).toContainText('Discard changes?');
  await page.keyboard.press('Escape');

  await expect(button(page, 'Stay')).toHaveCount(0);
  await expect(field(page, 'Agency name')).toHaveValue('Fire');
  await expect(field(page, 'Agency name')).toBeFocused();
});

test('the space bar toggles a switch', async ({ server, openPhone }) => {
  const { admin } = await createOrg(server);
  const { page } = await openPhone(admin, { path: '/settings' });
  const lowBandwidth = page.getByRole('switch', { name: 'Low-bandwidth mode' });

  await lowBandwidth.press('Space');

  await expect(lowBandwidth).toBeChecked();
});
