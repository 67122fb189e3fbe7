import { attempt, mapValues, uniq } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import type { z } from 'zod';
import { readCreator } from '../access/org-creators';
import { injectable } from '../injectable';
import { schema } from './schema';

export abstract class Settings extends injectable<z.output<typeof schema>>() {}

export class SettingsError extends Error {}

type RawSettings = Partial<Record<keyof Settings, string>>;

const pairedSettings = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['ANDROID_APP_ID', 'ANDROID_CERT_SHA256'],
] as const;

/** Null where a proxy ends TLS. */
export const readCertificate = ({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings) =>
  TLS_CERT_FILE && TLS_KEY_FILE
    ? { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
    : null;

function* findMissingSettings(raw: RawSettings) {
  for (const [one, other] of pairedSettings) {
    if (!raw[one] !== !raw[other]) {
      yield `${one} and ${other} must be set together`;
    }
  }
  if (!raw.TLS_CERT_FILE && !raw.TLS_KEY_FILE && !raw.TRUST_PROXY) {
    yield 'TLS_CERT_FILE and TLS_KEY_FILE, or else TRUST_PROXY, must be set: all traffic uses TLS';
  }
}

function* findInvalidValues(settings: Settings) {
  const [badPair] = attempt(() =>
    createSecureContext({ ...readCertificate(settings) }),
  );
  if (badPair) {
    yield 'TLS_CERT_FILE and TLS_KEY_FILE must hold a certificate and its own key, in PEM form';
  }
  for (const entry of settings.ORG_CREATORS ?? []) {
    const [badEntry] = attempt(() => readCreator(entry, settings.PHONE_REGION));
    if (badEntry) {
      yield `ORG_CREATORS holds "${entry}", which is not an address, a domain or a phone number`;
    }
  }
}

/** Throws a SettingsError that names every bad setting. An empty value counts as unset. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const raw: RawSettings = mapValues(env, value => value?.trim() || undefined);
  const { data, error } = schema.safeParse(raw, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  const problems = [
    ...(data
      ? findInvalidValues(data)
      : error.issues.map(
          ({ path, message }) => `${String(path[0])} ${message}`,
        )),
    ...findMissingSettings(raw),
  ];
  if (!data || problems.length > 0) {
    throw new SettingsError(uniq(problems).join('\n'));
  }
  return data;
}
