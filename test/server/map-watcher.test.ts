import { EventBatch } from '@turnout/server/src/events/event-batch';
import { PositionCache } from '@turnout/server/src/positions/position-cache';
import { MapWatcher } from '@turnout/server/src/realtime/map-watcher';
import { TimeSlicedQueue } from '@turnout/server/src/realtime/time-sliced-queue';
import { range } from 'es-toolkit';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';

const createFix = (slot, lat = 41) => ({
  slot,
  lat,
  lng: -87,
  accuracyM: 5,
  headingDeg: null,
  speedMps: null,
  at: 1000,
});

function createCache() {
  const cache = new PositionCache();
  cache.load({ seq: 0, fixes: [], untracked: [] });
  return cache;
}

/** The test calls `runStep` itself, in place of the queue. */
function createWatcher(cache, room = 10_000) {
  const packets = [];
  const host = {
    publisher: { watch: () => cache },
    positionQueue: { addTask() {} },
    outlet: { room: () => room, send: packet => packets.push(packet) },
    isSynced: () => true,
  };
  const watch = { watchId: 1, orgId: '', selectedSlot: null, bounds: null };
  const watcher = new MapWatcher(host, null, watch);
  cache.watchers.add(watcher);
  const getSentFixes = () => packets.flatMap(({ frame }) => frame.fixes);
  return { watcher, packets, getSentFixes };
}

describe('MapWatcher', () => {
  test('shares one encoded frame between watchers that keep up', () => {
    const cache = createCache();
    const first = createWatcher(cache);
    const second = createWatcher(cache);
    cache.applyFixes({ seq: 0, fixes: [createFix(1)] });
    first.watcher.runStep();
    second.watcher.runStep();

    expect(first.packets).toHaveLength(1);
    expect(second.packets[0]).toBe(first.packets[0]);
  });

  test('drops a queued fix whose unit goes off duty before it is sent', () => {
    const cache = createCache();
    const { watcher, getSentFixes } = createWatcher(cache);
    cache.applyFixes({ seq: 0, fixes: [createFix(1), createFix(2)] });
    const dutyEnded = {
      seq: 1,
      event: { type: 'duty' },
      scope: { clearedSlot: 1 },
    };
    cache.onEvents(new EventBatch({ seq: 0 }, [dutyEnded]));
    watcher.runStep();

    expect(getSentFixes()).toEqual([createFix(2)]);
  });

  test("sends only a unit's latest fix when two batches are queued", () => {
    const cache = createCache();
    const { watcher, getSentFixes } = createWatcher(cache);
    cache.applyFixes({ seq: 0, fixes: [createFix(1, 41), createFix(2)] });
    cache.applyFixes({ seq: 0, fixes: [createFix(1, 42)] });
    watcher.runStep();

    expect(getSentFixes()).toEqual([createFix(1, 42), createFix(2)]);
  });

  test('sends a pending fix first once the view moves over it', () => {
    const cache = createCache();
    const { watcher, getSentFixes } = createWatcher(cache, 1);
    cache.applyFixes({
      seq: 0,
      fixes: [createFix(1), createFix(2), createFix(3, 50)],
    });
    watcher.runStep();
    const bounds = { south: 49, north: 51, west: -88, east: -86 };
    watcher.update({ ...watcher.watch, bounds });
    watcher.runStep();

    expect(getSentFixes().map(({ slot }) => slot)).toEqual([1, 3]);
  });

  test('serves every unit in turn on a link that never catches up', () => {
    const cache = createCache();
    const { watcher, getSentFixes } = createWatcher(cache, 1);
    for (let step = 0; step < 4; step++) {
      cache.applyFixes({
        seq: 0,
        fixes: range(3).map(slot => createFix(slot)),
      });
      watcher.runStep();
    }

    expect(getSentFixes().map(({ slot }) => slot)).toEqual([0, 1, 2, 0]);
  });

  test('does not scan the whole backlog to fill a small frame', () => {
    const cache = createCache();
    const { watcher } = createWatcher(cache, 200);
    cache.applyFixes({
      seq: 0,
      fixes: range(5000).map(slot => createFix(slot)),
    });
    const lookup = vi.spyOn(cache, 'getFix');
    watcher.runStep();

    expect(lookup.mock.calls.length).toBeLessThan(50);
  });
});

describe('TimeSlicedQueue', () => {
  test('alternates between tasks until each is done', async () => {
    const queue = new TimeSlicedQueue();
    const steps = [];
    for (const name of ['a', 'b']) {
      queue.addTask({ runStep: () => steps.push(name) < 3 });
    }

    await expect.poll(() => steps).toEqual(['a', 'b', 'a', 'b']);
  });

  test('yields to the event loop while a task still has work', async () => {
    const queue = new TimeSlicedQueue();
    const endlessTask = { runStep: vi.fn(() => true) };
    queue.addTask(endlessTask);
    await yieldToEventLoop();
    queue.removeTask(endlessTask);

    expect(endlessTask.runStep).toHaveBeenCalled();
  });
});
