import { readSettings } from '@turnout/server';
import { readEnvFile } from '@turnout/server/src/settings/env-file';
import { schema } from '@turnout/server/src/settings/schema';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';

const validEnv = {
  DATABASE_URL: 'postgres://turnout@db.example.org/turnout',
  PUBLIC_URL: 'https://turnout.example.org',
  TOKEN_SECRET: 's'.repeat(32),
  TRUST_PROXY: '127.0.0.1',
  SMTP_URL: 'smtp://mail.example.org',
  MAIL_FROM: 'turnout@example.org',
};
const nonPemFile = fileURLToPath(import.meta.url);

it('reports all missing and invalid settings in one error, without their values', () => {
  expect(() =>
    readSettings({ PORT: 'eighty', TOKEN_SECRET: 'hunter2', SMS_URL: '' }),
  ).toThrow(
    expect.objectContaining({
      message: [
        'DATABASE_URL is required',
        'PORT must be a whole number from 0 to 65535',
        'PUBLIC_URL is required',
        'TOKEN_SECRET must be at least 32 characters',
        'SMTP_URL is required',
        'MAIL_FROM is required',
        'TLS_CERT_FILE and TLS_KEY_FILE, or else TRUST_PROXY, must be set: all traffic uses TLS',
      ].join('\n'),
    }),
  );
});

it.each([
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list IP addresses'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must not cover every address'],
  [{ PUBLIC_URL: 'turnout.example.org' }, 'PUBLIC_URL must be an address'],
  [
    { PUBLIC_URL: 'http://turnout.example.org' },
    'PUBLIC_URL must start with https://',
  ],
  [
    { PUBLIC_URL: 'https://example.org/turnout' },
    'PUBLIC_URL must have no path',
  ],
  [
    { SMS_URL: 'http://127.0.0.1.example.org/sendsms' },
    'SMS_URL must start with https://',
  ],
  [{ PHONE_REGION: 'UK' }, 'PHONE_REGION must be a two-letter country code'],
  [
    { MAP_TILE_URL: 'https://tiles.example.org/' },
    'MAP_TILE_URL must hold {z}',
  ],
  [{ TLS_CERT_FILE: '/no/such.pem' }, 'TLS_CERT_FILE must name a file'],
  [{ TLS_CERT_FILE: nonPemFile }, 'must be set together'],
  [
    { TLS_CERT_FILE: nonPemFile, TLS_KEY_FILE: nonPemFile },
    'a certificate and its own key',
  ],
  [{ ORG_CREATORS: 'chief' }, 'ORG_CREATORS holds "chief"'],
  [{ ORG_CREATORS: ',' }, 'ORG_CREATORS must list at least one'],
])('rejects an invalid value: $1', (overrides, expectedMessage) => {
  expect(() => readSettings({ ...validEnv, ...overrides })).toThrow(
    expectedMessage,
  );
});

it('normalizes case, whitespace and list separators', () => {
  expect(
    readSettings({
      ...validEnv,
      PUBLIC_URL: ' https://Turnout.Example.org/ ',
      TRUST_PROXY: '127.0.0.1, ::1 10.0.0.0/24',
      PHONE_REGION: 'gb',
      LOG_LEVEL: 'WARN',
    }),
  ).toMatchObject({
    PUBLIC_URL: 'https://turnout.example.org',
    TRUST_PROXY: ['127.0.0.1', '::1', '10.0.0.0/24'],
    PHONE_REGION: 'GB',
    LOG_LEVEL: 'warn',
  });
});

it('reads a .env file with a byte order mark and CRLF line endings', () => {
  const directory = mkdtempSync(join(tmpdir(), 'turnout-env-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, '.env');
  writeFileSync(path, '\ufeffHOST=0.0.0.0\r\nPORT=443\r\n');

  expect(readEnvFile(path)).toEqual({ HOST: '0.0.0.0', PORT: '443' });
});

it.each(['.env.example', 'docs/operations.md'])(
  'documents every setting in %s',
  file => {
    const text = readFileSync(
      new URL(`../../${file}`, import.meta.url),
      'utf8',
    );

    expect(
      Object.keys(schema.shape).filter(
        name => !new RegExp(`\\b${name}\\b`).test(text),
      ),
    ).toEqual([]);
  },
);
