import { createOrg, join, signIn } from '../support/api';
import { byId, listed } from '../support/comms';
import { button, expect, field, sendText, test } from './support';
import {
  createGroup,
  getDialogButton,
  waitUntilLive,
} from './support/conversation';

test('a member creates a group with the people they select', async ({
  server,
  openPhone,
}) => {
  const { members } = await createOrg(server, { members: 2 });
  const phone = await openPhone(members[0], { path: '/comms' });
  const { page } = phone;

  await button(page, 'New').click();
  await getDialogButton(page, 'Group').click();
  await page.getByRole('checkbox', { name: 'Member 2' }).click();
  await phone.expectAccessible();
  await button(page, 'Next').click();
  await field(page, 'Group name').fill('Roof team');
  await button(page, 'Create group').click();

  await expect(page.getByRole('heading', { name: 'Roof team' })).toBeVisible();
  const { conversations } = await members[1]!.call('listConversations');
  expect(conversations).toMatchObject([
    {
      title: 'Roof team',
      memberIds: members.map(({ userId }) => userId).sort(),
    },
  ]);
});

test('a person added from group info is listed as a member', async ({
  server,
  openPhone,
}) => {
  const { admin, member, path } = await createGroup(server);
  await join(admin, await signIn(server, { name: 'Nora Haddad' }));
  const phone = await openPhone(member, { path: `${path}/info` });
  const { page } = phone;

  await button(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Nora Haddad' }).click();
  await button(page, 'Add 1 person').click();

  await expect(button(page, /Nora Haddad/)).toBeVisible();
  await phone.expectAccessible();
});

test('renaming a group changes its title for everyone', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const { page } = await openPhone(member, { path: `${path}/info` });

  await button(page, 'Rename group').click();
  await field(page, 'Group name').fill('Overhaul');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Overhaul' })).toBeVisible();
  expect(await listed(admin, group)).toMatchObject({ title: 'Overhaul' });
});

test('leaving a group removes it from Comms', async ({ server, openPhone }) => {
  const { member, group, path } = await createGroup(server);
  const { page } = await openPhone(member, { path });

  await button(page, /Warehouse fire/).click();
  await button(page, 'Leave group').click();
  await getDialogButton(page, 'Leave').click();

  await expect(page.getByText('No conversations yet')).toBeVisible();
  expect(await listed(member, group)).toBeUndefined();
});

test('a text queued for a group that was left on another device is shown as not sent', async ({
  server,
  openPhone,
}) => {
  const { member, group, path } = await createGroup(server);
  const phone = await openPhone(member, { path });
  const { page } = phone;
  await waitUntilLive(page);
  await phone.set({ network: 'airplane' });
  await sendText(page, 'Water on the fire');

  await member.call('leaveGroup', byId(group));
  await phone.set({ network: 'good' });

  const dialog = page.getByRole('dialog', { name: 'Message not sent' });
  await expect(dialog).toContainText('Water on the fire');
  await getDialogButton(page, 'Delete').click();
  await expect(dialog).toBeHidden();
});
