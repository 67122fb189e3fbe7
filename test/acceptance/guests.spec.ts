import { createOrg } from '../support/api';
import { dutySwitch, expect, tab, test } from './support';

test('a guest with no map goes on duty and is seen by members', async ({
  server,
  openPhone,
}) => {
  const { admin, guests } = await createOrg(server, { guests: 1 });
  const { page } = await openPhone(guests[0]);

  await dutySwitch(page).click();

  await expect
    .poll(async () => (await admin.call('listUnits')).units)
    .toMatchObject([{ callsign: 'G-1', fix: { lat: expect.any(Number) } }]);
});

test('changing guestsSeeMap shows and hides a guest’s map and positions without a reload', async ({
  server,
  openPhone,
}) => {
  const { admin, guests } = await createOrg(server, { guests: 1 });
  await admin.call('setDuty', { body: { onDuty: true, sharing: true } });
  await admin.call('reportFix', {
    body: {
      lat: 41.88,
      lng: -87.63,
      accuracyM: 5,
      recordedAt: new Date().toISOString(),
    },
  });
  const { page } = await openPhone(guests[0]);
  const countFixes = () =>
    page.evaluate(() => window.client.stores.positions.getState().fixes.size);
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await admin.call('updatePolicy', { body: { guestsSeeMap: true } });
  await tab(page, 'Map').click();
  await expect.poll(countFixes).toBe(1);

  await admin.call('updatePolicy', { body: { guestsSeeMap: false } });
  await expect(tab(page, 'Map')).toHaveCount(0);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect.poll(countFixes).toBe(0);
});
