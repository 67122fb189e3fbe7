import { createOrg, signIn } from '../support/api';
import { button, expect, field, test } from './support';

test('a revoked invite code shows "Invite revoked" and creates no membership', async ({
  server,
  openPhone,
}) => {
  const { admin } = await createOrg(server);
  const { code } = await admin.call('createInvite', {
    body: { role: 'member' },
  });

  const { page: adminPage } = await openPhone(admin, {
    path: '/admin/invites',
  });
  await button(adminPage, `Revoke ${code}`).click();
  await button(adminPage, 'Revoke').click();
  await expect(adminPage.getByText('No active invites')).toBeVisible();

  const user = await signIn(server, { name: 'Sam Ortiz' });
  const { page } = await openPhone(user);
  await field(page, 'Invite code').fill(code);

  await expect(page.getByRole('alert')).toContainText('Invite revoked');
  await expect(button(page, 'Join')).toHaveCount(0);
  expect((await user.call('getMe')).memberships).toEqual([]);
});
