import type { Page } from '@playwright/test';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { findFreePort } from '../support/deployment';
import {
  button,
  dutySwitch,
  expect,
  messagesWith,
  sendText,
  signInOnScreen,
  tab,
  test,
} from './support';
import { collectErrors } from './support/console';
import { runDevCommand } from './support/devCommand';

test('npm run dev says what to set when PostgreSQL is unreachable', async () => {
  const dev = await runDevCommand(
    `postgres://nobody@127.0.0.1:${await findFreePort()}/none`,
  );

  expect(await dev.exitCode).toBe(1);
  expect(dev.getOutput()).toContain('Start PostgreSQL, or set DATABASE_URL');
});

// Serial, on one page: starting the command and loading its unbundled modules takes most of the time.
test.describe.serial('npm run dev', () => {
  const consoleErrors: string[] = [];
  let database: TestDatabase;
  let dev: Awaited<ReturnType<typeof runDevCommand>>;
  let page: Page;

  const getPrintedUrls = () => dev.getOutput().match(/http:\S+/g)!;
  const getAdminApp = () => page.frameLocator('[title="Phone 1"]');
  const getMemberApp = () => page.frameLocator('[title="Phone 2"]');
  const selectOption = (name: string) =>
    page.getByRole('radio', { name }).click();
  const isReachable = (url: string) =>
    fetch(url).then(
      ({ ok }) => ok,
      () => false,
    );
  const panelInbox = {
    takeCode: (identifier: string) =>
      page
        .getByRole('region', { name: 'Inbox' })
        .getByRole('listitem')
        .filter({ hasText: identifier })
        .getByRole('code')
        .innerText(),
  };

  test.beforeAll(async ({ browser }) => {
    test.setTimeout(240_000);
    database = await createTestDatabase();
    dev = await runDevCommand(database.url);
    await expect
      .poll(dev.getOutput, { timeout: 120_000 })
      .toContain('Turnout is ready');
    page = await browser.newPage({ viewport: { width: 1440, height: 900 } });
    page.setDefaultTimeout(60_000);
    collectErrors(page.context(), consoleErrors);
    // The first phone covers the street map, which is slow to draw.
    await page.addInitScript("window.omitStreets = window.name === 'Phone 2'");
    await page.goto(getPrintedUrls()[0], { timeout: 120_000 });
  });

  test.afterEach(() => expect(consoleErrors).toEqual([]));

  test.afterAll(async () => {
    await dev.stop();
    await database.drop();
  });

  test('prints one address, on loopback', () => {
    expect(getPrintedUrls()).toEqual([
      expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+\/panel$/),
    ]);
  });

  test('a sample account signs in with the code in the inbox', async () => {
    await signInOnScreen(getAdminApp(), panelInbox, 'admin@example.org');

    await expect(getAdminApp().getByText('25 units on duty')).toBeVisible();
  });

  test('the second phone has its own sign-in', async () => {
    await button(page, 'Add a second phone').click();
    await signInOnScreen(getMemberApp(), panelInbox, 'member@example.org');
    await tab(getMemberApp(), 'Comms').click();

    await expect(getMemberApp().getByText('Battalion 1')).toBeVisible();
  });

  test('the location permission control reaches the app', async () => {
    await selectOption('Denied');
    await dutySwitch(getMemberApp()).click();

    await expect(getMemberApp().getByRole('alert')).toContainText(
      'Location off',
    );
  });

  test('closing the app unloads it', async () => {
    await button(page, 'Close the app').click();

    await expect(getMemberApp().getByText('The app is closed')).toBeVisible({
      timeout: 60_000,
    });
    expect(
      await page.frame('Phone 2')!.evaluate(() => 'client' in window),
    ).toBe(false);
  });

  test('airplane mode disconnects only the selected phone', async () => {
    const canReachServer = async (frameName: string) =>
      isReachable(
        `${await page.frame(frameName)!.evaluate(() => window.phone.serverUrl)}/health`,
      );

    await selectOption('Phone 1');
    await selectOption('Airplane');

    await expect.poll(() => canReachServer('Phone 1')).toBe(false);
    expect(await canReachServer('Phone 2')).toBe(true);
    await selectOption('Good');
  });

  test('a notification in the tray opens the closed app', async () => {
    await tab(getAdminApp(), 'Comms').click();
    await button(getAdminApp(), /Marcus Bell/).click();
    await sendText(getAdminApp(), 'Move up to Station 5');

    await selectOption('Phone 2');
    await button(page, /Move up to Station 5/).click();

    await expect(
      messagesWith(getMemberApp(), 'Move up to Station 5'),
    ).toBeVisible({ timeout: 60_000 });
  });

  test('each phone has its own navigation history', async () => {
    await button(getAdminApp(), 'Back').click();

    await expect(button(getAdminApp(), /Lake St fire/)).toBeVisible();
    await expect(
      messagesWith(getMemberApp(), 'Move up to Station 5'),
    ).toBeVisible();
  });

  test('Ctrl-C stops the site and the server', async () => {
    await page.close();
    await dev.stop();

    expect(await isReachable(getPrintedUrls()[0])).toBe(false);
    expect(await isReachable(`${dev.serverUrl}/health`)).toBe(false);
  });
});
