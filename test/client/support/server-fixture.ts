import { createHeadlessPhone } from '@turnout/dev/src/headless';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startFaultProxy } from '../../support/fault-proxy';
import {
  isLive,
  killPhone,
  signInPhone,
  waitUntil,
} from '../../support/headless';
import { startServer } from '../../support/server';

async function launchPhone(proxy, options, beforeStart?) {
  const phone = createHeadlessPhone(proxy.url, options);
  onTestFinished(() => phone.client.stop());
  await beforeStart?.(phone);
  await phone.client.start();
  const getState = storeName => phone.client.stores[storeName].getState();
  return {
    ...phone,
    proxy,
    getState,
    getTexts: conversationId =>
      getState('threads').byId[conversationId]?.messages.map(
        message => message.text,
      ) ?? [],
    waitForEmptyOutbox: () =>
      waitUntil(() => getState('outbox').items.length === 0),
  };
}

/** Kills the app and launches it on the same disk. `beforeStart` receives the new phone. */
export async function relaunchPhone(phone, beforeStart?) {
  return launchPhone(
    phone.proxy,
    { disk: await killPhone(phone) },
    beforeStart,
  );
}

/** Launches a second client on the same storage, like another browser tab. */
export function openSecondTab(phone, beforeStart?) {
  return launchPhone(phone.proxy, { disk: phone.disk }, beforeStart);
}

/** Starts one real server for a test file. Each phone reaches it through its own fault proxy. */
export function setUpServerFixture(env = {}) {
  const fixture = {
    server: undefined,
    /** Returns a headless phone that is signed in as `account` and synced. */
    async createPhone(account, options = {}) {
      const proxy = await startFaultProxy(() => fixture.server.port);
      onTestFinished(() => proxy.stop());
      const phone = await launchPhone(proxy, options);
      await signInPhone(phone, fixture.server.inbox, account.identifier);
      await waitUntil(() => isLive(phone));
      return phone;
    },
  };
  // A request whose client has gone can outlive the database pool, which logs an error.
  let isStopping = false;
  beforeAll(async () => {
    fixture.server = await startServer(env, {
      onLog(line) {
        if (!isStopping) {
          process.stdout.write(line);
        }
      },
    });
  });
  afterAll(() => {
    isStopping = true;
    return fixture.server.stop();
  });
  return fixture;
}
