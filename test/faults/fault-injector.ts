import type { HeadlessPhone } from '@turnout/dev/src/headless';
import type { MemoryDisk } from '@turnout/dev/src/headless/memoryDisk';
import { mapValues, sum } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FaultProxy } from '../support/fault-proxy';
import { killPhone, patchStoredTokens, waitUntil } from '../support/headless';
import type { ServerProcess } from '../support/server-process';
import type { Random } from './random';
import type { ConnectedModel, ConnectedUser } from './types';

/** Injects network, client, server and database faults. `launchPhone(user, disk)` restarts a client. */
export function createFaultInjector(
  { users, removableUsers }: ConnectedModel,
  servers: ServerProcess[],
  launchPhone: (user: ConnectedUser, disk: MemoryDisk) => Promise<unknown>,
  random: Random,
) {
  const { database } = servers[0]!;
  /** Promises of faults that end after a delay. */
  const recoveries: Promise<void>[] = [];
  let isServerRestarting = false;

  async function disconnectNetwork(phone: HeadlessPhone) {
    phone.setNetwork({ connected: false });
    await sleep(random.nextInt(2000));
    phone.setNetwork();
  }

  async function blockWebSocket(proxy: FaultProxy) {
    proxy.rules.blockRequests = /socket/;
    proxy.cutConnections();
    await sleep(1000 + random.nextInt(2000));
    proxy.rules.blockRequests = null;
  }

  async function restartServer() {
    isServerRestarting = true;
    await random
      .pickItem(servers)
      .restart(random.pickWeighted({ SIGKILL: 3, SIGTERM: 1 }));
    isServerRestarting = false;
  }

  async function removeMember() {
    const user = removableUsers.find(({ removal }) => !removal)!;
    const admin = users.find(
      ({ role, orgId }) => role === 'admin' && orgId === user.orgId,
    )!;
    const { api } = admin.phone.client;
    // 404 means that an earlier attempt succeeded and its response was lost.
    await waitUntil(() =>
      api.removeMember({ params: { userId: user.userId } }).then(
        () => true,
        error => error.status === 404,
      ),
    );
    const [org] = await database.query(
      'select event_seq::int as seq from organizations where id = $1',
      [user.orgId],
    );
    user.removal = { seq: org!.seq, at: Date.now() };
  }

  const faults = {
    cutConnections: ({ proxy }) => proxy.cutConnections(),
    stallConnections: ({ proxy }) =>
      proxy.stallConnections(random.nextInt(1500)),
    dropDownstream: ({ proxy }) => proxy.dropDownstream(random.nextInt(1000)),
    halfCloseConnections: ({ proxy }) =>
      proxy.halfCloseConnections(random.pickItem(['client', 'server'])),
    disconnectNetwork: ({ phone }) => recoveries.push(disconnectNetwork(phone)),
    blockWebSocket: ({ proxy }) => recoveries.push(blockWebSocket(proxy)),
    restartClient: async user => launchPhone(user, await killPhone(user.phone)),
    /** Access tokens last 3 s here. A far `expiresAt` makes the client present an expired one. */
    async expireToken(user) {
      const disk = await killPhone(user.phone);
      await patchStoredTokens(disk, { expiresAt: '2999-01-01T00:00:00Z' });
      await launchPhone(user, disk);
    },
    restartServer: () => recoveries.push(restartServer()),
    dropDatabaseConnections: () =>
      database.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`,
      ),
    removeMember,
  } satisfies Record<string, (user: ConnectedUser) => unknown>;
  const faultKinds = Object.keys(faults) as (keyof typeof faults)[];
  const countsByKind = mapValues(faults, () => 0);

  /** One server stays up, and removals are spread evenly over `progress` (0 to 1). */
  function isEligible(kind: string, progress: number) {
    if (kind === 'removeMember') {
      return (
        countsByKind.removeMember < Math.ceil(progress * removableUsers.length)
      );
    }
    return kind !== 'restartServer' || !isServerRestarting;
  }

  return {
    countsByKind,
    getFaultCount: () => sum(Object.values(countsByKind)),
    /** Prefers kinds that have not run yet, so that a short run covers all of them. */
    async injectFault(progress: number) {
      const eligibleKinds = faultKinds.filter(kind =>
        isEligible(kind, progress),
      );
      const unusedKinds = eligibleKinds.filter(
        kind => countsByKind[kind] === 0,
      );
      const kind = random.pickItem(
        unusedKinds.length > 0 ? unusedKinds : eligibleKinds,
      );
      await faults[kind](random.pickItem(users));
      countsByKind[kind]++;
    },
    waitForRecovery: () => Promise.all(recoveries),
  };
}
