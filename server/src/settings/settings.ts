import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { accessSync, constants } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { builtWebDir } from '../paths';
import { injectable } from '../injectable';

const address = (...schemes: string[]) =>
  z
    .string()
    .refine(
      value =>
        URL.canParse(value) &&
        schemes.includes(new URL(value).protocol.slice(0, -1)),
      `must be an address that starts with ${schemes.join(':// or ')}://`,
    );

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform(value => value.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item));

const folder = z.string().transform(path => resolve(path));

const readableFile = z.string().refine(path => {
  try {
    accessSync(path, constants.R_OK);
    return true;
  } catch {
    return false;
  }
}, 'must name a file that the server can read');

const fields = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: whole(2, 500).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65535).default(8443),
  PUBLIC_URL: address('https', 'http')
    .transform(value => new URL(value))
    .refine(url => url.pathname === '/', 'must have no path')
    .transform(url => url.origin),
  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters'),
  ACCESS_TOKEN_SECONDS: whole(1, 86_400).default(3600),
  TLS_CERT_FILE: readableFile.optional(),
  TLS_KEY_FILE: readableFile.optional(),
  TRUST_PROXY: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/24',
    ),
  ).optional(),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  SMS_URL: address('https', 'http').optional(),
  PHONE_REGION: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code, such as US')
    .transform(code => code as CountryCode)
    .default('US'),
  MEDIA_DIR: folder.prefault('.data/media'),
  MEDIA_QUOTA_MB: whole(1, 100_000_000).default(10_240),
  MAP_TILE_URL: address('https', 'http')
    .refine(
      value => ['{z}', '{x}', '{y}'].every(part => value.includes(part)),
      'must hold {z}, {x} and {y}',
    )
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  ORG_CREATORS: z
    .string()
    .transform(value => value.split(/[,;]/).map(entry => entry.trim()))
    .optional(),
  WEB_DIR: folder.prefault(builtWebDir),
  EVENT_RETENTION_DAYS: whole(1, 3650).default(30),
  MAX_SOCKETS: whole(1, 1_000_000).default(20_000),
  REQUESTS_PER_MINUTE: whole(1, 1e9).default(1200),
  SIGN_INS_PER_ADDRESS: whole(1, 1e9).default(1000),
  METRICS_TOKEN: z
    .string()
    .min(32, 'must be at least 32 characters')
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
});

export abstract class Settings extends injectable<z.output<typeof fields>>() {}

export class SettingsError extends Error {}

/** Throws a SettingsError that names every bad setting. An empty value counts as unset. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = fields.safeParse(given, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    throw new SettingsError(
      result.error.issues
        .map(({ path, message }) => `${String(path[0])} ${message}`)
        .join('\n'),
    );
  }
  return result.data;
}
