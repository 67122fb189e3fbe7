import { EventLog } from '@turnout/server/src/events/event-log';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createOrg } from '../support/api';
import { startServer, type TestServer } from '../support/server';

const backlogSize = 300;
let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

test.each([
  ['normal', 'low'],
  ['urgent', 'normal'],
])(
  'a change of %s priority overtakes a backlog of %s ones',
  async (priority, backlogPriority) => {
    const { org } = await createOrg(server);
    const runOrder = [];
    const runChange = options =>
      server.app
        .get(EventLog)
        .transact(org.id, async () => runOrder.push(options.priority), options);

    await Promise.all([
      ...range(backlogSize).map(() => runChange({ priority: backlogPriority })),
      runChange({ priority }),
    ]);

    expect(runOrder.indexOf(priority)).toBeLessThan(backlogSize - 10);
  },
);
