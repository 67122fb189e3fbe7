import type { ConnectionState } from '../connectionStore';
import type { Settings } from '../settingsStore';

export const isLowBandwidth = (
  settings: Settings,
  connection: ConnectionState,
): boolean => settings.lowBandwidth || connection.network.constrained;

export type MediaHold = 'constrained' | 'lowBandwidth' | 'metered';

/** Returns why uploads need the user's approval, or null if they do not. */
export function mediaHoldOf(
  settings: Settings,
  { network, slow }: ConnectionState,
): MediaHold | null {
  if (network.constrained || slow) {
    return 'constrained';
  }
  if (settings.lowBandwidth) {
    return 'lowBandwidth';
  }
  return network.metered && !settings.mediaOnMetered ? 'metered' : null;
}
