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
import { partition } from 'es-toolkit';
import { i18n } from '../i18n';
import { searchMatcher } from './search';
import { readCoordinates, type TypedPoint } from './typedCoordinates';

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

const compareByMayday = (a: MapUnit, b: MapUnit) =>
  Number(!a.duty.maydayId) - Number(!b.duty.maydayId);

export const getCallsign = (member: Member): string =>
  member.callsign || member.displayName || i18n.t('names.unnamed');

/** Maydays first, then in the order of `members`. */
export function buildUnits(
  members: Member[],
  duties: Record<string, DutyState>,
  agencies: Record<string, Agency>,
): MapUnit[] {
  return members
    .flatMap(member => {
      const duty = duties[member.userId];
      if (member.status !== 'active' || !(duty?.onDuty || duty?.maydayId)) {
        return [];
      }
      const callsign = getCallsign(member);
      const agency = agencies[member.agencyId ?? ''];
      return { id: member.userId, callsign, member, duty, agency };
    })
    .sort(compareByMayday);
}

export function getSighting(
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

/** The units that have a marker. An open mayday keeps its marker however old the fix is. */
export function placeUnits(
  units: MapUnit[],
  fixes: ReadonlyMap<number, Fix>,
  policy: OrgPolicy,
  now: number,
): PlacedUnit[] {
  const placed: PlacedUnit[] = [];
  for (const unit of units) {
    const sighting = getSighting(
      unit.duty,
      fixes.get(unit.member.slot),
      policy,
      now,
    );
    if (sighting.fix && (sighting.state !== 'hidden' || unit.duty.maydayId)) {
      const { fix, ageMs, state } = sighting;
      placed.push({ unit, fix, ageMs, stale: state !== 'fresh' });
    }
  }
  return placed;
}

/** The units whose callsign or name matches `query`. */
export function matchUnits(units: MapUnit[], query: string): MapUnit[] {
  const matches = searchMatcher(query);
  return units.filter(({ member }) =>
    matches(member.callsign, member.displayName),
  );
}

/** No filter hides a mayday. */
function filterUnits(
  units: MapUnit[],
  { query, agencyIds, statuses }: UnitFilter,
): MapUnit[] {
  const [maydays, others] = partition(units, ({ duty }) => !!duty.maydayId);
  const candidates = others.filter(
    ({ member, duty }) =>
      (agencyIds.length === 0 || agencyIds.includes(member.agencyId ?? '')) &&
      (statuses.length === 0 || statuses.includes(duty.status)),
  );
  return [...maydays, ...matchUnits(candidates, query)];
}

/**
 * Applies `filter`. A query that parses as coordinates yields `typedPoint` and hides no unit,
 * unless it also matches one: a callsign such as "1ADM12" parses as a grid reference.
 */
export function searchUnits(
  units: MapUnit[],
  filter: UnitFilter,
): { shown: MapUnit[]; typedPoint: TypedPoint | null } {
  const typedPoint = readCoordinates(filter.query);
  return typedPoint && matchUnits(units, filter.query).length === 0
    ? { shown: filterUnits(units, { ...filter, query: '' }), typedPoint }
    : { shown: filterUnits(units, filter), typedPoint: null };
}

/** Maydays stay first. Units with no distance come last, in the order given. */
export function sortByDistance(
  units: MapUnit[],
  metresTo: ReadonlyMap<string, number>,
): MapUnit[] {
  return units
    .map(unit => ({ unit, metres: metresTo.get(unit.id) ?? Number.MAX_VALUE }))
    .sort((a, b) => compareByMayday(a.unit, b.unit) || a.metres - b.metres)
    .map(({ unit }) => unit);
}
