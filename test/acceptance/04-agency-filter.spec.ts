import { expect, test } from './support';
import {
  createOrgWithUnits,
  expectListedCallsigns,
  getMap,
  getMarker,
  offsetKm,
} from './support/map';

test('the Fire chip leaves only Fire units in the list and on the map', async ({
  openPhone,
  server,
}) => {
  const { member } = await createOrgWithUnits(server, [
    { callsign: 'E-2', agency: 'Fire', fix: offsetKm(1, -1) },
    { callsign: 'P-7', agency: 'Police', fix: offsetKm(0, 0) },
    { callsign: 'E-12', agency: 'Fire', fix: offsetKm(-1, 1) },
  ]);
  const { page } = await openPhone(member);
  await expectListedCallsigns(page, ['E-2', 'E-12', 'P-7']);
  await expect(getMarker(page, 'P-7')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Fire' }).click();

  await expectListedCallsigns(page, ['E-2', 'E-12']);
  await expect(getMarker(page, 'P-7')).toHaveCount(0);
  await expect(getMap(page).getByRole('button', { name: 'Fire' })).toHaveCount(
    2,
  );
});
