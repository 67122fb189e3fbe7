import { defineConfig } from '@playwright/test';
import { clamp } from 'es-toolkit';
import { availableParallelism } from 'node:os';
import { chromiumOptions } from './acceptance/support/chromium';

export default defineConfig({
  testDir: 'acceptance',
  tsconfig: 'acceptance/tsconfig.json',
  testMatch: process.env.SHOTS_DIR ? '*.shots.ts' : '*.spec.ts',
  globalSetup: './acceptance/support/globalSetup.ts',
  // One directory per run: Playwright empties it on start, which would break a concurrent run.
  outputDir: `test-results/${(process.env.TEST_RUN ??= String(process.pid))}`,
  forbidOnly: Boolean(process.env.CI),
  // Each worker has its own server, whose pool counts against PostgreSQL's 100 connections.
  workers: clamp(availableParallelism() - 1, 2, 4),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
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
