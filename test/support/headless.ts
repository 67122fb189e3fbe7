import {
  createHeadlessPhone,
  type HeadlessPhone,
} from '@turnout/dev/src/headless';
import { createMemoryDisk } from '@turnout/dev/src/headless/memoryDisk';
import type { Inbox } from '@turnout/dev/src/inbox';
import { setTimeout as sleep } from 'node:timers/promises';

export type PhoneOptions = Parameters<typeof createHeadlessPhone>[1];

export async function until(holds: () => unknown, timeoutMs = 30_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await holds())) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${holds}`);
    }
    await sleep(10);
  }
}

export const isLive = ({ client }: HeadlessPhone) =>
  client.stores.connection.getState().phase === 'live';

export async function signInOn(
  { client }: HeadlessPhone,
  inbox: Inbox,
  identifier: string,
) {
  await client.session.requestCode(identifier);
  await client.session.signIn(identifier, await inbox.takeCode(identifier));
}

/** The app's real services, signed in with a real code and caught up. */
export async function signedInPhone(
  server: { url: string; inbox: Inbox },
  identifier: string,
  options?: PhoneOptions,
) {
  const phone = createHeadlessPhone(server.url, options);
  await phone.client.start();
  await signInOn(phone, server.inbox, identifier);
  await until(() => isLive(phone));
  return phone;
}

/** Stops a phone as a kill would, and gives what was on its disk at that instant. */
export async function kill({ client, disk }: HeadlessPhone) {
  const left = createMemoryDisk();
  disk.entries.forEach((value, key) => left.entries.set(key, value));
  disk.blobs.forEach((blob, key) => left.blobs.set(key, blob));
  const [secret] = await Promise.all([disk.keystore.read(), client.stop()]);
  if (secret) {
    await left.keystore.write(secret);
  }
  return left;
}
