import {
  createHeadlessPhone,
  type HeadlessPhone,
} from '@turnout/dev/src/headless';
import { createMemoryDisk } from '@turnout/dev/src/headless/memoryDisk';
import type { Inbox } from '@turnout/dev/src/inbox';
import { setTimeout as sleep } from 'node:timers/promises';

export type PhoneOptions = Parameters<typeof createHeadlessPhone>[1];

/** Polls `predicate` until it returns a truthy value. */
export async function waitUntil(predicate: () => unknown, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms on ${predicate}`);
    }
    await sleep(10);
  }
}

export const isLive = ({ client }: HeadlessPhone) =>
  client.stores.connection.getState().phase === 'live';

export async function signInPhone(
  { client }: HeadlessPhone,
  inbox: Inbox,
  identifier: string,
) {
  await client.session.requestCode(identifier);
  await client.session.signIn(identifier, await inbox.takeCode(identifier));
}

/** Starts the app's services, signs in with a mailed code and waits for the initial sync. */
export async function createSignedInPhone(
  server: { url: string; inbox: Inbox },
  identifier: string,
  options?: PhoneOptions,
) {
  const phone = createHeadlessPhone(server.url, options);
  await phone.client.start();
  await signInPhone(phone, server.inbox, identifier);
  await waitUntil(() => isLive(phone));
  return phone;
}

/** Simulates a process kill: returns a copy of the disk taken before the client can flush. */
export async function killPhone({ client, disk }: HeadlessPhone) {
  // One macrotask, so that writes already scheduled without delay complete.
  await sleep();
  const copy = createMemoryDisk();
  disk.entries.forEach((value, key) => copy.entries.set(key, value));
  disk.blobs.forEach((blob, key) => copy.blobs.set(key, blob));
  const [secret] = await Promise.all([disk.keystore.read(), client.stop()]);
  if (secret) {
    await copy.keystore.write(secret);
  }
  return copy;
}

/** Overwrites fields of the tokens stored in `disk.keystore`. */
export async function patchStoredTokens(
  { keystore }: HeadlessPhone['disk'],
  patch: { accessToken?: string; expiresAt?: string },
) {
  const secret = JSON.parse((await keystore.read()) ?? '');
  Object.assign(secret.signIn, patch);
  await keystore.write(JSON.stringify(secret));
}
