import { defaultPolicy, limits, type OrgPolicy } from '@turnout/contract';

/** Low-bandwidth mode doubles the interval, and one update may be lost. */
const fewestIntervals = 4;
const usualIntervals =
  defaultPolicy.staleAfterSec / defaultPolicy.updateIntervalSec;
const mostIntervals = 2 * usualIntervals;

export interface StaleTimeAdvice {
  problem: 'staleTooSoon' | 'staleTooLate';
  proposedSec: number;
}

/** A better stale time, if this one does not suit the update interval. */
export function adviseStaleTime({
  updateIntervalSec,
  staleAfterSec,
}: Pick<
  OrgPolicy,
  'updateIntervalSec' | 'staleAfterSec'
>): StaleTimeAdvice | null {
  const intervals = staleAfterSec / updateIntervalSec;
  if (intervals >= fewestIntervals && intervals < mostIntervals) {
    return null;
  }
  return {
    problem: intervals < fewestIntervals ? 'staleTooSoon' : 'staleTooLate',
    proposedSec: Math.min(
      usualIntervals * updateIntervalSec,
      limits.staleAfterSec.max,
    ),
  };
}
