import type { Locator, Page, Route } from '@playwright/test';
import type { Person } from '../support/api';
import { send } from '../support/comms';
import { button, expect, messagesWith, test } from './support';
import {
  createGroup,
  getConversationCard,
  waitUntilLive,
} from './support/conversation';
import { readStoredData } from './support/storedData';

/** Sends "Report 1." to "Report `count`.", with texts of different lengths. */
async function sendReports(
  sender: Person,
  group: { id: string },
  count: number,
) {
  for (let number = 1; number <= count; number++) {
    await send(
      sender,
      group,
      `Report ${number}.${' All clear.'.repeat(number % 7)}`,
    );
  }
}

const getReport = (page: Page, number: number) =>
  messagesWith(page, `Report ${number}.`);

const getTop = async (locator: Locator) => (await locator.boundingBox())!.y;

/** Scrolls to the top of the loaded messages, repeatedly, until `target` is in view. */
async function scrollUpTo(page: Page, target: Locator) {
  await page.getByRole('region', { name: 'Messages' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -100_000);
    await expect(target).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
}

test('scrolling up loads pages back to the first message', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await sendReports(admin, group, 110);
  const { page } = await openPhone(member, { path });
  await expect(getReport(page, 109)).toBeInViewport();

  await scrollUpTo(
    page,
    page.getByText('This is the start of the conversation'),
  );

  await expect(getReport(page, 1)).toBeInViewport();
});

test('the visible messages do not move when an earlier page arrives', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await sendReports(admin, group, 80);
  const { page } = await openPhone(member, { path });
  const pageRequest = new Promise<Route>(resolve =>
    page.route(/messages\?.*before/, resolve, { times: 1 }),
  );
  await expect(button(page, '80 new messages')).toBeVisible();
  const spinner = page.getByRole('progressbar', { name: 'Loading' });
  await scrollUpTo(page, spinner);
  const topBefore = await getTop(getReport(page, 34));

  await (await pageRequest).continue();

  await expect(spinner).toBeHidden();
  await expect(getReport(page, 31)).toBeInViewport();
  await expect
    .poll(async () => Math.abs((await getTop(getReport(page, 34))) - topBefore))
    .toBeLessThan(2);
});

test('a conversation opens at its newest message, with a button to the new-messages line', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const { seq } = await send(admin, group, 'Already read');
  await member.call('markRead', {
    body: { conversationId: group.id, seq, receipt: true },
  });
  await sendReports(admin, group, 30);
  const { page } = await openPhone(member, { path });
  await expect(button(page, '30 new messages')).toBeVisible();
  await expect(getReport(page, 30)).toBeInViewport();

  await button(page, '30 new messages').click();

  await expect(
    page.getByRole('heading', { name: 'New messages' }),
  ).toBeInViewport();
  await expect(getReport(page, 1)).toBeInViewport();
  await expect(button(page, '30 new messages')).toBeHidden();
});

test('a message that arrives while the user reads history is counted, and does not scroll the list', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await sendReports(member, group, 30);
  const { page } = await openPhone(member, { path });
  await expect(getReport(page, 29)).toBeInViewport();
  await scrollUpTo(page, button(page, 'Go to the newest message'));

  await send(admin, group, 'Second alarm');

  await expect(
    page.getByRole('region', { name: 'Messages' }).getByLabel('1 unread'),
  ).toBeVisible();
  await expect(getReport(page, 1)).toBeInViewport();
  await button(page, 'Go to the newest message').click();
  await expect(messagesWith(page, 'Second alarm')).toBeInViewport();
});

test('the list follows a burst of incoming messages', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  const { page } = await openPhone(member, { path });
  await waitUntilLive(page);

  await sendReports(admin, group, 40);

  await expect(getReport(page, 40)).toBeInViewport({ ratio: 0.9 });
});

test('messages that arrive behind Group info are in view on return', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group } = await createGroup(server);
  await send(admin, group, 'First alarm');
  const { page } = await openPhone(member, { path: '/comms' });
  await getConversationCard(page, 'Warehouse fire').click();
  await button(page, 'Warehouse fire 2 members').click();
  await sendReports(admin, group, 20);
  await expect(page.getByText('Admin: Report 20.')).toBeAttached();

  await button(page, 'Back').click();

  await expect(getReport(page, 20)).toBeInViewport();
});

test('a covered conversation stays virtualized', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group } = await createGroup(server);
  await sendReports(admin, group, 49);
  const { page } = await openPhone(member, { path: '/comms' });
  await getConversationCard(page, 'Warehouse fire').click();
  await expect(button(page, '49 new messages')).toBeVisible();

  await button(page, 'Warehouse fire 2 members').click();
  await send(admin, group, 'Second alarm');
  await expect(page.getByText('Admin: Second alarm')).toBeAttached();

  expect(
    await page.getByRole('article', { includeHidden: true }).count(),
  ).toBeLessThan(49);
});

test('the small pages of a constrained link load until they fill the screen', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await sendReports(admin, group, 25);
  const phone = await openPhone(member, {
    height: 2600,
    network: 'constrained',
  });

  await phone.openApp(path);

  await expect(getReport(phone.page, 1)).toBeInViewport();
});

test('a recent conversation opens after a relaunch with no network', async ({
  server,
  openPhone,
}) => {
  const { admin, member, group, path } = await createGroup(server);
  await sendReports(admin, group, 3);
  const phone = await openPhone(member, { path });
  await expect(getReport(phone.page, 1)).toBeVisible();
  await expect.poll(() => readStoredData(phone.page)).toContain('Report 1.');

  await phone.set({ network: 'airplane' });
  await phone.openApp(path);

  await expect(phone.page.getByRole('article')).toHaveCount(3);
  await expect(phone.page.getByRole('status')).toContainText('Offline');
});
