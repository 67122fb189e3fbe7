import { selectFixToSend } from '@turnout/mobile/src/services/duty/sendRule';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const metresPerDegree = 111_194.93;
const fixAt = (metres, sec) => ({
  lat: 41 + metres / metresPerDegree,
  lng: -87,
  accuracyM: 5,
  headingDeg: null,
  speedMps: null,
  at: sec * 1000,
});
const lastSent = fixAt(0, 0);

function check(shape, holds) {
  const situation = fc.record({
    metres: fc.integer({ min: 0, max: 5000 }),
    sec: fc.integer({ min: 1, max: 4000 }),
    updateIntervalSec: fc.integer({ min: 15, max: 300 }),
    staleAfterSec: fc.integer({ min: 90, max: 3600 }),
    lowBandwidth: fc.boolean(),
    fixAgeSec: fc.constant(0),
    ...shape,
  });
  fc.assert(
    fc.property(situation, given => {
      const fix = fixAt(given.metres, given.sec);
      const now = fix.at + given.fixAgeSec * 1000;
      holds(
        selectFixToSend({
          lastSent,
          fix,
          now,
          policy: given,
          lowBandwidth: given.lowBandwidth,
        }),
        fix,
        given,
      );
    }),
    { seed: 7, numRuns: 300 },
  );
}
const between = (min, max) => fc.integer({ min, max });

test('50 m of movement is sent at once in either mode', () => {
  check({ metres: between(51, 5000) }, (sent, fix) => expect(sent).toBe(fix));
});

test('less movement waits for the interval', () => {
  check(
    {
      metres: between(0, 49),
      sec: between(1, 400),
      lowBandwidth: fc.constant(false),
    },
    (sent, fix, given) =>
      expect(sent).toBe(given.sec >= given.updateIntervalSec ? fix : null),
  );
});

test('low-bandwidth mode doubles the interval', () => {
  check(
    {
      metres: between(26, 49),
      sec: between(1, 800),
      lowBandwidth: fc.constant(true),
    },
    (sent, fix, given) =>
      expect(sent).toBe(given.sec >= 2 * given.updateIntervalSec ? fix : null),
  );
});

test('low-bandwidth mode skips a fix within 25 m, and repeats the last position before it turns stale', () => {
  check(
    { metres: between(0, 24), lowBandwidth: fc.constant(true) },
    (sent, fix, given) =>
      expect(sent).toEqual(
        given.sec >= given.staleAfterSec - 45
          ? { ...lastSent, at: fix.at }
          : null,
      ),
  );
});

test('only a fresh fix backs a repeat', () => {
  check(
    {
      metres: between(0, 24),
      lowBandwidth: fc.constant(true),
      fixAgeSec: between(31, 4000),
    },
    sent => expect(sent).toBeNull(),
  );
});

test('a fix that is no newer than the last is never sent', () => {
  check({ sec: between(-4000, 0) }, sent => expect(sent).toBeNull());
});
