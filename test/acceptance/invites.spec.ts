import { createOrg, newAddress, signIn } from '../support/api';
import {
  button,
  expect,
  field,
  finishFirstRun,
  joinByCode,
  tab,
  test,
} from './support';

test('group info opens the invite form with that group selected', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const group = await admin.call('openConversation', {
    body: {
      type: 'group',
      title: 'Flood Liaison',
      memberIds: [members[0]!.userId],
    },
  });
  const { page } = await openPhone(admin, { path: `/comms/${group.id}/info` });

  await button(page, 'Invite').click();

  await expect(button(page, /^Group/)).toContainText('Flood Liaison');
  await expect(page.getByRole('radio', { name: 'Guest' })).toBeChecked();
});

test('an invite is created with the chosen expiry and number of uses', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const phone = await openPhone(admin, { path: '/admin/invites' });
  const { page } = phone;

  await button(page, /^Expires after/).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await field(page, 'Number of uses').fill('10,001');
  await button(page, 'Create invite').click();
  await expect(page.getByRole('alert')).toContainText('10,000 or less');
  await field(page, 'Number of uses').fill('1,200');
  await button(page, 'Create invite').click();

  await expect(page.getByRole('dialog')).toContainText('1,200 uses left');
  await phone.expectAccessible();
  const [invite] = (await admin.call('listInvites')).invites;
  const remainingDays =
    (Date.parse(invite!.expiresAt) - Date.now()) / 86_400_000;
  expect(remainingDays).toBeCloseTo(30, 1);
});

test('an active invite’s link is copied to the clipboard', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { code, link } = await admin.call('createInvite', {
    body: { role: 'member' },
  });
  const { page } = await openPhone(admin, { path: '/admin/invites' });

  await button(page, new RegExp(`^${code}`)).click();
  await button(page, 'Copy link').click();

  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
});

test('an invite link opened while signed out survives sign-in and a reload', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server, { name: 'Harbor District' });
  const { link } = await admin.call('createInvite', {
    body: { role: 'member' },
  });
  const phone = await openPhone(undefined, { path: link });
  const { page } = phone;

  await phone.signIn(newAddress());
  await expect(field(page, 'Name')).toBeVisible();
  await page.reload();
  await finishFirstRun(page, 'Sam Ortiz', 'E-12');
  await expect(page.getByText('Harbor District')).toBeVisible();
  await button(page, 'Join').click();

  await expect(tab(page, 'Map')).toBeVisible();
});

test('expired, used-up and unknown invites each show their own error', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const expired = await admin.call('createInvite', {
    body: { role: 'member' },
  });
  await server.database.query(
    'update invites set expires_at = now() where code = $1',
    [expired.code],
  );
  const usedUp = await admin.call('createInvite', {
    body: { role: 'member', maxUses: 1 },
  });
  const firstUser = await signIn(server);
  await firstUser.call('acceptInvite', { body: { code: usedUp.code } });
  const { page } = await openPhone(await signIn(server, { name: 'Sam Ortiz' }));

  for (const { code, expected } of [
    { code: expired.code, expected: 'Invite expired' },
    { code: usedUp.code, expected: 'Invite used up' },
    { code: 'ZZZZZZ', expected: 'Invite not found' },
  ]) {
    await field(page, 'Invite code').fill(code);
    await expect(page.getByRole('alert')).toContainText(expected);
  }
});

test('a new member is asked for their agency', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const agency = await admin.call('createAgency', {
    body: { name: 'Fire', color: '#DC2626' },
  });
  const { code } = await admin.call('createInvite', {
    body: { role: 'member' },
  });
  const user = await signIn(server, { name: 'Sam Ortiz' });
  const { page } = await openPhone(user);
  const prompt = page.getByRole('dialog', {
    name: 'Which agency are you with?',
  });

  await joinByCode(page, code);
  await prompt.getByRole('button', { name: 'Fire' }).click();

  await expect(prompt).toHaveCount(0);
  expect((await user.call('getMe')).memberships).toMatchObject([
    { agencyId: agency.id },
  ]);
});
