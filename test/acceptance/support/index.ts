import { test as base, expect } from '@playwright/test';
import { loadSample } from '@turnout/dev/src/sample/load';
import { accounts } from '@turnout/dev/src/sample/people';
import type { PhoneState } from '@turnout/dev/src/standIns/phoneState';
import { installCamera } from './camera';
import { collectErrors } from './console';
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

  async openPhone({ browser, server, pageErrors }, provide) {
    const phones: TestPhone[] = [];
    await provide(async (account, options = {}) => {
      const {
        width = 390,
        height = 844,
        colorScheme = 'light',
        path,
        ...state
      } = options;
      const context = await browser.newContext({
        baseURL: server.siteUrl,
        viewport: { width, height },
        colorScheme,
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      collectErrors(context, pageErrors);
      await installCamera(context);
      if (!process.env.SHOTS_DIR) {
        await context.addInitScript('window.omitStreets = true');
      }
      const phone = new TestPhone(await context.newPage(), server.inbox);
      phones.push(phone);

      await phone.openApp(path);
      if (account) {
        await phone.set({ ...state, network: 'good' });
        await phone.signInQuickly(account.identifier);
      }
      await phone.set(state);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
  },
});
