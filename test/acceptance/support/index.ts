import { test as base, expect } from '@playwright/test';
import { loadSample } from '@turnout/dev/src/sample/load';
import { accounts } from '@turnout/dev/src/sample/people';
import type { PhoneState } from '@turnout/dev/src/standIns/phoneState';
import { collectErrors } from './console';
import { PagePool } from './pagePool';
import { startSite, type Site } from './site';
import { TestPhone } from './testPhone';

export * from './desk';
export * from './pair';
export * from './screens';
export { expect, TestPhone };

interface PhoneOptions extends Partial<PhoneState> {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  path?: string;
}

interface Fixtures {
  /** What the pages threw or logged as errors. Any that are left fail the test. */
  pageErrors: string[];
  /** A phone with storage of its own. Given an account, it signs in as one more of its devices. */
  openPhone(
    account?: { identifier: string },
    options?: PhoneOptions,
  ): Promise<TestPhone>;
}

interface WorkerFixtures {
  server: Site;
  pagePool: PagePool;
  /** The sample organization's accounts, with its units on duty and moving. */
  sample: typeof accounts;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  server: [
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  pagePool: [
    ({ browser, server }, provide) =>
      provide(new PagePool(browser, server.siteUrl)),
    { scope: 'worker' },
  ],

  sample: [
    async ({ server }, provide) => {
      const { startSample } = await loadSample();
      const sample = await startSample(server.url, server.inbox);
      await provide(accounts);
      await sample.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async pageErrors({}, provide) {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'errors in the console').toEqual([]);
  },

  async openPhone({ pagePool, server, pageErrors }, provide) {
    const phones: TestPhone[] = [];
    await provide(async (account, options = {}) => {
      const {
        width = 390,
        height = 844,
        colorScheme = 'light',
        path,
        ...state
      } = options;
      const page = await pagePool.acquirePage();
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      collectErrors(page.context(), pageErrors);
      const phone = new TestPhone(page, server.inbox);
      phones.push(phone);

      await phone.openApp(path);
      if (account) {
        await phone.set({ ...state, network: 'good' });
        await phone.signInQuickly(account.identifier);
      }
      await phone.set(state);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => pagePool.releasePage(page)));
  },
});
