import { describe, expect, test } from 'vitest';
import { createOrg, join } from '../support/api';
import {
  isLive,
  patchStoredTokens,
  signInPhone,
  waitUntil,
} from '../support/headless';
import { relaunchPhone, setUpServerFixture } from './support/server-fixture';

const fixture = setUpServerFixture();

async function createMemberPhone() {
  const {
    admin,
    members: [member],
  } = await createOrg(fixture.server, { members: 1 });
  const phone = await fixture.createPhone(member);
  const conversationId = phone.client.conversations.direct(admin.userId);
  const fetchStoredTexts = async () => {
    const { body } = await admin.attempt('listMessages', {
      params: { id: conversationId },
    });
    return body.messages?.map(message => message.text) ?? [];
  };
  return { admin, member, phone, conversationId, fetchStoredTexts };
}

describe('token refresh', () => {
  const invalidateAccessToken = ({ disk }) =>
    patchStoredTokens(disk, { accessToken: 'invalid' });
  const countRefreshes = ({ proxy }) =>
    proxy.requestLines.filter(line => line === 'POST /auth/refresh').length;

  test('ten concurrent requests that get 401 share one refresh', async () => {
    const { phone } = await createMemberPhone();
    const relaunched = await relaunchPhone(phone, invalidateAccessToken);
    await Promise.all(
      Array.from({ length: 10 }, () => relaunched.client.api.getMe()),
    );
    await waitUntil(() => isLive(relaunched));
    expect(countRefreshes(relaunched)).toBe(1);
  });

  test('a lost refresh response is retried without signing the user out', async () => {
    const { phone } = await createMemberPhone();
    phone.proxy.rules.dropNextResponse = /refresh/;
    const relaunched = await relaunchPhone(phone, invalidateAccessToken);
    await waitUntil(() => isLive(relaunched));
    expect(countRefreshes(relaunched)).toBe(2);
  });
});

describe('launch', () => {
  test('offline, it restores the sign-in and the message history', async () => {
    const { phone, conversationId } = await createMemberPhone();
    await phone.client.messages.sendText(conversationId, 'Earlier');
    await waitUntil(
      () => phone.getState('conversations').byId[conversationId]?.lastMessage,
    );
    phone.setActive(false);

    const relaunched = await relaunchPhone(phone, next =>
      next.setNetwork({ connected: false }),
    );
    expect(relaunched.getState('session').phase).toBe('signedIn');
    expect(relaunched.getTexts(conversationId)).toEqual(['Earlier']);
  });

  test('with an unreadable keystore, it keeps the outbox and sends it once the keystore is readable', async () => {
    const { phone, conversationId, fetchStoredTexts } =
      await createMemberPhone();
    phone.setNetwork({ connected: false });
    await phone.client.messages.sendText(conversationId, 'Queued');

    let isLocked = true;
    const relaunched = await relaunchPhone(phone, ({ disk: { keystore } }) => {
      const { read } = keystore;
      keystore.read = () =>
        isLocked ? Promise.reject(new Error('Keystore is locked')) : read();
    });
    await expect(relaunched.client.api.getMe()).rejects.toThrow('locked');
    expect(relaunched.getState('session').phase).toBe('signedIn');

    isLocked = false;
    await expect.poll(fetchStoredTexts).toEqual(['Queued']);
  });
});

describe('offline sign-out', () => {
  /** Signs out while on duty, with an unacknowledged alert and a queued file. */
  async function signOutOffline() {
    const setup = await createMemberPhone();
    const { admin, member, phone, conversationId } = setup;
    await phone.client.duty.goOnDuty();
    await admin.call('openConversation', {
      body: { type: 'direct', memberIds: [member.userId] },
    });
    await admin.call('sendMessage', {
      body: {
        clientId: crypto.randomUUID(),
        conversationId,
        kind: 'alert',
        text: 'Evacuate',
      },
    });
    await waitUntil(() => phone.isRinging());
    await phone.waitForEmptyOutbox();
    phone.setNetwork({ connected: false });
    phone.setActive(false);
    await phone.client.messages.sendFile(conversationId, 'file', {
      uri: 'data:,x',
      name: 'note.txt',
      mime: 'text/plain',
      sizeBytes: 1,
    });
    await phone.client.session.signOut();
    return setup;
  }

  test('erases the stored data of that user', async () => {
    const { phone } = await signOutOffline();
    expect([...phone.disk.entries.keys()]).toEqual(['v1:settings']);
    expect(phone.disk.blobs.size).toBe(0);
  });

  test('stops the alarm, tracking and notifications', async () => {
    const { phone } = await signOutOffline();
    expect(phone.isRinging()).toBe(false);
    expect(phone.isWatched()).toBe(false);
    expect(phone.registered()).toBeNull();
    expect(phone.notifications()).toEqual([]);
  });

  test('ends duty on the server when the network returns', async () => {
    const { admin, phone } = await signOutOffline();
    phone.setNetwork();
    await expect
      .poll(() => admin.call('listUnits'))
      .toMatchObject({ units: [] });
  });

  test("the next user neither sees nor sends the first user's data", async () => {
    const { phone, fetchStoredTexts } = await signOutOffline();
    const nextShift = await createOrg(fixture.server);
    phone.setNetwork();
    await signInPhone(phone, fixture.server.inbox, nextShift.admin.identifier);
    await waitUntil(() => isLive(phone));
    expect(Object.keys(phone.getState('directory').byOrg)).toEqual([
      nextShift.org.id,
    ]);
    expect(phone.notifications()).toEqual([]);
    expect(await fetchStoredTexts()).toEqual(['Evacuate']);
  });
});

describe('sign-out by the server', () => {
  async function revokeDeviceWithQueuedText() {
    const setup = await createMemberPhone();
    const { member, phone, conversationId } = setup;
    phone.setNetwork({ connected: false });
    await phone.client.messages.sendText(conversationId, 'Queued');
    await member.call('signOutDevice', {
      params: { id: phone.getState('session').deviceId },
    });
    phone.setNetwork();
    await waitUntil(
      () => phone.getState('session').notice?.kind === 'signedOut',
    );
    return setup;
  }

  test('the outbox is sent when the same user signs in again', async () => {
    const { member, phone, fetchStoredTexts } =
      await revokeDeviceWithQueuedText();
    await signInPhone(phone, fixture.server.inbox, member.identifier);
    await expect.poll(fetchStoredTexts).toEqual(['Queued']);
  });

  test("another user's session neither loads nor deletes that outbox", async () => {
    const { admin, phone } = await revokeDeviceWithQueuedText();
    await signInPhone(phone, fixture.server.inbox, admin.identifier);
    expect(phone.getState('outbox').items).toEqual([]);
    await phone.client.session.signOut();
    expect(await phone.client.outbox.readStoredItems()).toMatchObject([
      { payload: { text: 'Queued' } },
    ]);
  });
});

describe('the signed-out notification', () => {
  async function revokeDevice({ isForeground }) {
    const { member, phone } = await createMemberPhone();
    phone.setActive(isForeground);
    await member.call('signOutDevice', {
      params: { id: phone.getState('session').deviceId },
    });
    await waitUntil(() => phone.getState('session').phase === 'signedOut');
    return { member, phone };
  }

  test('is shown in the background, with no tap target', async () => {
    const { phone } = await revokeDevice({ isForeground: false });
    const [notification] = phone.notifications();
    expect(notification.body).toContain('Alerts have stopped');
    expect(notification.target).toBeUndefined();
  });

  test('is not shown in the foreground', async () => {
    const { phone } = await revokeDevice({ isForeground: true });
    expect(phone.notifications()).toEqual([]);
  });

  test('is dismissed by the next sign-in', async () => {
    const { member, phone } = await revokeDevice({ isForeground: false });
    await signInPhone(phone, fixture.server.inbox, member.identifier);
    expect(phone.notifications()).toEqual([]);
  });
});

test('the removal notice counts the messages that were not sent', async () => {
  const { admin, member, phone, conversationId } = await createMemberPhone();
  phone.setNetwork({ connected: false });
  await phone.client.duty.goOnDuty();
  await phone.client.messages.sendText(conversationId, 'First');
  await phone.client.messages.sendText(conversationId, 'Second');
  await admin.call('removeMember', { params: { userId: member.userId } });

  phone.setNetwork();

  await phone.waitForEmptyOutbox();
  expect(phone.getState('session').notice).toMatchObject({
    kind: 'removed',
    unsentCount: 2,
  });
});

describe('removal from one of two organizations', () => {
  async function removeOnDutyMember() {
    const { admin, member, phone, conversationId } = await createMemberPhone();
    const home = await createOrg(fixture.server, { name: 'Home Agency' });
    await phone.client.duty.goOnDuty();
    await phone.client.messages.sendText(conversationId, 'Confidential');
    await join(home.admin, member);
    await phone.waitForEmptyOutbox();
    await waitUntil(() => phone.getState('session').memberships.length === 2);
    phone.setActive(false);
    await admin.call('removeMember', { params: { userId: member.userId } });
    await waitUntil(() => phone.getState('session').notice);
    return { phone, homeOrgId: home.org.id };
  }

  test('switches to the other organization and reports the removal', async () => {
    const { phone, homeOrgId } = await removeOnDutyMember();
    expect(phone.getState('session')).toMatchObject({
      activeOrgId: homeOrgId,
      notice: { kind: 'removed', orgName: 'Lakeside County' },
    });
  });

  test('stops tracking', async () => {
    const { phone } = await removeOnDutyMember();
    expect(phone.isWatched()).toBe(false);
  });

  test('erases that organization from storage', async () => {
    const { phone } = await removeOnDutyMember();
    await expect
      .poll(() => [...phone.disk.entries.values()].join())
      .not.toMatch(/Confidential|Lakeside/);
  });
});

describe('unreadable storage', () => {
  test('a corrupt cache is replaced by a fresh snapshot', async () => {
    const { phone } = await createMemberPhone();
    const cacheKey = `v1:cache:${phone.getState('session').deviceId}:1000`;
    await waitUntil(() => phone.disk.entries.has(cacheKey));
    const relaunched = await relaunchPhone(phone, ({ disk }) =>
      disk.entries.set(cacheKey, JSON.stringify('{"directory":')),
    );
    await waitUntil(() => isLive(relaunched));
    expect(Object.keys(relaunched.getState('directory').byOrg)).toHaveLength(1);
  });

  test('signing in overwrites a keystore entry that cannot be read', async () => {
    const { member, phone } = await createMemberPhone();
    await phone.client.session.signOut();
    await waitUntil(async () => (await phone.disk.keystore.read()) === null);
    await phone.disk.keystore.write('not JSON');

    await signInPhone(phone, fixture.server.inbox, member.identifier);

    await expect.poll(() => isLive(phone)).toBe(true);
  });
});
