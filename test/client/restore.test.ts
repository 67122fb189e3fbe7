import { dropDatabase, postgresUrl, query } from '@turnout/dev/src/database';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createOrg } from '../support/api';
import { isLive, patchStoredTokens, waitUntil } from '../support/headless';
import { relaunchPhone, setUpServerFixture } from './support/server-fixture';

const fixture = setUpServerFixture();

const copyDatabase = (source, target) =>
  query(postgresUrl(), `create database ${target} template ${source}`);

/** Backs the database up, and returns the function that restores it. */
async function createBackup() {
  const { name } = fixture.server.database;
  const backupName = `${name}_backup`;
  await fixture.server.restart(() => copyDatabase(name, backupName));
  onTestFinished(() => dropDatabase(backupName));
  return async function restoreBackup() {
    await dropDatabase(name);
    await copyDatabase(backupName, name);
  };
}

/** Skips the reconnect back-off. */
async function reconnectPhone(phone) {
  phone.setNetwork({ connected: false });
  phone.setNetwork();
  await waitUntil(() => isLive(phone));
}

async function createMemberPhone() {
  const { admin, members } = await createOrg(fixture.server, { members: 1 });
  return { admin, phone: await fixture.createPhone(members[0]) };
}

describe('after a backup is restored', () => {
  test('a connected client resynchronizes to the restored history', async () => {
    const { admin, phone } = await createMemberPhone();
    const conversationId = phone.client.conversations.direct(admin.userId);
    const getPreview = () =>
      phone.getState('conversations').byId[conversationId]?.lastMessage?.text;
    const sendText = async text => {
      await phone.client.messages.sendText(conversationId, text);
      await waitUntil(() => getPreview() === text);
    };
    await sendText('Before backup');
    const restoreBackup = await createBackup();
    await sendText('After backup');

    await restoreBackup();
    await waitUntil(() => getPreview() === 'Before backup');
    await sendText('After restore');
    await phone.client.conversations.loadMore(conversationId);
    expect(phone.getTexts(conversationId)).toEqual([
      'Before backup',
      'After restore',
    ]);
  });

  test('a device that rotated its tokens since the backup stays signed in', async () => {
    const expireAccessToken = ({ disk }) =>
      patchStoredTokens(disk, { expiresAt: '2000-01-01T00:00:00Z' });
    const { phone } = await createMemberPhone();
    const restoreBackup = await createBackup();
    const rotated = await relaunchPhone(phone, expireAccessToken);
    await waitUntil(() => isLive(rotated));

    await fixture.server.restart(restoreBackup);
    const relaunched = await relaunchPhone(rotated, expireAccessToken);
    await expect.poll(() => isLive(relaunched)).toBe(true);
  });

  test('a shift that ended since the backup does not resume tracking', async () => {
    const { phone } = await createMemberPhone();
    await phone.client.duty.goOnDuty();
    await phone.waitForEmptyOutbox();
    const restoreBackup = await createBackup();
    phone.client.duty.goOffDuty();
    await phone.waitForEmptyOutbox();

    await fixture.server.restart(restoreBackup);
    await reconnectPhone(phone);
    expect(phone.isWatched()).toBe(false);
  });
});
