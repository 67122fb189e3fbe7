import { siteConfig } from '@turnout/dev/src/site/config';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';

/** Builds the dev site once for the whole run. Workers find it at SITE_DIR. */
export default async function buildSite() {
  const outDir = join(tmpdir(), `turnout-site-${crypto.randomUUID()}`);
  await build(
    mergeConfig(siteConfig(), { build: { outDir, emptyOutDir: false } }),
  );
  process.env.SITE_DIR = outDir;
  return () => rm(outDir, { recursive: true });
}
