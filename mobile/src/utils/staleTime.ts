import { defaultPolicy, limits, type OrgPolicy } from '@turnout/contract';

/** Low-bandwidth mode doubles the interval, and one update may be lost. */
const minIntervalCount = 4;
const defaultIntervalCount =
  defaultPolicy.staleAfterSec / defaultPolicy.updateIntervalSec;
const maxIntervalCount = 2 * defaultIntervalCount;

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
  const intervalCount = staleAfterSec / updateIntervalSec;
  if (intervalCount >= minIntervalCount && intervalCount < maxIntervalCount) {
    return null;
  }
  return {
    problem: intervalCount < minIntervalCount ? 'staleTooSoon' : 'staleTooLate',
    proposedSec: Math.min(
      defaultIntervalCount * updateIntervalSec,
      limits.staleAfterSec.max,
    ),
  };
}
