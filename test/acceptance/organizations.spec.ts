import { createOrg, join } from '../support/api';
import {
  button,
  createPair,
  dutySwitch,
  expect,
  field,
  joinByCode,
  messagesWith,
  tab,
  test,
} from './support';
import { readStoredData } from './support/storedData';

const path = '/settings/organizations';

test('joining a second organization by a pasted link makes it the active one', async ({
  server,
  openPhone,
}) => {
  const home = await createOrg(server, { name: 'Home Fire' });
  const other = await createOrg(server, { name: 'County Dispatch' });
  const { link } = await other.admin.call('createInvite', {
    body: { role: 'member' },
  });
  const { page } = await openPhone(home.admin, { path });

  await button(page, 'Join or create another').click();
  await joinByCode(page, link);
  await tab(page, 'Settings').click();
  await button(page, /^Organizations/).click();

  await expect(
    page.getByRole('radio', { name: 'County Dispatch' }),
  ).toBeChecked();
});

test('switching organization applies the role held there', async ({
  server,
  openPhone,
}) => {
  const home = await createOrg(server, { name: 'Home Fire' });
  const other = await createOrg(server, { name: 'County Dispatch' });
  await join(other.admin, home.admin, { role: 'guest' });
  const { page } = await openPhone(home.admin, { path });

  await page.getByRole('radio', { name: 'County Dispatch' }).click();
  await tab(page, 'Settings').click();

  await expect(button(page, 'Edit profile')).toBeVisible();
  await expect(page.getByText('Administration')).toHaveCount(0);
  await expect(tab(page, 'Map')).toHaveCount(0);
});

test('a member who leaves their only organization returns to Join', async ({
  server,
  openPhone,
}) => {
  const { member } = await createPair(server);
  const { page } = await openPhone(member, { path });

  await button(page, 'Leave Lakeside County').click();
  await button(page, 'Leave').click();

  await expect(field(page, 'Invite code')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await member.call('getMe')).memberships).toEqual([]);
});

test('the last admin is told why they cannot leave', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server, { members: 1 });
  const { page } = await openPhone(admin, { path });

  await button(page, 'Leave Lakeside County').click();
  await button(page, 'Leave').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Make someone else an admin',
  );
});

test('removal stops tracking and clears the organization from the device', async ({
  server,
  openPhone,
}) => {
  const pair = await createPair(server);
  await pair.adminSends({ kind: 'text', text: 'Gate code 4471' });
  const phone = await openPhone(pair.member, { path: pair.path });
  const { page } = phone;
  await expect(messagesWith(page, 'Gate code 4471')).toBeVisible();
  await button(page, 'Back').click();
  await dutySwitch(page).click();
  await expect.poll(() => phone.get('locating')).toBe(true);
  await expect.poll(() => readStoredData(page)).toContain('Gate code 4471');

  await pair.admin.call('removeMember', {
    params: { userId: pair.member.userId },
  });

  await expect(page.getByRole('dialog')).toContainText(
    'You were removed from Lakeside County',
  );
  await button(page, 'OK').click();
  await expect(field(page, 'Invite code')).toBeVisible();
  await expect.poll(() => phone.get('locating')).toBe(false);
  await expect
    .poll(() => readStoredData(page))
    .not.toMatch(/Gate code 4471|Lakeside County/);
});

test('a removal notice waits until an open alert is acknowledged', async ({
  server,
  openPhone,
}) => {
  const home = await createOrg(server, { name: 'Home Fire' });
  const other = await createOrg(server, { name: 'County Dispatch' });
  const user = await join(other.admin, home.admin);
  const { page } = await openPhone(user, { path: '/settings/readiness' });
  const notice = page.getByText('You were removed from County Dispatch');
  await button(page, 'Sound a test alert').click();

  await other.admin.call('removeMember', { params: { userId: user.userId } });
  await expect
    .poll(() => readStoredData(page))
    .not.toContain('County Dispatch');
  await expect(notice).toHaveCount(0);
  await button(page, 'Acknowledge').click();

  await expect(notice).toBeVisible();
});
