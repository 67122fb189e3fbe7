import { accessSync, constants } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

export const isLoopback = (url: string) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);

export const urlWithScheme = (...schemes: string[]) =>
  z
    .string()
    .refine(
      value =>
        URL.canParse(value) &&
        schemes.includes(new URL(value).protocol.slice(0, -1)),
      {
        error: `must be an address that starts with ${schemes.join(':// or ')}://`,
        abort: true,
      },
    );

export const secureUrl = urlWithScheme('https', 'http').refine(
  value => new URL(value).protocol === 'https:' || isLoopback(value),
  'must start with https:// unless it is on this machine',
);

export const integerInRange = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

export const listOf = (
  item: z.ZodType<string, string>,
  separator = /[\s,;]+/,
) =>
  z
    .string()
    .transform(value =>
      value
        .split(separator)
        .map(entry => entry.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item).min(1, 'must list at least one entry'));

export const directoryPath = z.string().transform(path => resolve(path));

export const readableFile = z.string().refine(path => {
  try {
    accessSync(path, constants.R_OK);
    return true;
  } catch {
    return false;
  }
}, 'must name a file that the server can read');
