import { chromium } from '@playwright/test';
import { execFile } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Env } from '../../support/deployment';
import { spawnServer } from '../../support/server-process';
import { chromiumOptions } from './chromium';

const root = fileURLToPath(new URL('../../..', import.meta.url));

const build = (workspace: string, ...options: string[]) =>
  promisify(execFile)(
    'npm',
    ['run', 'build', '-w', workspace, '--', ...options],
    { cwd: root },
  );

function launchTrusting(certificate: string) {
  const key = new X509Certificate(certificate).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  const { executablePath, args } = chromiumOptions();
  return chromium.launch({
    executablePath,
    args: [
      ...args,
      `--ignore-certificate-errors-spki-list=${createHash('sha256').update(key).digest('base64')}`,
    ],
  });
}

/** Builds the server and the browser app as a release does, and serves them over TLS to a browser that trusts it. */
export async function startProduction(webDir: string, env: Env = {}) {
  await Promise.all([build('server'), build('web', '--outDir', webDir)]);
  const server = await spawnServer(
    { ...env, WEB_DIR: webDir },
    { built: true, tls: true },
  );
  const browser = await launchTrusting(server.ca!);
  return {
    server,
    browser,
    stop: () => Promise.all([browser.close(), server.stop()]),
  };
}
