import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { builtWebDir } from '../paths';
import {
  urlWithScheme,
  directoryPath,
  listOf,
  readableFile,
  secureUrl,
  integerInRange,
} from './fields';

const port = integerInRange(0, 65535);

/** docs/operations.md explains each of these. */
export const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: integerInRange(4, 500).default(10),

  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(8443),
  PUBLIC_URL: secureUrl
    .refine(value => new URL(value).pathname === '/', 'must have no path')
    .transform(value => new URL(value).origin),
  TLS_CERT_FILE: readableFile.optional(),
  TLS_KEY_FILE: readableFile.optional(),
  TRUST_PROXY: listOf(
    z
      .union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
        'must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/24',
      )
      .refine(range => !range.endsWith('/0'), 'must not cover every address'),
  ).optional(),

  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters'),
  ACCESS_TOKEN_SECONDS: integerInRange(1, 86_400).default(3600),
  // A phone number may hold spaces, so a space separates only after a letter.
  ORG_CREATORS: listOf(z.string(), /[,;\n]|(?<=[a-z])\s/i).optional(),

  SMTP_URL: urlWithScheme('smtp', 'smtps'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
  SMS_URL: secureUrl.optional(),
  PHONE_REGION: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'must be a two-letter country code, such as US')
    .transform(code => code as CountryCode)
    .default('US'),

  MEDIA_DIR: directoryPath.prefault('.data/media'),
  MEDIA_QUOTA_MB: integerInRange(1, 100_000_000).default(10_240),
  EVENT_RETENTION_DAYS: integerInRange(1, 3650).default(30),

  WEB_DIR: directoryPath.prefault(builtWebDir),
  MAP_TILE_URL: secureUrl
    .refine(
      value => ['{z}', '{x}', 'y}'].every(part => value.includes(part)),
      'must hold {z}, {x} and {y}',
    )
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),

  ANDROID_APP_ID: z
    .string()
    .regex(
      /^\w+(\.\w+)+$/,
      'must be an application id, such as org.example.turnout',
    )
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .overwrite(value => value.replaceAll(':', '').toUpperCase())
      .regex(/^[\dA-F]{64}$/, 'must list SHA-256 fingerprints of 64 hex digits')
      .transform(value => value.replace(/..(?!$)/g, '$&:')),
  ).optional(),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z\d]{10}\.[\w.-]+$/,
      'must be a team id and bundle id, such as ABCDE12345.org.example.turnout',
    )
    .optional(),

  MAX_SOCKETS: integerInRange(1, 1_000_000).default(20_000),
  REQUESTS_PER_MINUTE: integerInRange(1, 1e9).default(6000),
  SIGN_INS_PER_ADDRESS: integerInRange(1, 1e9).default(1000),

  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
    )
    .default('info'),
});
