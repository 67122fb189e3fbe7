import {
  freshnessOf,
  isTracked,
  type Agency,
  type DutyState,
  type Fix,
  type Freshness,
  type Member,
  type OrgPolicy,
  type UnitStatus,
} from '@turnout/contract';
import { i18n } from '../i18n';
import { searchMatcher } from './search';

/** Someone on duty, or with an open mayday. */
export interface MapUnit {
  id: string;
  /** Their callsign, or their name if they have none. */
  callsign: string;
  member: Member;
  duty: DutyState;
  agency: Agency | undefined;
}

/** What is known of where a unit is. */
export type Sighting =
  | { state: Freshness; fix: Fix; ageMs: number }
  | { state: 'unshared' | 'awaited'; fix?: undefined };

/** A unit that has a marker. */
export interface PlacedUnit {
  unit: MapUnit;
  fix: Fix;
  ageMs: number;
  stale: boolean;
}

export interface UnitFilter {
  query: string;
  /** Empty for all. */
  agencyIds: string[];
  statuses: UnitStatus[];
}

export const noFilter: UnitFilter = { query: '', agencyIds: [], statuses: [] };

const collator = new Intl.Collator(undefined, { numeric: true });

const byMayday = (a: MapUnit, b: MapUnit) =>
  Number(!a.duty.maydayId) - Number(!b.duty.maydayId);

/** Maydays first, then by callsign. */
export function unitsOf(
  duties: Record<string, DutyState>,
  members: Record<string, Member>,
  agencies: Record<string, Agency>,
): MapUnit[] {
  return Object.values(duties)
    .flatMap(duty => {
      const member = members[duty.userId];
      if (member?.status !== 'active' || !(duty.onDuty || duty.maydayId)) {
        return [];
      }
      const callsign =
        member.callsign || member.displayName || i18n.t('names.unnamed');
      const agency = agencies[member.agencyId ?? ''];
      return { id: duty.userId, callsign, member, duty, agency };
    })
    .sort((a, b) => byMayday(a, b) || collator.compare(a.callsign, b.callsign));
}

export function sightingOf(
  duty: DutyState,
  fix: Fix | undefined,
  policy: OrgPolicy,
  now: number,
): Sighting {
  if (!fix || !isTracked(duty, policy)) {
    return { state: duty.onDuty && duty.sharing ? 'awaited' : 'unshared' };
  }
  const ageMs = Math.max(0, now - fix.at);
  return { state: freshnessOf(ageMs, policy), fix, ageMs };
}

export function placeUnits(
  units: MapUnit[],
  fixes: ReadonlyMap<number, Fix>,
  policy: OrgPolicy,
  now: number,
): PlacedUnit[] {
  const placed: PlacedUnit[] = [];
  for (const unit of units) {
    const seen = sightingOf(
      unit.duty,
      fixes.get(unit.member.slot),
      policy,
      now,
    );
    if (seen.fix && seen.state !== 'hidden') {
      const { fix, ageMs, state } = seen;
      placed.push({ unit, fix, ageMs, stale: state === 'stale' });
    }
  }
  return placed;
}

/** No filter hides a mayday. */
export function filterUnits(
  units: MapUnit[],
  { query, agencyIds, statuses }: UnitFilter,
): MapUnit[] {
  const matches = searchMatcher(query);
  return units.filter(
    ({ member, duty }) =>
      duty.maydayId ||
      ((agencyIds.length === 0 || agencyIds.includes(member.agencyId ?? '')) &&
        (statuses.length === 0 || statuses.includes(duty.status)) &&
        matches(member.callsign, member.displayName)),
  );
}

/** Maydays stay first. Units with no distance come last, in the order given. */
export function nearestFirst(
  units: MapUnit[],
  metresTo: ReadonlyMap<string, number>,
): MapUnit[] {
  return units
    .map(unit => ({ unit, metres: metresTo.get(unit.id) ?? Number.MAX_VALUE }))
    .sort((a, b) => byMayday(a.unit, b.unit) || a.metres - b.metres)
    .map(({ unit }) => unit);
}
