import { createOrg } from '../support/api';
import { button, dutySwitch, expect, tab, test } from './support';
import {
  createOrgWithUnits,
  expectListedCallsigns,
  fetchUnits,
  getMarker,
  getUnitRow,
  offsetKm,
} from './support/map';

const getSharingSwitch = page =>
  page.getByRole('switch', { name: 'Share location in the background' });

const getStatusRadio = (page, name) =>
  page
    .getByRole('radiogroup', { name: 'My status' })
    .getByRole('radio', { name });

/** Returns once the server holds the member's first fix. */
async function openOnDutyPhone(openPhone, server, phoneOptions?) {
  const { admin, member } = await createOrgWithUnits(server, []);
  const phone = await openPhone(member, phoneOptions);
  await dutySwitch(phone.page).click();
  await expect(getMarker(phone.page, 'M-1 (you)')).toBeVisible();
  return { admin, phone, page: phone.page };
}

test.describe('duty and sharing', () => {
  test('the first shift explains tracking before the system asks for permission', async ({
    openPhone,
    server,
  }) => {
    const { member } = await createOrgWithUnits(server, []);
    const phone = await openPhone(member, { locationPermission: 'unasked' });
    await dutySwitch(phone.page).click();
    await expect(
      phone.page.getByText('going off duty erases it'),
    ).toBeVisible();
    expect(await phone.get('locationPermission')).toBe('unasked');

    await button(phone.page, 'Continue').click();
    await expect(getMarker(phone.page, 'M-1 (you)')).toBeVisible();
  });

  test('turning sharing off erases the fix and shows a banner', async ({
    openPhone,
    server,
  }) => {
    const { admin, phone, page } = await openOnDutyPhone(openPhone, server);
    await button(page, 'Duty & sharing').click();
    await phone.expectAccessible();
    await getSharingSwitch(page).click();
    await expect
      .poll(() => fetchUnits(admin))
      .toMatchObject([{ sharing: false, fix: null }]);
    await expect(
      page.getByText('Sharing off: others cannot see you'),
    ).toBeVisible();
  });

  test('a policy that forces sharing reaches a running phone and locks its switch', async ({
    openPhone,
    server,
  }) => {
    const { admin, phone, page } = await openOnDutyPhone(openPhone, server);
    await button(page, 'Duty & sharing').click();
    await getSharingSwitch(page).click();
    await expect.poll(() => phone.get('locating')).toBe(false);

    await admin.call('updatePolicy', { body: { forceSharingOnDuty: true } });

    await expect(getSharingSwitch(page)).toBeDisabled();
    await expect(getSharingSwitch(page)).toBeChecked();
    await expect.poll(() => phone.get('locating')).toBe(true);
  });

  test('the sheet reports approximate location', async ({
    openPhone,
    server,
  }) => {
    const { page } = await openOnDutyPhone(openPhone, server, {
      locationPermission: 'approximate',
    });
    await button(page, 'Duty & sharing').click();
    await expect(page.getByText('Approximate only')).toBeVisible();
  });

  test('the banner shows while system location is off mid-shift, then sharing resumes', async ({
    openPhone,
    server,
  }) => {
    const { phone, page } = await openOnDutyPhone(openPhone, server);
    const banner = page.getByText('Location off: others cannot see you');
    const marker = getMarker(page, 'M-1 (you)');

    await phone.set({ locationPermission: 'off' });
    await expect(banner).toBeVisible();
    await expect(marker).toHaveCount(0);

    await phone.set({ locationPermission: 'precise' });
    await expect(banner).toHaveCount(0);
    await expect(marker).toBeVisible();
  });

  test('a banner says when the receiver has only a stale fix', async ({
    openPhone,
    server,
  }) => {
    const position = offsetKm(0, 0);
    const { phone, page } = await openOnDutyPhone(openPhone, server, {
      position: { ...position, ageMs: 20 * 60_000 },
    });
    const banner = page.getByText('No GPS signal');
    await expect(banner).toBeVisible();
    await phone.set({ position });
    await expect(banner).toHaveCount(0);
  });

  test('going off duty offline stops the receiver and shows as unconfirmed until it is sent', async ({
    openPhone,
    server,
  }) => {
    const { admin, phone, page } = await openOnDutyPhone(openPhone, server);
    const banner = page.getByText('Going off duty is not confirmed yet');
    await phone.set({ network: 'airplane' });

    await dutySwitch(page).click();
    await expect(banner).toBeVisible();
    expect(await phone.get('locating')).toBe(false);

    await phone.set({ network: 'good' });
    await expect(banner).toHaveCount(0);
    expect(await fetchUnits(admin)).toEqual([]);
  });

  test('a guest has the Map tab only while the policy allows it', async ({
    openPhone,
    server,
  }) => {
    const { admin, guests } = await createOrg(server, { guests: 1 });
    const { page } = await openPhone(guests[0]);
    await dutySwitch(page).click();
    await expect(tab(page, 'Map')).toHaveCount(0);

    await admin.call('updatePolicy', { body: { guestsSeeMap: true } });
    await tab(page, 'Map').click();
    await expect(getMarker(page, 'G-1 (you)')).toBeVisible();

    await admin.call('updatePolicy', { body: { guestsSeeMap: false } });
    await expect(tab(page, 'Map')).toHaveCount(0);
  });
});

test.describe('unit status', () => {
  test('one tap shows it on the marker and in the list', async ({
    openPhone,
    server,
  }) => {
    const { page } = await openOnDutyPhone(openPhone, server);
    await getStatusRadio(page, 'En route').click();
    await expect(getMarker(page, 'M-1 (you)')).toHaveAccessibleName(/En route/);
    await expect(getUnitRow(page, 'M-1 (you)')).toContainText(
      'En route · <1 min',
    );
  });

  test('one chosen offline is marked unsent, and reaches the server on reconnecting', async ({
    openPhone,
    server,
  }) => {
    const { admin, phone, page } = await openOnDutyPhone(openPhone, server);
    await phone.set({ network: 'airplane' });
    await getStatusRadio(page, 'On scene').click();
    await expect(page.getByText('Status not sent yet')).toBeVisible();

    await phone.set({ network: 'good' });
    await expect
      .poll(() => fetchUnits(admin))
      .toMatchObject([{ status: 'on_scene' }]);
  });

  test('the status filter applies to the list and the map', async ({
    openPhone,
    server,
  }) => {
    const { admin } = await createOrgWithUnits(server, [
      { callsign: 'E-12', status: 'en_route', fix: offsetKm(0.1, 0) },
      { callsign: 'P-7', fix: offsetKm(-0.1, 0) },
    ]);
    const { page } = await openPhone(admin);
    await expect(getMarker(page, 'P-7')).toBeVisible();

    await button(page, 'Filter by status').click();
    await page.getByRole('checkbox', { name: 'En route' }).click();
    await button(page, 'Close').click();

    await expectListedCallsigns(page, ['E-12']);
    await expect(getMarker(page, 'P-7')).toHaveCount(0);
  });
});
