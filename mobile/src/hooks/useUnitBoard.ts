import type { Pin } from '@turnout/contract';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import { getCallsign, searchUnits, type UnitFilter } from '../utils/units';
import { useStoreOf } from './useClient';
import { useDebouncedValue } from './useDebouncedValue';
import { useAgencies, useDirectory, useOrgLoaded } from './useOrg';
import { useUnits } from './useUnits';

/** What the map is centred on. Each new object centres it again. */
export type Selection =
  { userId: string; pin?: undefined } | { pin: Pin; userId?: undefined };

export type UnitBoard = ReturnType<typeof useUnitBoard>;

interface UnitBoardState {
  filter: UnitFilter;
  setFilter: Dispatch<SetStateAction<UnitFilter>>;
  selection: Selection | null;
  select(selection: Selection | null): void;
}

export const UnitBoardContext = createContext<UnitBoardState | null>(null);

function useUnitBoardState(): UnitBoardState {
  const state = useContext(UnitBoardContext);
  if (!state) {
    throw new Error('UnitBoardProvider is missing above this component');
  }
  return state;
}

/** The units, the filter and the selection that a map, a list and a card share. No fix changes it. */
export function useUnitBoard() {
  const { t } = useTranslation();
  const units = useUnits();
  const agencies = useAgencies();
  const loaded = useOrgLoaded();
  const live = useStoreOf('connection', state => state.phase === 'live');
  const { filter, setFilter, selection, select } = useUnitBoardState();
  const selectedMember = useDirectory(
    directory => directory?.members[selection?.userId ?? ''],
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
    showToast(
      selectedMember
        ? t('map.card.left', { callsign: getCallsign(selectedMember) })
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
    /** False while a selected unit is not in `units`. */
    hasSelection: !!(selected ?? selection?.pin),
    select,
  };
}
