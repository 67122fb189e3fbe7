import { delay } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../../..', import.meta.url));
const dataDir = join(root, '.data', 'dev');

/** Random, and kept so that sign-ins outlast a restart. */
function tokenSecret(): string {
  const file = join(dataDir, 'token-secret');
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true });
    writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(file, 'utf8');
}

/** Runs the server from source on loopback, restarting it on each change, until this process ends. */
export function watchServer(settings: Record<string, string>): void {
  const child = spawn(
    process.execPath,
    [
      '--watch',
      '--watch-preserve-output',
      '--import',
      '@swc-node/register/esm-register',
      'src/main.ts',
    ],
    {
      cwd: join(root, 'server'),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        LOG_LEVEL: 'warn',
        MAIL_FROM: 'Turnout <turnout@example.org>',
        MEDIA_DIR: join(dataDir, 'media'),
        TOKEN_SECRET: tokenSecret(),
        ...process.env,
        HOST: '127.0.0.1',
        TRUST_PROXY: '127.0.0.1',
        TLS_CERT_FILE: '',
        TLS_KEY_FILE: '',
        ...settings,
      },
    },
  );
  process.once('exit', () => child.kill());
}

export async function untilHealthy(serverUrl: string): Promise<void> {
  const isHealthy = () =>
    fetch(`${serverUrl}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    await delay(200);
  }
}
