import { chromium } from '@playwright/test';
import { createHash, X509Certificate } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Env } from '../../support/deployment';
import { spawnServer } from '../../support/server-process';
import { buildWorkspace } from '../../support/workspace';
import { chromiumOptions } from './chromium';

function launchBrowserTrusting(certificate: string) {
  const key = new X509Certificate(certificate).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  const fingerprint = createHash('sha256').update(key).digest('base64');
  return chromium.launch(
    chromiumOptions(`--ignore-certificate-errors-spki-list=${fingerprint}`),
  );
}

/** Builds the release web app, serves it from the built server over TLS, and launches a browser that trusts the certificate. */
export async function startProduction(env: Env = {}) {
  const webDir = await mkdtemp(join(tmpdir(), 'turnout-web-'));
  await buildWorkspace('web', '--outDir', webDir);
  const server = await spawnServer({ ...env, WEB_DIR: webDir }, { tls: true });
  const browser = await launchBrowserTrusting(server.ca!);
  return {
    server,
    browser,
    stop: () =>
      Promise.all([
        browser.close(),
        server.stop(),
        rm(webDir, { recursive: true }),
      ]),
  };
}
