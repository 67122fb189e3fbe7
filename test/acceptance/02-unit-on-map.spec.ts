import { dutySwitch, expect, test } from './support';
import { createOrgWithUnits, getMarker } from './support/map';

const withinOneInterval = { timeout: 30_000 };

test("a member's marker is on another user's map only while they are on duty", async ({
  openPhone,
  server,
}) => {
  const { admin, member } = await createOrgWithUnits(server, []);
  const responder = await openPhone(member);
  const viewer = await openPhone(admin);
  const marker = getMarker(viewer.page, 'M-1');

  await dutySwitch(responder.page).click();
  await expect(marker).toBeInViewport(withinOneInterval);

  await dutySwitch(responder.page).click();
  await expect(marker).toHaveCount(0, withinOneInterval);
  expect(await responder.get('locating')).toBe(false);
});
