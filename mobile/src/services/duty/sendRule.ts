import type { Fix, OrgPolicy } from '@turnout/contract';
import { metresBetween } from '../../utils/distance';

const sendAfterMetres = 50;
const skipWithinMetres = 25;

/** A keep-alive is sent only if the device's latest fix is at most this old. */
const maxKeepAliveFixAgeMs = 30_000;
const maxStaleMarginMs = 45_000;

interface SendRuleInput {
  /** The fix last sent on this connection. */
  lastSent: Fix | null;
  fix: Fix;
  now: number;
  policy: Pick<OrgPolicy, 'updateIntervalSec' | 'staleAfterSec'>;
  lowBandwidth: boolean;
}

/** Returns the fix to report, or null if none is due. */
export function selectFixToSend(input: SendRuleInput): Fix | null {
  const { lastSent, fix, now, policy, lowBandwidth } = input;
  if (!lastSent) {
    return fix;
  }
  if (fix.at <= lastSent.at) {
    return null;
  }
  const distanceM = metresBetween(lastSent, fix);
  const intervalMs = policy.updateIntervalSec * 1000 * (lowBandwidth ? 2 : 1);
  const isSkipped = lowBandwidth && distanceM <= skipWithinMetres;
  if (!isSkipped) {
    const isDue =
      distanceM >= sendAfterMetres || fix.at - lastSent.at >= intervalMs;
    return isDue ? fix : null;
  }

  // Keep-alive: resend the last position with a new timestamp before a stationary unit turns stale.
  const staleMs = policy.staleAfterSec * 1000;
  const keepAliveIntervalMs = staleMs - Math.min(maxStaleMarginMs, staleMs / 2);
  const isKeepAliveDue =
    now - lastSent.at >= keepAliveIntervalMs &&
    now - fix.at <= maxKeepAliveFixAgeMs;
  return isKeepAliveDue
    ? { ...fix, lat: lastSent.lat, lng: lastSent.lng }
    : null;
}
