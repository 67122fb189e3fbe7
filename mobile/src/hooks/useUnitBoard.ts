import type { Pin } from '@turnout/contract';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import { sortByName } from '../utils/search';
import {
  buildUnits,
  getCallsign,
  noFilter,
  searchUnits,
  type UnitFilter,
} from '../utils/units';
import { useStoreOf } from './useClient';
import { useDebouncedValue } from './useDebouncedValue';
import { useAgencies, useDuties, useMembers, useOrgLoaded } from './useOrg';

/** What the map is centred on. Each new object centres it again. */
export type Selection =
  { userId: string; pin?: undefined } | { pin: Pin; userId?: undefined };

export type UnitBoard = ReturnType<typeof useUnitBoard>;

/** The units, the filter and the selection that a map, a list and a card share. No fix changes it. */
export function useUnitBoard() {
  const { t } = useTranslation();
  const duties = useDuties();
  const agencies = useAgencies();
  const loaded = useOrgLoaded();
  const latestMembers = useMembers();
  // Sorting all members again for each page of a snapshot would take quadratic time.
  const debouncedMembers = useDebouncedValue(latestMembers, 500);
  const members = loaded ? latestMembers : debouncedMembers;
  const live = useStoreOf('connection', state => state.phase === 'live');
  const [filter, setFilter] = useState(noFilter);
  const [selection, select] = useState<Selection | null>(null);

  const sortedMembers = useMemo(
    () => sortByName(Object.values(members), getCallsign),
    [members],
  );
  const units = useMemo(
    () => buildUnits(sortedMembers, duties, agencies),
    [sortedMembers, duties, agencies],
  );
  // A deleted agency has no chip left to turn off.
  const agencyIds = useMemo(
    () => filter.agencyIds.filter(id => id in agencies),
    [filter.agencyIds, agencies],
  );
  const debouncedQuery = useDebouncedValue(filter.query);
  const query = filter.query === '' ? '' : debouncedQuery;
  const appliedFilter = useMemo(
    () => ({ query, agencyIds, statuses: filter.statuses }),
    [query, agencyIds, filter.statuses],
  );
  const { shown, typedPoint } = useMemo(
    () => searchUnits(units, appliedFilter),
    [units, appliedFilter],
  );
  const selected = units.find(unit => unit.id === selection?.userId);

  const isSelectionMissing = loaded && live && !!selection?.userId && !selected;
  const clearMissingSelection = useEffectEvent(() => {
    const member = members[selection?.userId ?? ''];
    showToast(
      member
        ? t('map.card.left', { callsign: getCallsign(member) })
        : t('map.card.notOnDuty'),
      'neutral',
    );
    select(null);
  });
  useEffect(() => {
    if (isSelectionMissing) {
      clearMissingSelection();
    }
  }, [isSelectionMissing]);

  return {
    loaded,
    units,
    shown,
    typedPoint,
    filter: { ...filter, agencyIds },
    /** The filter that `shown` reflects. It lags `filter` while the user types. */
    appliedFilter,
    hasChipFilter: agencyIds.length + filter.statuses.length > 0,
    /** Also clears the selection, whose card would cover the results. */
    updateFilter(changes: Partial<UnitFilter>) {
      select(null);
      setFilter(current => ({ ...current, ...changes }));
    },
    selection,
    selected,
    select,
  };
}
