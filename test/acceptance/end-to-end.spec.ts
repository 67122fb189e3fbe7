import { newAddress } from '../support/api';
import {
  button,
  createOrgOnScreen,
  dutySwitch,
  expect,
  finishFirstRun,
  joinByCode,
  messagesWith,
  sendText,
  tab,
  test,
} from './support';
import { getMarker } from './support/map';

const memberPhoneNumber = '+13125550187';

test('two new users get from sign-in to a conversation that survives a server restart', async ({
  server,
  openPhone,
}) => {
  const [adminPhone, memberPhone] = await Promise.all([
    openPhone(),
    openPhone(),
  ]);
  const adminPage = adminPhone.page;
  const memberPage = memberPhone.page;

  await test.step('the admin signs in by e-mail and creates an empty organization', async () => {
    await adminPhone.signIn(newAddress());
    await finishFirstRun(adminPage, 'Ann Reyes', 'BC-1');
    await createOrgOnScreen(adminPage, 'Harbor Fire District');
    await expect(
      adminPage.getByRole('heading', { name: 'No units on duty' }),
    ).toBeVisible();
    await tab(adminPage, 'Comms').click();
    await expect(adminPage.getByText('No conversations yet')).toBeVisible();
  });

  await test.step('the member signs in by SMS and joins with an invite code', async () => {
    await tab(adminPage, 'Settings').click();
    await adminPage.getByText('Invites', { exact: true }).click();
    await button(adminPage, 'Create invite').click();
    const qrLabel = await adminPage
      .getByRole('img', { name: 'QR code for invite' })
      .getAttribute('aria-label');
    await adminPhone.openApp('/map');

    await memberPhone.signIn(memberPhoneNumber);
    await finishFirstRun(memberPage, 'Ben Okafor', 'E-12');
    await joinByCode(memberPage, qrLabel!.slice(-6));
    await expect(
      memberPage.getByRole('heading', { name: 'No units on duty' }),
    ).toBeVisible();
  });

  await test.step('the admin sees the member’s marker only while the member is on duty', async () => {
    await dutySwitch(memberPage).click();
    await expect(getMarker(adminPage, 'E-12')).toBeInViewport();
    await dutySwitch(memberPage).click();
    await expect(getMarker(adminPage, 'E-12')).toHaveCount(0);
    expect(await memberPhone.get('locating')).toBe(false);
  });

  await test.step('a direct message arrives live', async () => {
    await tab(memberPage, 'Comms').click();
    await tab(adminPage, 'Comms').click();
    await button(adminPage, 'New').click();
    await adminPage.getByText('Direct', { exact: true }).click();
    await button(adminPage, /Ben Okafor/).click();
    await sendText(adminPage, 'Stage at Pier 4');
    await memberPage.getByText('Stage at Pier 4').click();
    await expect(messagesWith(memberPage, 'Stage at Pier 4')).toBeVisible();
  });

  await test.step('both clients reconnect after a server restart', async () => {
    await server.restart();
    await sendText(memberPage, 'Staged');
    await expect(messagesWith(adminPage, 'Staged')).toHaveCount(1, {
      timeout: 60_000,
    });
  });

  await test.step('a device with no cache loads the earlier message', async () => {
    const { page } = await openPhone(
      { identifier: memberPhoneNumber },
      { path: new URL(memberPage.url()).pathname },
    );
    await expect(messagesWith(page, 'Stage at Pier 4')).toHaveCount(1);
  });
});
