import { describe, expect, test, vi } from 'vitest';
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

describe('duty in two tabs', () => {
  async function createTwoTabs() {
    const { admin } = await createOrg(fixture.server);
    const firstTab = await fixture.createPhone(admin);
    const secondTab = await openSecondTab(firstTab);
    await waitUntil(() => isLive(secondTab));
    return { firstTab, secondTab };
  }

  async function goOnDuty({ firstTab, secondTab }) {
    await firstTab.client.duty.goOnDuty();
    await firstTab.waitForEmptyOutbox();
    await waitUntil(() => secondTab.client.duty.current.reportsHere);
  }

  /** Returns the remaining tab, which is offline and has not read the queued change. */
  async function goOffDutyOfflineAndCloseTab() {
    const { firstTab, secondTab } = await createTwoTabs();
    await goOnDuty({ firstTab, secondTab });
    [firstTab, secondTab].forEach(disconnectNetwork);
    firstTab.client.duty.goOffDuty();
    await firstTab.client.stop();
    return secondTab;
  }

  async function reconnect(tab) {
    tab.setNetwork();
    await waitUntil(() => isLive(tab));
    await tab.waitForEmptyOutbox();
  }

  test('going off duty offline in one tab ends the shift in the tab that sends the change', async () => {
    const remainingTab = await goOffDutyOfflineAndCloseTab();

    await reconnect(remainingTab);

    expect(remainingTab.client.duty.current.onDuty).toBe(false);
    expect(remainingTab.isWatched()).toBe(false);
  });

  test('after going off duty offline in one tab, another tab sends no fix when it reconnects', async () => {
    const remainingTab = await goOffDutyOfflineAndCloseTab();
    const sendFix = vi.spyOn(remainingTab.client.connection, 'sendFix');
    remainingTab.moveTo({ lat: 41.923, lng: -87.6298 });

    await reconnect(remainingTab);

    expect(sendFix).not.toHaveBeenCalled();
  });

  test('sharing switched off in one tab is not switched on by another', async () => {
    const { firstTab, secondTab } = await createTwoTabs();
    await firstTab.client.duty.setSharing(false);
    await goOnDuty({ firstTab, secondTab });

    secondTab.client.duty.setStatus('en_route');
    await secondTab.waitForEmptyOutbox();

    expect(secondTab.client.duty.current.sharing).toBe(false);
  });

  test('switching sharing off during a shift stops the location watch of another tab', async () => {
    const { firstTab, secondTab } = await createTwoTabs();
    await goOnDuty({ firstTab, secondTab });

    await firstTab.client.duty.setSharing(false);

    await expect.poll(() => secondTab.isWatched()).toBe(false);
  });
});
