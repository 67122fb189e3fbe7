import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const rootDirectory = path.resolve(import.meta.dirname, '../..');
export const mobileDirectory = path.join(rootDirectory, 'mobile');

export const readText = (...segments: string[]) =>
  readFileSync(path.join(...segments), 'utf8');

/** Returns the paths under `directory`, relative to it, that match `pattern`. */
export const findFiles = (directory: string, pattern: RegExp) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter(file =>
    pattern.test(file),
  );

/** Returns the first capture group of every match. Throws if there is no match. */
export function extractAll(text: string, pattern: RegExp) {
  const captures = [...text.matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return captures;
}

/** Creates a directory that is removed after the enclosing suite. */
export function createTempDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'turnout-phone-build-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs `file` in mobile/ and returns its stdout. Rejects on a non-zero exit code. */
export async function runCommand(file: string, args: string[]) {
  const { stdout } = await promisify(execFile)(file, args, {
    cwd: mobileDirectory,
    // Vitest sets NODE_ENV to "test", which changes Babel's output.
    env: { ...process.env, NODE_ENV: undefined },
    maxBuffer: 64 * 1024 * 1024,
  });
  return stdout;
}

export const runReactNativeCli = (args: string[]) =>
  runCommand(process.execPath, [
    path.join(rootDirectory, 'node_modules/react-native/cli.js'),
    ...args,
  ]);
