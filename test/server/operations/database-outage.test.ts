import { Database } from '@turnout/server/src/database/database';
import { range } from 'es-toolkit';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { apiOf, createOrg } from '../../support/api';
import { openDirect, send } from '../../support/comms';
import { findFreePort } from '../../support/deployment';
import { startFaultProxy } from '../../support/fault-proxy';
import { refused } from '../../support/refusals';
import { startServer } from '../../support/server';
import { connect } from '../../support/socket';

const poolSize = 4;
const server = await startServer();
afterAll(server.stop);
const { admin, members } = await createOrg(server, { members: 1 });
const [member] = members;

/** Starts a second instance that reaches PostgreSQL through a fault proxy. */
async function startProxiedInstance() {
  const url = new URL(server.database.url);
  const databasePort = Number(url.port || 5432);
  const closedPort = await findFreePort();
  let isReachable = true;
  const proxy = await startFaultProxy(() =>
    isReachable ? databasePort : closedPort,
  );
  onTestFinished(proxy.stop);
  url.host = new URL(proxy.url).host;

  const instance = await startServer(
    {
      DATABASE_URL: url.href,
      DATABASE_POOL_SIZE: String(poolSize),
      LOG_LEVEL: 'silent',
    },
    { beside: server },
  );
  onTestFinished(instance.stop);
  return {
    instance,
    cutConnections: proxy.cutConnections,
    startOutage() {
      isReachable = false;
      proxy.cutConnections();
    },
    endOutage() {
      isReachable = true;
    },
  };
}

it('fails the health check during an outage', async () => {
  const { instance, startOutage } = await startProxiedInstance();

  startOutage();

  expect((await apiOf(instance).fetch('/health')).status).toBe(503);
});

it('answers a token refresh with 503, not 401, during an outage', async () => {
  const { instance, startOutage } = await startProxiedInstance();

  startOutage();

  expect(
    await apiOf(instance).attempt('refresh', {
      body: { refreshToken: member.refreshToken },
    }),
  ).toMatchObject(refused(503, 'unavailable'));
});

it('delivers the events that a socket missed during an outage', async () => {
  const { instance, startOutage, endOutage } = await startProxiedInstance();
  const socket = await connect(instance, member);

  startOutage();
  await send(admin, await openDirect(admin, member), 'Sent during the outage');
  endOutage();

  await expect
    .poll(() => socket.events('message'))
    .toMatchObject([{ message: { text: 'Sent during the outage' } }]);
});

it('leaks no pooled connection when BEGIN fails', async () => {
  const { instance, cutConnections } = await startProxiedInstance();
  const db = instance.app.get(Database);
  const tryTransaction = () =>
    db.transaction(async () => true).catch(() => false);

  for (const round of range(poolSize + 1)) {
    await expect.poll(tryTransaction, { message: `round ${round}` }).toBe(true);
    cutConnections();
    await tryTransaction();
  }
});
