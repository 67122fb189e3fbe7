import { expect, test } from 'vitest';
import { createOrg } from '../support/api';
import { isLive, signInPhone, waitUntil } from '../support/headless';
import { openSecondTab, setUpServerFixture } from './support/server-fixture';

const fixture = setUpServerFixture();
const disconnectNetwork = phone => phone.setNetwork({ connected: false });

async function createOfflineTab() {
  const { admin, members } = await createOrg(fixture.server, { members: 1 });
  const { id } = await admin.call('openConversation', {
    body: { type: 'direct', memberIds: [members[0].userId] },
  });
  const firstTab = await fixture.createPhone(admin);
  disconnectNetwork(firstTab);
  const fetchStoredTexts = async () => {
    const { messages } = await admin.call('listMessages', { params: { id } });
    return messages.map(message => message.text);
  };
  return { firstTab, conversationId: id, fetchStoredTexts };
}

test('a message queued in a tab that closes is sent by the remaining tab', async () => {
  const { firstTab, conversationId, fetchStoredTexts } =
    await createOfflineTab();
  const secondTab = await openSecondTab(firstTab, disconnectNetwork);
  await firstTab.client.messages.sendText(conversationId, 'Queued');
  await firstTab.client.stop();

  secondTab.setNetwork();
  await expect.poll(fetchStoredTexts).toEqual(['Queued']);
});

test('a message withdrawn in one tab is not sent by another', async () => {
  const { firstTab, conversationId, fetchStoredTexts } =
    await createOfflineTab();
  const withdrawn = await firstTab.client.messages.sendText(
    conversationId,
    'Withdrawn',
  );
  await firstTab.client.messages.sendText(conversationId, 'Kept');
  const secondTab = await openSecondTab(firstTab, disconnectNetwork);
  await firstTab.client.outbox.remove(withdrawn.clientId);

  secondTab.setNetwork();
  await expect.poll(fetchStoredTexts).toEqual(['Kept']);
});

test('after an offline sign-out, another tab signs out instead of saving its cache', async () => {
  const { firstTab, conversationId } = await createOfflineTab();
  const secondTab = await openSecondTab(firstTab, disconnectNetwork);
  await firstTab.client.session.signOut();

  secondTab.client.conversations.setDraft(conversationId, 'Private');
  secondTab.client.conversations.broadcast([]);
  secondTab.setActive(false);

  await waitUntil(() => secondTab.getState('session').phase === 'signedOut');
  expect([...secondTab.disk.entries.keys()]).toEqual(['v1:settings']);
});

test('after an offline sign-out, another tab signs out when it becomes visible', async () => {
  const { firstTab } = await createOfflineTab();
  const secondTab = await openSecondTab(firstTab, disconnectNetwork);
  secondTab.setActive(false);
  await firstTab.client.session.signOut();

  secondTab.setActive(true);

  await expect
    .poll(() => secondTab.getState('session').phase)
    .toBe('signedOut');
});

test("a user who signs in from another tab does not get the first user's cached conversations", async () => {
  const { admin, members } = await createOrg(fixture.server, { members: 2 });
  const firstTab = await fixture.createPhone(members[0]);
  await firstTab.client.session.signOut();
  const secondTab = await openSecondTab(firstTab);
  await signInPhone(firstTab, fixture.server.inbox, members[0].identifier);
  const conversationId = firstTab.client.conversations.direct(admin.userId);
  await firstTab.client.messages.sendText(conversationId, 'Private');
  await waitUntil(
    () => firstTab.getState('conversations').byId[conversationId]?.lastMessage,
  );
  firstTab.setActive(false);

  await signInPhone(secondTab, fixture.server.inbox, members[1].identifier);
  await waitUntil(() => isLive(secondTab));

  expect(secondTab.getTexts(conversationId)).toEqual([]);
});
