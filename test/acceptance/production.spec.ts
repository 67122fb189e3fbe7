import type { Page } from '@playwright/test';
import {
  button,
  createPair,
  deskViewport,
  dutySwitch,
  expect,
  field,
  messagesWith,
  sendText,
  signInOnScreen,
  test as base,
} from './support';
import { collectErrors } from './support/console';
import { startProduction } from './support/production';

interface Fixtures {
  pair: Awaited<ReturnType<typeof createPair>>;
  /** The member, signed in. A console error or a request to another origin fails the test. */
  memberPage: Page;
}

interface WorkerFixtures {
  production: Awaited<ReturnType<typeof startProduction>>;
}

const test = base.extend<Fixtures, WorkerFixtures>({
  production: [
    async ({}, provide) => {
      const production = await startProduction();
      await provide(production);
      await production.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  pair: async ({ production }, provide) =>
    provide(await createPair(production.server)),

  async memberPage(
    { production: { server, browser }, pair, pageErrors },
    provide,
  ) {
    const context = await browser.newContext({
      viewport: deskViewport,
      permissions: ['geolocation', 'notifications'],
      geolocation: { latitude: 41.8781, longitude: -87.6298, accuracy: 12 },
    });
    collectErrors(context, pageErrors);
    await context.addInitScript(() =>
      document.addEventListener(
        'securitypolicyviolation',
        ({ violatedDirective, blockedURI }) =>
          console.error(`${violatedDirective} blocked ${blockedURI}`),
      ),
    );
    const origins = new Set<string>();
    const recordOrigin = (request: { url(): string }) =>
      origins.add(new URL(request.url()).origin);
    context
      .on('request', recordOrigin)
      .on('page', page => page.on('websocket', recordOrigin));

    const page = await context.newPage();
    await page.goto(server.url);
    await signInOnScreen(page, server.inbox, pair.member.identifier);
    await expect(
      page.getByRole('heading', { name: 'No units on duty' }),
    ).toBeVisible();
    await provide(page);

    await context.close();
    expect([...origins].sort()).toEqual([
      server.url,
      server.url.replace('https', 'wss'),
    ]);
  },
});

test('the production build signs in over TLS, with no console error and no request to another host', async ({
  memberPage,
}) => {
  await expect(memberPage).toHaveURL(/^https:.*\/map$/);
});

test('the browser’s position reaches the server', async ({
  pair,
  memberPage,
}) => {
  await dutySwitch(memberPage).click();

  await expect
    .poll(async () => (await pair.admin.call('listUnits')).units[0]?.fix)
    .toMatchObject({ lat: 41.8781, lng: -87.6298, accuracyM: 12 });
});

test('a tab with blocked audio shows a warning until the user allows sound', async ({
  memberPage,
}) => {
  const page = await memberPage.context().newPage();
  await page.goto(memberPage.url());
  const warning = page.getByText('Alerts are silent in this tab');
  await expect(warning).toBeVisible();

  await button(page, 'Allow').click();

  await expect(warning).toHaveCount(0);
});

test('clicking a desktop notification opens its conversation', async ({
  pair,
  memberPage,
}) => {
  const [worker] = await Promise.all([
    memberPage.context().waitForEvent('serviceworker'),
    pair.adminSends({ kind: 'text', text: 'Return to quarters' }),
  ]);

  await expect(() =>
    worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(
        new NotificationEvent('notificationclick', { notification }),
      );
    }),
  ).toPass({ timeout: 20_000 });

  await expect(messagesWith(memberPage, 'Return to quarters')).toBeVisible();
});

test('closing a tab with an unsent message asks for confirmation', async ({
  production,
  pair,
  memberPage,
}) => {
  await memberPage.goto(production.server.url + pair.path);
  await expect(field(memberPage, 'Message')).toBeVisible();
  await memberPage.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
  });
  await sendText(memberPage, 'Need a second alarm');
  await expect(messagesWith(memberPage, 'Need a second alarm')).toContainText(
    'Queued',
  );

  const [dialog] = await Promise.all([
    memberPage.waitForEvent('dialog'),
    memberPage.close({ runBeforeUnload: true }),
  ]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});
