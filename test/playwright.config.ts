import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './acceptance/support/chromium';

export default defineConfig({
  testDir: 'acceptance',
  tsconfig: 'acceptance/tsconfig.json',
  testMatch: process.env.SHOTS_DIR ? '*.shots.ts' : '*.spec.ts',
  globalSetup: './acceptance/support/globalSetup.ts',
  // One directory per run: Playwright empties it on start, which would break a concurrent run.
  outputDir: `test-results/${(process.env.TEST_RUN ??= String(process.pid))}`,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
  },
});
