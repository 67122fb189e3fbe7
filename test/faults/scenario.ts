import { createHeadlessPhone } from '@turnout/dev/src/headless';
import type { MemoryDisk } from '@turnout/dev/src/headless/memoryDisk';
import { createSocketRealtime } from '@turnout/mobile/src/api/socket';
import type { Realtime } from '@turnout/mobile/src/device/realtime';
import { identity, sumBy } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { startFaultProxy } from '../support/fault-proxy';
import { isLive, signInPhone, waitUntil } from '../support/headless';
import { startServer } from '../support/server';
import { spawnServer } from '../support/server-process';
import { createFaultInjector } from './fault-injector';
import { createFrameMonitor } from './frame-monitor';
import { checkInvariants } from './invariants';
import { createModel } from './model';
import { createRandom } from './random';
import type { ConnectedUser, ModelUser, Violations } from './types';
import { createWorkload } from './workload';

interface ScenarioOptions {
  seed: number;
  messageCount: number;
  faultCount: number;
  wrapRealtime?: (realtime: Realtime) => Realtime;
}

const maxPendingItems = 300;
const actionIntervalMs = 4;
const faultsPerRemoval = 40;
/** Longer than the interval at which a server polls for notifications that it missed. */
const quiescenceMs = 3500;

const countPendingItems = ({ phone }: ConnectedUser) =>
  phone.client.outbox.items.filter(({ state }) => state !== 'failed').length;

/** Resolves when every client is live with an empty outbox, and no frame has arrived for `quiescenceMs`. */
async function waitForQuiescence(users: ConnectedUser[]) {
  let lastFrameAt = Date.now();
  for (const { phone } of users) {
    phone.client.connection.onFrame(frame => {
      if (['events', 'snapshot', 'alert'].includes(frame.t)) {
        lastFrameAt = Date.now();
      }
    });
  }
  await waitUntil(async () => {
    const pendingUsers = users.filter(
      user => countPendingItems(user) > 0 || !isLive(user.phone),
    );
    // Foregrounding the app skips its back-off.
    for (const { phone } of pendingUsers) {
      phone.setActive(false);
      phone.setActive(true);
    }
    await sleep(200);
    return pendingUsers.length === 0 && Date.now() - lastFrameAt > quiescenceMs;
  }, 120_000);
}

/**
 * Runs the app's services against two server processes under injected faults.
 * `seed` fixes the sequence of choices but not the timing. `wrapRealtime`
 * decorates each client's socket, for tests of the invariants themselves.
 */
export async function runFaultScenario({
  seed,
  messageCount,
  faultCount,
  wrapRealtime = identity,
}: ScenarioOptions) {
  const random = createRandom(seed);
  const violations: Violations = {
    lost: [],
    duplicated: [],
    reordered: [],
    leaked: [],
    diverged: [],
  };
  const cleanups: (() => unknown)[] = [];
  try {
    // Serves set-up and the final checks, and is stopped while faults are injected.
    const setupServer = await startServer({ REQUESTS_PER_MINUTE: '100000' });
    cleanups.push(setupServer.stop);
    const spawnInstance = async () => {
      const server = await spawnServer(
        { ACCESS_TOKEN_SECONDS: '3' },
        { beside: setupServer },
      );
      cleanups.push(server.stop);
      return server;
    };
    const [referenceModel, ...servers] = await Promise.all([
      createModel(setupServer, Math.ceil(faultCount / faultsPerRemoval)),
      spawnInstance(),
      spawnInstance(),
    ]);

    const launchPhone = async (
      user: Omit<ConnectedUser, 'phone'>,
      disk?: MemoryDisk,
    ) => {
      const realtime = wrapRealtime(
        createSocketRealtime(user.proxy.url, WebSocket),
      );
      const phone = createHeadlessPhone(user.proxy.url, { disk, realtime });
      user.monitor.attachClient(phone.client);
      await phone.client.start();
      phone.client.positions.show();
      return Object.assign(user, { phone });
    };
    let connectionCount = 0;
    // Extends `modelUser` in place, because the model compares users by identity.
    const connectUser = async (modelUser: ModelUser) => {
      const proxy = await startFaultProxy(
        () => servers[connectionCount++ % servers.length]!.port,
      );
      const monitor = createFrameMonitor(modelUser, violations);
      const user = await launchPhone(
        Object.assign(modelUser, { proxy, monitor }),
      );
      cleanups.push(proxy.stop, () => user.phone.client.stop());
      await signInPhone(user.phone, setupServer.inbox, user.account.identifier);
      await waitUntil(() => isLive(user.phone));
      await user.phone.client.duty.goOnDuty();
      return user;
    };
    const model = {
      ...referenceModel,
      users: await Promise.all(referenceModel.users.map(connectUser)),
    };

    const workload = createWorkload(model, random);
    const injector = createFaultInjector(model, servers, launchPhone, random);
    await setupServer.restart(async () => {
      while (
        workload.messageLog.length < messageCount ||
        injector.getFaultCount() < faultCount
      ) {
        const progress = Math.min(workload.messageLog.length / messageCount, 1);
        if (injector.getFaultCount() < progress * faultCount) {
          await injector.injectFault(progress);
        } else {
          await workload.performAction();
        }
        await sleep(actionIntervalMs);
        await waitUntil(
          () => sumBy(model.users, countPendingItems) < maxPendingItems,
          300_000,
        );
      }
      await injector.waitForRecovery();
      await waitForQuiescence(model.users);
    });
    await checkInvariants(model, workload, setupServer, violations);

    return {
      messages: workload.messageLog.length,
      acknowledgements: workload.acknowledgementLog.size,
      faults: injector.getFaultCount(),
      faultsByKind: injector.countsByKind,
      violations,
    };
  } finally {
    for (const cleanUp of cleanups.reverse()) {
      await cleanUp();
    }
  }
}
