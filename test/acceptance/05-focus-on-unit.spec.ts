import { expect, test } from './support';
import {
  createOrgWithUnits,
  expectCentredOn,
  getUnitCard,
  getUnitRow,
  offsetKm,
} from './support/map';

test('tapping E-12 in the drawer centres the map on its last fix and opens its card', async ({
  openPhone,
  server,
}) => {
  const { member } = await createOrgWithUnits(server, [
    { callsign: 'E-12', agency: 'Fire', fix: { lat: 41.9, lng: -87.7 } },
    { callsign: 'P-7', agency: 'Police', fix: offsetKm(0, 0) },
  ]);
  const { page } = await openPhone(member);

  await getUnitRow(page, 'E-12').click();

  const card = getUnitCard(page, 'E-12');
  for (const text of [
    '41.90000, -87.70000',
    'Last update',
    'Message',
    'Share pin',
  ]) {
    await expect(card).toContainText(text);
  }
  await expectCentredOn(page, 'E-12');
});
