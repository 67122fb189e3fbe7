import type { DutyState } from '@turnout/contract';
import { i18n } from '../../i18n';
import { swatches } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { formatAge } from '../../utils/time';
import type { MapUnit } from '../../utils/units';

export const colorOf = ({ agency }: MapUnit): string =>
  agency?.color ?? swatches.navy;

export const titleOf = ({ id, callsign }: MapUnit, ownId: string): string =>
  id === ownId ? i18n.t('map.you', { callsign }) : callsign;

/** "José Ortiz · Fire". */
export const whoIs = ({ callsign, member, agency }: MapUnit): string =>
  joinDetails(
    member.displayName !== callsign && member.displayName,
    agency?.name,
  );

/** "En route · 4 min". */
export function statusText(duty: DutyState, now: number): string {
  if (!duty.onDuty) {
    return i18n.t('duty.off');
  }
  const status = i18n.t(`duty.status.${duty.status}`);
  const ageMs = now - Date.parse(duty.statusAt);
  const age = ageMs < 60_000 ? i18n.t('map.underOneMinute') : formatAge(ageMs);
  return i18n.t('map.statusFor', { status, age });
}
