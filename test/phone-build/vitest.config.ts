import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  test: {
    // Metro needs several minutes with an empty cache.
    hookTimeout: 900_000,
    testTimeout: 300_000,
  },
});
