import { Clock } from '@turnout/mobile/src/services/clock';
import { expect, test } from 'vitest';

const trueTime = Date.parse('2027-01-09T12:00:00Z');

const createClock = (errorMs: number) =>
  new Clock({ wall: () => trueTime + errorMs, monotonic: () => 0 });

test('a delayed response does not move an accurate clock back', () => {
  const clock = createClock(0);
  clock.measure(trueTime - 3000, 4000);
  expect(clock.now()).toBe(trueTime);
});

test.each([-7_200_000, 7_200_000])(
  "a clock that is off by %i ms takes the server's time",
  errorMs => {
    const clock = createClock(errorMs);
    clock.measure(trueTime, 100);
    expect(clock.now()).toBe(trueTime);
  },
);
