import { join, signIn } from '../support/api';
import { removeMember, send } from '../support/comms';
import {
  button,
  createPair,
  expect,
  field,
  messagesWith,
  sendText,
  tab,
  test,
} from './support';
import {
  createGroup,
  getConversationCard,
  getDialogButton,
  waitUntilLive,
} from './support/conversation';
import { getPinCard, getUnitList } from './support/map';

test('a draft shows in the list and is restored when its conversation reopens', async ({
  server,
  openPhone,
}) => {
  const { member, path } = await createGroup(server);
  const { page } = await openPhone(member, { path });
  await field(page, 'Message').fill('Need a second line');

  await button(page, 'Back').click();
  await tab(page, 'Comms').click();
  await getConversationCard(page, 'Draft: Need a second line').click();

  await expect(field(page, 'Message')).toHaveValue('Need a second line');
});

test('a text over 4,000 characters is refused with the limit, and the draft is kept', async ({
  server,
  openPhone,
}) => {
  const { member, path } = await createGroup(server);
  const { page } = await openPhone(member, { path });
  const text = 'x'.repeat(4001);

  await field(page, 'Message').fill(text);
  await field(page, 'Message').press('Enter');

  await expect(page.getByText('The limit is 4,000 characters.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(field(page, 'Message')).toHaveValue(text);
});

test('a web address becomes a link, and markup stays text', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const text = '<b>Plan</b> at https://example.org/plan?floor=2.';
  await send(admin, group, text);
  const { page } = await openPhone(member, { path });

  await expect(messagesWith(page, text).getByRole('link')).toHaveAttribute(
    'href',
    'https://example.org/plan?floor=2',
  );
});

test("a message's text can be copied", async ({ server, openPhone }) => {
  const { admin, member, group, path } = await createGroup(server);
  await send(admin, group, 'Gate code 4471#');
  const { page } = await openPhone(member, { path });

  await button(page, 'Message options').click();
  await getDialogButton(page, 'Copy text').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Gate code 4471#');
});

test('the header shows who is typing', async ({ server, openPhone }) => {
  const { admin, member, path } = await createGroup(server);
  const reader = await openPhone(admin, { path });
  const writer = await openPhone(member, { path });
  await Promise.all([waitUntilLive(reader.page), waitUntilLive(writer.page)]);

  await field(writer.page, 'Message').fill('On our w');

  await expect(reader.page.getByText('Member 1 is typing…')).toBeVisible();
});

test('a read receipt replaces "Sent"', async ({ server, openPhone }) => {
  const { admin, member, group, path } = await createGroup(server);
  const { seq } = await send(member, group, 'On scene');
  const { page } = await openPhone(member, { path });
  await expect(messagesWith(page, 'On scene')).toContainText('Sent');

  await admin.call('markRead', {
    body: { conversationId: group.id, seq, receipt: true },
  });

  await expect(messagesWith(page, 'On scene')).toContainText('Read by 1');
});

test("a guest's receipt does not count for messages from before they joined", async ({
  server,
  openPhone,
}) => {
  const { admin, group, path } = await createGroup(server);
  await send(admin, group, 'Gas leak on side B');
  const { page } = await openPhone(admin, { path });
  const guest = await join(admin, await signIn(server), {
    role: 'guest',
    conversationId: group.id,
  });
  const { seq } = await send(admin, group, 'Welcome');

  await guest.call('markRead', {
    body: { conversationId: group.id, seq, receipt: true },
  });

  await expect(messagesWith(page, 'Welcome')).toContainText('Read by 1');
  await expect(messagesWith(page, 'Gas leak')).toContainText('Sent');
});

test('a message refused because its recipient was removed can be deleted', async ({
  server,
  openPhone,
}) => {
  const { admin, member, path } = await createPair(server);
  const phone = await openPhone(admin, { path });
  const message = messagesWith(phone.page, 'Call me');
  await waitUntilLive(phone.page);
  await phone.set({ network: 'airplane' });
  await sendText(phone.page, 'Call me');
  await removeMember(admin, member);
  await phone.set({ network: 'good' });
  await expect(message).toContainText('Failed');
  await phone.expectAccessible();

  await button(phone.page, 'Delete').click();

  await expect(message).toHaveCount(0);
});

test('messages from a removed member are labelled "former member"', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await send(member, group, 'Signing off');
  const { page } = await openPhone(admin, { path });

  await removeMember(admin, member);

  await expect(messagesWith(page, 'Signing off')).toContainText(
    'Member 1 (former member)',
  );
});

test('a guest with no Map sees a tapped pin on its own', async ({
  server,
  openPhone,
}) => {
  const { admin, group, path } = await createGroup(server);
  const guest = await join(
    admin,
    await signIn(server, { name: 'Guest', callsign: 'G-1' }),
    { role: 'guest', conversationId: group.id },
  );
  await send(admin, group, null, {
    kind: 'pin',
    pin: { lat: 41.8844, lng: -87.6487, label: 'Staging' },
  });
  const { page } = await openPhone(guest, { path });

  await button(page, 'Show Staging on the map').click();

  await expect(getPinCard(page)).toContainText('41.88440, -87.64870');
  await expect(getUnitList(page)).toHaveCount(0);
});

test('messages flow both ways by long polling when the socket cannot open', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path, listMessages } =
    await createGroup(server);
  const phone = await openPhone(member);
  await phone.page.routeWebSocket(/./, socket => socket.close());
  await phone.openApp(path);

  await sendText(phone.page, 'Radio check');
  await expect.poll(listMessages).toMatchObject([{ text: 'Radio check' }]);
  await send(admin, group, 'Loud and clear');

  await expect(messagesWith(phone.page, 'Loud and clear')).toHaveCount(1);
});
