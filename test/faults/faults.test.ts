import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { runFaultScenario } from './scenario';

const scenarioTimeoutMs = 240_000;

describe('a run with 400 messages and 22 faults', () => {
  let result;
  beforeAll(async () => {
    result = await runFaultScenario({
      seed: 1,
      messageCount: 400,
      faultCount: 22,
    });
  }, scenarioTimeoutMs);

  test('injects every kind of fault', () => {
    expect(Object.values(result.faultsByKind)).not.toContain(0);
  });

  test('includes acknowledgements', () => {
    expect(result.acknowledgements).toBeGreaterThan(0);
  });

  test.each(['lost', 'duplicated', 'reordered', 'leaked'])(
    'ends with nothing %s',
    kind => {
      expect(result.violations[kind]).toEqual([]);
    },
  );

  test("ends with each client's state equal to a fresh snapshot", () => {
    const { diverged } = result.violations;
    expect(diverged.map(({ actual }) => actual)).toEqual(
      diverged.map(({ expected }) => expected),
    );
  });
});

/** Simulates a broken resume: each connection skips its first batch of messages. */
const breakResume = realtime => ({
  connect(listener) {
    let hasSkipped = false;
    return realtime.connect({
      ...listener,
      onFrame(frame) {
        if (
          !hasSkipped &&
          frame.events?.some(({ type }) => type === 'message')
        ) {
          hasSkipped = true;
          listener.onFrame({ ...frame, events: [] });
        } else {
          listener.onFrame(frame);
        }
      },
    });
  },
});

/** Simulates broken de-duplication: each pin is sent again under a new clientId. */
const breakDeduplication = realtime => ({
  connect(listener) {
    const link = realtime.connect(listener);
    return {
      ...link,
      send(frame) {
        link.send(frame);
        if (frame.route === 'sendMessage' && frame.body.kind === 'pin') {
          link.send({
            ...frame,
            body: { ...frame.body, clientId: randomUUID() },
          });
        }
      },
    };
  },
});

describe('a run with a defective client', () => {
  let violations;
  beforeAll(async () => {
    ({ violations } = await runFaultScenario({
      seed: 1,
      messageCount: 80,
      faultCount: 0,
      wrapRealtime: realtime => breakResume(breakDeduplication(realtime)),
    }));
  }, scenarioTimeoutMs);

  test('reports a broken resume as lost messages', () => {
    expect(violations.lost).not.toEqual([]);
  });

  test('reports broken de-duplication as duplicated messages', () => {
    expect(violations.duplicated).not.toEqual([]);
  });
});
