import { siteConfig } from '@turnout/dev/src/site/config';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { buildWorkspace } from '../../support/workspace';

/** Builds the server and the dev site once per run. Workers read the site from `SITE_DIR`. */
export default async function buildServerAndSite() {
  const outDir = join(tmpdir(), `turnout-site-${crypto.randomUUID()}`);
  await Promise.all([
    buildWorkspace('server'),
    build(mergeConfig(siteConfig(), { build: { outDir, emptyOutDir: false } })),
  ]);
  process.env.SITE_DIR = outDir;
  return () => rm(outDir, { recursive: true });
}
