import { expect, test } from './support';

test('a reused page has none of the previous test’s storage', async ({
  pagePool,
}) => {
  const page = await pagePool.acquirePage();
  await page.goto('/favicon.svg');
  await page.evaluate(async () => {
    localStorage.setItem('key', 'value');
    await new Promise(resolve => {
      indexedDB.open('database').onsuccess = resolve;
    });
  });
  await pagePool.releasePage(page);

  expect(await pagePool.acquirePage()).toBe(page);
  await page.goto('/favicon.svg');

  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  expect(await page.evaluate(() => indexedDB.databases())).toEqual([]);
  await pagePool.releasePage(page);
});

test('a reused page is closed once a test has installed a fake clock', async ({
  pagePool,
}) => {
  await pagePool.releasePage(await pagePool.acquirePage());
  const page = await pagePool.acquirePage();
  await page.clock.install();

  await pagePool.releasePage(page);

  expect(page.isClosed()).toBe(true);
});
