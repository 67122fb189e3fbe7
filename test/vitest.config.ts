import { clamp } from 'es-toolkit';
import { availableParallelism } from 'node:os';
import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'phone/**', 'phone-build/**'],
    globalSetup: 'support/global-setup.ts',
    // Neither the server nor the app keeps state in a module, so files can share what a worker has loaded.
    isolate: false,
    // Tests often wait, so it takes three workers to occupy two cores. More than
    // four could exceed PostgreSQL's default of 100 connections.
    maxWorkers: clamp(availableParallelism(), 3, 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
  },
});
