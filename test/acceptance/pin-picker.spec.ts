import { openDirect } from '../support/comms';
import { button, expect, field, test } from './support';
import { createOrgWithUnits, dragBy, offsetKm } from './support/map';

async function openPinPicker(openPhone, server) {
  const { admin, member } = await createOrgWithUnits(server, []);
  const { id } = await openDirect(admin, member);
  const { page } = await openPhone(member, { path: `/map/pick/${id}` });
  const fetchPin = async () =>
    (await admin.call('listMessages', { params: { id } })).messages[0]?.pin;
  return { page, fetchPin };
}

test('typed coordinates are sent exactly, wherever the map is', async ({
  openPhone,
  server,
}) => {
  const { page, fetchPin } = await openPinPicker(openPhone, server);
  await button(page, 'Center on me').click();
  await expect(page.getByText('41.87810, -87.62980')).toBeVisible();

  await page
    .getByRole('searchbox', { name: 'Type coordinates' })
    .fill('41,9; -87,7');
  await field(page, 'Label (optional)').fill('Staging');
  await button(page, 'Send pin').click();

  await expect
    .poll(fetchPin)
    .toEqual({ lat: 41.9, lng: -87.7, label: 'Staging' });
});

test('dragging the map down moves the pin north', async ({
  openPhone,
  server,
}) => {
  const { page, fetchPin } = await openPinPicker(openPhone, server);
  const map = page.getByRole('region', { name: 'Move it to put the pin' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await button(page, 'Center on me').click();
  await expect(map.getByText('500 ft')).toBeVisible();

  await dragBy(map, 0, 100);
  await expect(page.getByText('41.87810, -87.62980')).toHaveCount(0);
  await button(page, 'Send pin').click();

  await expect
    .poll(async () => (await fetchPin())?.lat)
    .toBeGreaterThan(offsetKm(0.2, 0).lat);
});
