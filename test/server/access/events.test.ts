import { readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { startServer } from '../../support/server';
import {
  connect,
  openSocket,
  readerOf,
  type TestSocket,
} from '../../support/socket';
import { eventTable, frameTable, type Row } from './event-table';
import {
  authenticatedCallers,
  callers,
  createFixture,
  type Caller,
} from './fixture';

const server = await startServer();
afterAll(server.stop);

const sockets = {} as Record<Caller, TestSocket>;

async function connectAndWatchMap(user, orgId) {
  const socket = await connect(server, user);
  socket.watch({ orgId });
  await socket.flush();
  return socket;
}

// The removed member's socket predates the removal.
const fixture = await createFixture(server, async removed => {
  sockets.removed = await connectAndWatchMap(removed, removed.orgId);
});
for (const caller of authenticatedCallers) {
  sockets[caller] ??= await connectAndWatchMap(fixture[caller], fixture.org.id);
}

// The server times out a socket that sends no hello, so each test opens a new one.
beforeEach(async () => {
  sockets.anonymous = await openSocket(server);
});
afterEach(() => sockets.anonymous.close());

const flattenTable = <Type extends string>(table: Record<Type, Row[]>) =>
  Object.entries<Row[]>(table).flatMap(([type, rows]) =>
    rows.map(row => [type as Type, ...row] as const),
  );

/** Returns a function that lists the callers whose frames since this call satisfy `predicate`. */
function trackRecipients(
  predicate: (reader: ReturnType<typeof readerOf>) => boolean,
) {
  const offsets = callers.map(caller => sockets[caller].frames.length);
  return () =>
    callers.filter((caller, index) =>
      predicate(readerOf(sockets[caller].frames.slice(offsets[index]))),
    );
}

/** Events are ordered, so after a sentinel event arrives no earlier event is in flight. */
async function drainSockets() {
  const name = randomUUID();
  await fixture.admin.call('createAgency', {
    body: { name, color: '#000000' },
  });
  for (const socket of [sockets.admin, sockets.member, sockets.guest]) {
    await socket.until(() =>
      socket.events('agency').some(({ agency }) => agency.name === name),
    );
  }
  await Promise.all([sockets.removed.flush(), sockets.otherAdmin.flush()]);
}

it('has a row for each event type in the contract', async () => {
  const source = await readFile(
    new URL('../../../contract/src/events.ts', import.meta.url),
    'utf8',
  );

  expect(Object.keys(eventTable).sort()).toEqual(
    source.match(/(?<=type: ')\w+/g)?.sort(),
  );
});

describe('recipients of each event, live and replayed', () => {
  it.each(flattenTable(eventTable))(
    '%s %s',
    async (type, _scenario, trigger, expectedRecipients) => {
      const hasEvent = ({ events }) => events(type).length > 0;
      const getLiveRecipients = trackRecipients(hasEvent);
      const cursors = authenticatedCallers.map(caller =>
        sockets[caller].cursors(),
      );

      await trigger(fixture);
      await expect.poll(getLiveRecipients).not.toEqual([]);
      const replaySockets = await Promise.all(
        authenticatedCallers.map((caller, index) =>
          connect(server, fixture[caller], { cursors: cursors[index] }),
        ),
      );
      onTestFinished(() => replaySockets.forEach(socket => socket.close()));
      const replayRecipients = authenticatedCallers.filter((_caller, index) =>
        hasEvent(replaySockets[index]),
      );
      await drainSockets();

      expect(getLiveRecipients()).toEqual(expectedRecipients);
      expect(replayRecipients).toEqual(expectedRecipients);
    },
  );
});

describe('recipients of each frame outside the event log', () => {
  it.each(flattenTable(frameTable))(
    '%s %s',
    async (type, _scenario, trigger, expectedRecipients) => {
      const getRecipients = trackRecipients(
        reader => reader.of(type).length > 0,
      );

      await trigger(fixture);
      await expect.poll(getRecipients).toEqual(expectedRecipients);
      await drainSockets();

      expect(getRecipients()).toEqual(expectedRecipients);
    },
  );
});
