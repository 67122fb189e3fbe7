import { createOrg } from '../support/api';
import { openDirect, send, textsIn } from '../support/comms';
import { button, expect, sendText, tab, test } from './support';
import {
  createGroup,
  createPhoto,
  sendAttachment,
  getConversationCard,
  getDialogButton,
  waitUntilLive,
} from './support/conversation';

test('a new message moves its conversation to the top', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group } = await createGroup(server);
  await send(admin, await openDirect(admin, member), 'Call me');
  const phone = await openPhone(member, { path: '/comms' });
  const getTop = async (text: string) =>
    (await getConversationCard(phone.page, text).boundingBox())!.y;
  const firstCardTop = await getTop('Call me');

  await send(admin, group, 'Second alarm');

  await expect.poll(() => getTop('Admin: Second alarm')).toBe(firstCardTop);
  await phone.expectAccessible();
});

test("reading on one device clears the unread counts on the user's other device", async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await send(admin, group, 'First alarm');
  await send(admin, group, 'Second alarm');
  const { page } = await openPhone(member, { path: '/comms' });
  const badge = getConversationCard(page, 'Warehouse fire').getByLabel(
    '2 unread',
  );
  await expect(badge).toBeVisible();
  await expect(tab(page, 'Comms')).toContainText('2');

  await openPhone(member, { path });

  await expect(badge).toBeHidden();
  await expect(tab(page, 'Comms')).not.toContainText('2');
});

test("a muted conversation's unread messages are not counted on the tab", async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const { page } = await openPhone(member, { path });
  await button(page, 'Conversation options').click();
  await getDialogButton(page, 'Mute').click();
  await button(page, 'Back').click();
  await tab(page, 'Comms').click();

  await send(admin, group, 'Second alarm');

  await expect(
    getConversationCard(page, 'Warehouse fire').getByLabel('1 unread'),
  ).toBeVisible();
  await expect(tab(page, 'Comms')).not.toContainText('1');
});

test('an incoming message replaces a held photo as the preview', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const phone = await openPhone(member, { path, network: 'metered' });
  await sendAttachment(phone, 'Choose a photo', await createPhoto(40, 30));
  await button(phone.page, 'Back').click();
  await tab(phone.page, 'Comms').click();

  await send(admin, group, 'Second alarm');

  await expect(getConversationCard(phone.page, '1 queued')).toContainText(
    'Admin: Second alarm',
  );
});

test('search filters conversations, ignoring case and surrounding spaces', async ({
  server,
  openPhone,
}) => {
  const { admin, member } = await createGroup(server);
  await send(admin, await openDirect(admin, member), 'Call me');
  const { page } = await openPhone(member, { path: '/comms' });
  await expect(getConversationCard(page, 'Call me')).toBeVisible();

  await page
    .getByRole('searchbox', { name: 'Search conversations' })
    .fill(' WAREHOUSE ');

  await expect(getConversationCard(page, 'Call me')).toBeHidden();
  await expect(getConversationCard(page, 'Warehouse fire')).toBeVisible();
});

test('a direct conversation started offline has the queued badge until it is sent', async ({
  server,
  openPhone,
}) => {
  const { admin, members } = await createOrg(server, { members: 1 });
  const member = members[0]!;
  const phone = await openPhone(member, { path: '/comms' });
  const { page } = phone;
  await waitUntilLive(page);
  await phone.set({ network: 'airplane' });

  await button(page, 'New').click();
  await getDialogButton(page, 'Direct').click();
  await button(page, /Admin/).click();
  await sendText(page, 'Out of air');
  await button(page, 'Back').click();
  const card = getConversationCard(page, 'You: Out of air');
  await expect(card).toContainText('1 queued');

  await phone.set({ network: 'good' });
  await expect(card).not.toContainText('queued');
  expect(await textsIn(admin, await openDirect(admin, member))).toEqual([
    'Out of air',
  ]);
});
