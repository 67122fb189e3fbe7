import { defaultPolicy, limits, OrgPolicy, Profile } from '@turnout/contract';
import { issueText } from '@turnout/mobile/src/utils/issueText';
import { adviseStaleTime } from '@turnout/mobile/src/utils/staleTime';
import { typedNumber } from '@turnout/mobile/src/utils/typedNumber';
import { expect, test } from 'vitest';

const seconds = typedNumber(OrgPolicy.shape.staleAfterSec);

test.each(['1200', ' 1200 ', '1,200', '1 200', '1\u202f200', '１２００'])(
  '"%s" is 1200',
  typed => {
    expect(seconds.parse(typed)).toBe(1200);
  },
);

test.each([
  ['', seconds, 'Enter a whole number.'],
  ['30,5', seconds, 'Enter a whole number.'],
  ['1.200', seconds, 'Enter a whole number.'],
  ['5 min', seconds, 'Enter a whole number.'],
  ['14', seconds, 'Enter 15 or more.'],
  ['3601', seconds, 'Enter 3,600 or less.'],
  ['99999999999999999999', seconds, 'Enter 3,600 or less.'],
  ['   ', Profile.shape.displayName, 'This is required.'],
  ['THIRTEEN-LONG', Profile.shape.callsign, 'Use at most 12 characters.'],
])('"%s" is refused with its cause', (typed, field, sentence) => {
  expect(issueText(field.safeParse(typed).error!.issues[0]!)).toBe(sentence);
});

test('the default policy draws no advice', () => {
  expect(adviseStaleTime(defaultPolicy)).toBeNull();
});

test('a slow interval gets a longer stale time, and a quick one a shorter', () => {
  expect(
    adviseStaleTime({ updateIntervalSec: 300, staleAfterSec: 300 }),
  ).toEqual({ problem: 'staleTooSoon', proposedSec: 3000 });
  expect(
    adviseStaleTime({ updateIntervalSec: 15, staleAfterSec: 3000 }),
  ).toEqual({ problem: 'staleTooLate', proposedSec: 150 });
});

test('every proposal is a valid stale time, and settles the advice', () => {
  const { min, max } = limits.updateIntervalSec;
  for (
    let updateIntervalSec = min;
    updateIntervalSec <= max;
    updateIntervalSec++
  ) {
    const { proposedSec } = adviseStaleTime({
      updateIntervalSec,
      staleAfterSec: 15,
    })!;
    const staleAfterSec = seconds.parse(String(proposedSec));
    expect(adviseStaleTime({ updateIntervalSec, staleAfterSec })).toBeNull();
  }
});
