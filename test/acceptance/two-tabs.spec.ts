import type { Page } from '@playwright/test';
import {
  createPair,
  expect,
  field,
  messagesWith,
  sendText,
  test,
} from './support';

/** Rejects the tab's access token once, so that it needs a new one. */
async function expireAccessToken(page: Page) {
  await page.route(
    '**/me',
    route =>
      route.fulfill({
        status: 401,
        json: { reason: 'token_expired', message: 'Expired.' },
      }),
    { times: 1 },
  );
  await page.evaluate(() => window.client.api.getMe());
}

test('two tabs stay signed in while both rotate the refresh token', async ({
  server,
  openPhone,
}) => {
  const { member, path } = await createPair(server);
  const first = await openPhone(member, { path });
  const second = await first.openTab(path);
  await expect(field(second.page, 'Message')).toBeVisible();
  const refreshStatuses: number[] = [];
  first.page.context().on('response', response => {
    if (response.url().endsWith('/auth/refresh')) {
      refreshStatuses.push(response.status());
    }
  });

  // Three rotations in a row invalidate the token that the other tab has in memory.
  for (const { page } of [first, first, first, second, second, second]) {
    await expireAccessToken(page);
  }
  await Promise.all([
    expireAccessToken(first.page),
    expireAccessToken(second.page),
  ]);
  await sendText(first.page, 'From the first tab');
  await sendText(second.page, 'From the second tab');

  await expect(messagesWith(second.page, 'From the first tab')).toHaveCount(1);
  await expect(messagesWith(first.page, 'From the second tab')).toHaveCount(1);
  expect(refreshStatuses.length).toBeGreaterThanOrEqual(5);
  expect(refreshStatuses).not.toContain(401);
});

test('signing out in one tab signs the other tab out', async ({
  server,
  openPhone,
}) => {
  const { member, path } = await createPair(server);
  const first = await openPhone(member, { path });
  const second = await first.openTab(path);
  await expect(field(second.page, 'Message')).toBeVisible();

  await first.page.evaluate(() => window.client.session.signOut());

  await expect(field(second.page, 'Phone or e-mail')).toBeVisible();
});

test('messages queued in an outbox shared by two tabs are each sent once', async ({
  server,
  openPhone,
}) => {
  const { member, path, storedMessages } = await createPair(server);
  const first = await openPhone(member, { path });
  await sendText(first.page, 'One');
  await expect(messagesWith(first.page, 'One')).toContainText('Sent');

  await first.set({ network: 'airplane' });
  await sendText(first.page, 'Two');
  await expect(messagesWith(first.page, 'Two')).toContainText('Queued');
  const second = await first.openTab(path);
  await expect(messagesWith(second.page, 'Two')).toContainText('Queued');
  await sendText(second.page, 'Three');
  await first.set({ network: 'good' });

  for (const { page } of [first, second]) {
    await expect(messagesWith(page, 'Sent')).toHaveCount(3);
    await expect(page.getByRole('article')).toHaveCount(3);
  }
  expect((await storedMessages()).map(({ text }) => text)).toEqual([
    'One',
    'Two',
    'Three',
  ]);
});

test('a message queued in a tab that closes is sent by the remaining tab', async ({
  server,
  openPhone,
}) => {
  const { member, path, storedMessages } = await createPair(server);
  const first = await openPhone(member, { path });
  const second = await first.openTab(path);
  await expect(field(second.page, 'Message')).toBeVisible();

  await first.set({ network: 'airplane' });
  await sendText(second.page, 'Hydrant is dry');
  await expect(messagesWith(second.page, 'Hydrant is dry')).toContainText(
    'Queued',
  );
  await second.page.close();
  await first.set({ network: 'good' });

  await expect.poll(storedMessages).toMatchObject([{ text: 'Hydrant is dry' }]);
});
