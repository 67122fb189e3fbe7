import { limits } from '../limits';
import type { DutyState, Point } from '../records/duty';
import type { OrgPolicy, Role } from '../records/organization';
import type { Bounds } from '../wire/sync';

/** Whether a location may be sent, stored or shown. */
export const isTracked = (
  duty: Pick<DutyState, 'onDuty' | 'sharing'>,
  policy: Pick<OrgPolicy, 'forceSharingOnDuty'>,
): boolean => duty.onDuty && (duty.sharing || policy.forceSharingOnDuty);

export const seesMap = (
  role: Role,
  policy: Pick<OrgPolicy, 'guestsSeeMap'>,
): boolean => role !== 'guest' || policy.guestsSeeMap;

export type Freshness = 'fresh' | 'stale' | 'hidden';

export function freshnessOf(
  ageMs: number,
  policy: Pick<OrgPolicy, 'staleAfterSec'>,
): Freshness {
  if (ageMs > limits.hideFixAfterSec * 1000) {
    return 'hidden';
  }
  return ageMs > policy.staleAfterSec * 1000 ? 'stale' : 'fresh';
}

export const isWithin = (
  { lat, lng }: Point,
  { south, west, north, east }: Bounds,
): boolean =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);
