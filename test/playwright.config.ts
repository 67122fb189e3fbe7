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
  // Tests often wait, so it takes three workers to occupy two cores. Each has
  // its own server, whose pool counts against PostgreSQL's 100 connections.
  workers: clamp(availableParallelism(), 3, 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(
      // A page lives for seconds, too short to repay V8's optimizing compilers.
      '--js-flags=--no-maglev --no-turbofan',
      '--disable-audio-output',
    ),
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
  },
});
