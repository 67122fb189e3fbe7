import type { Fix, OrgPolicy } from '@turnout/contract';
import { metresBetween } from '../../utils/distance';

const sendAfterMetres = 50;
const skipWithinMetres = 25;

/** How recent a fix must be to vouch that a unit is still where it was. */
const vouchesForMs = 30_000;
const longestMarginMs = 45_000;

interface SendQuestion {
  /** The fix last sent on this connection. */
  last: Fix | null;
  fix: Fix;
  now: number;
  policy: Pick<OrgPolicy, 'updateIntervalSec' | 'staleAfterSec'>;
  lowBandwidth: boolean;
}

/** What to send, if anything, now that the device has a new fix. */
export function selectFixToSend(question: SendQuestion): Fix | null {
  const { last, fix, now, policy, lowBandwidth } = question;
  if (!last) {
    return fix;
  }
  if (fix.at <= last.at) {
    return null;
  }
  const moved = metresBetween(last, fix);
  const intervalMs = policy.updateIntervalSec * 1000 * (lowBandwidth ? 2 : 1);
  const skipped = lowBandwidth && moved <= skipWithinMetres;
  if (!skipped) {
    const due = moved >= sendAfterMetres || fix.at - last.at >= intervalMs;
    return due ? fix : null;
  }

  // A parked or fallen responder must not fade from the map.
  const staleMs = policy.staleAfterSec * 1000;
  const repeatAfterMs = staleMs - Math.min(longestMarginMs, staleMs / 2);
  const repeat = now - last.at >= repeatAfterMs && now - fix.at <= vouchesForMs;
  return repeat ? { ...fix, lat: last.lat, lng: last.lng } : null;
}
