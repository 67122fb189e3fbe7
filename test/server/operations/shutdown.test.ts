import { closeCodes } from '@turnout/contract';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createConnection, type AddressInfo } from 'node:net';
import { trackConnections } from '@turnout/server/src/http/connections';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createOrg } from '../../support/api';
import { lockOrganization } from '../../support/locks';
import { spawnServer } from '../../support/server-process';
import { connect } from '../../support/socket';

it('on SIGTERM closes sockets, completes an in-flight request, then exits with code 0', async () => {
  const server = await spawnServer();
  onTestFinished(server.stop);
  const { org, admin } = await createOrg(server);
  const socket = await connect(server, admin);
  const lock = await lockOrganization(server.database, org.id);
  const response = admin.attempt('renameOrg', { body: { name: 'Renamed' } });
  await lock.waitForBlockedQuery();

  const exitCode = server.kill('SIGTERM');
  expect(await socket.closed).toBe(closeCodes.restarting);
  await lock.release();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});

describe('drainConnections', () => {
  const longerThanTestTimeoutMs = 3_600_000;
  const request = 'GET / HTTP/1.1\r\nHost: localhost\r\n\r\n';

  async function openTrackedConnection() {
    const server = createServer({ keepAliveTimeout: longerThanTestTimeoutMs });
    const { drainConnections } = trackConnections(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const client = createConnection(
      (server.address() as AddressInfo).port,
      '127.0.0.1',
    );
    await once(server, 'connection');
    return {
      server,
      client,
      received: client.toArray().then(chunks => chunks.join('')),
      closeServer: (timeoutMs: number) =>
        drainConnections(once(server.close(), 'close'), timeoutMs),
    };
  }

  it('closes a connection that never sent a request', async () => {
    const { closeServer, received } = await openTrackedConnection();

    await closeServer(longerThanTestTimeoutMs);

    expect(await received).toBe('');
  });

  it('closes a keep-alive connection after its in-flight response', async () => {
    const { server, client, closeServer, received } =
      await openTrackedConnection();
    client.write(request);
    const [, response] = await once(server, 'request');

    const closing = closeServer(longerThanTestTimeoutMs);
    response.end('done');
    await closing;

    expect(await received).toMatch(/done$/);
  });

  it('aborts a request that outlasts the timeout', async () => {
    const { server, client, closeServer, received } =
      await openTrackedConnection();
    client.write(request);
    await once(server, 'request');

    await closeServer(1);

    expect(await received).toBe('');
  });
});
