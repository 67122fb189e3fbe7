import { formatBytes } from '@turnout/mobile/src/utils/bytes';
import {
  formatAge,
  formatAgo,
  formatWhen,
} from '@turnout/mobile/src/utils/time';
import { expect, test } from 'vitest';

const now = new Date(2027, 0, 7, 0, 10).getTime();

test.each([
  [-3000, 'now'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [3_599_999, '59 min'],
  [7_200_000, '2 h'],
  [259_200_000, '3 d'],
])('an age of %i ms reads "%s"', (ageMs, text) => {
  expect(formatAge(ageMs)).toBe(text);
});

test('a time that is slightly ahead reads as just now', () => {
  expect(formatAgo(now + 2000, now)).toBe('just now');
  expect(formatAgo(new Date(now - 300_000).toISOString(), now)).toBe(
    '5 min ago',
  );
});

test.each([
  ['00:05', new Date(2027, 0, 7, 0, 5)],
  ['Yesterday', new Date(2027, 0, 6, 23, 55)],
  ['Tue, Jan 5', new Date(2027, 0, 5)],
  ['Dec 30, 2026', new Date(2026, 11, 30)],
])('days follow the calendar: %s', (text, at) => {
  expect(formatWhen(at.getTime(), now)).toBe(text);
});

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1536, '1.5 KB'],
  [25 * 1024 * 1024, '25 MB'],
])('%i bytes read "%s"', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});
