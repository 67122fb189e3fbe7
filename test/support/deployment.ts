import { startInbox } from '@turnout/dev/src/inbox';
import getPort, { portNumbers } from 'get-port';
import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from './database';

export type Env = Record<string, string | undefined>;
export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

export interface InstanceOptions {
  /** Serve TLS with a self-signed certificate, which is `ca`. */
  tls?: boolean;
  /** Be one more instance of this server's deployment. Stop it before that server. */
  beside?: { deployment: Deployment };
}

/** Picks from below the ephemeral range, so that the kernel cannot assign the port while its server starts or restarts. */
export const findFreePort = () =>
  getPort({
    host: '127.0.0.1',
    port: portNumbers(randomInt(11_000, 32_000), 32_767),
  });

/** Writes a certificate for localhost and 127.0.0.1, and its key. */
export async function writeCertificate(dir: string) {
  const { generate } = await import('selfsigned');
  const pair = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: 'localhost' },
          { type: 7, ip: '127.0.0.1' },
        ],
      },
    ],
  });
  const env = {
    TLS_CERT_FILE: join(dir, 'cert.pem'),
    TLS_KEY_FILE: join(dir, 'key.pem'),
  };
  await writeFile(env.TLS_CERT_FILE, pair.cert);
  await writeFile(env.TLS_KEY_FILE, pair.private);
  return { ca: pair.cert, env };
}

/** All that instances share: a database, an inbox, a media folder and settings. */
export async function createDeployment({ tls = false } = {}) {
  const [database, inbox, dir] = await Promise.all([
    createTestDatabase(),
    startInbox(),
    mkdtemp(join(tmpdir(), 'turnout-')),
  ]);
  const certificate = tls ? await writeCertificate(dir) : undefined;
  const env: Env = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Turnout <turnout@example.org>',
    SMS_URL: inbox.smsUrl,
    MEDIA_DIR: join(dir, 'media'),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...(certificate?.env ?? { TRUST_PROXY: '127.0.0.1' }),
  };
  return {
    database,
    inbox,
    dir,
    ca: certificate?.ca,
    env,
    async remove() {
      await Promise.all([
        database.drop(),
        inbox.stop(),
        rm(dir, { recursive: true, force: true }),
      ]);
    },
  };
}

/** The address and settings of one instance. `release` removes a deployment that was made for it. */
export async function planInstance(
  overrides: Env,
  { tls, beside }: InstanceOptions,
) {
  const deployment = beside?.deployment ?? (await createDeployment({ tls }));
  const { database, inbox, ca } = deployment;
  const port = Number(overrides.PORT) || (await findFreePort());
  const url = `${ca ? 'https' : 'http'}://127.0.0.1:${port}`;
  const env: Env = {
    PUBLIC_URL: url,
    ...deployment.env,
    ...overrides,
    PORT: String(port),
  };
  if (!beside) {
    deployment.env = env;
  }
  return {
    instance: {
      url,
      port,
      env,
      deployment,
      database,
      databaseUrl: database.url,
      inbox,
      ca,
    },
    release: async () => (beside ? undefined : deployment.remove()),
  };
}
