import type { Pin } from '@turnout/contract';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import { filterUnits, noFilter, unitsOf } from '../utils/units';
import { useStoreOf } from './useClient';
import { useAgencies, useDuties, useMembers, useOrgLoaded } from './useOrg';

/** What the map is centred on. Each new object centres it again. */
export type Selection =
  { userId: string; pin?: undefined } | { pin: Pin; userId?: undefined };

export type UnitBoard = ReturnType<typeof useUnitBoard>;

/** The units, the filter and the selection that a map, a list and a card share. No fix changes it. */
export function useUnitBoard() {
  const { t } = useTranslation();
  const duties = useDuties();
  const members = useMembers();
  const agencies = useAgencies();
  const loaded = useOrgLoaded();
  const live = useStoreOf('connection', state => state.phase === 'live');
  const [chosenFilter, setFilter] = useState(noFilter);
  const [selection, select] = useState<Selection | null>(null);

  const units = useMemo(
    () => unitsOf(duties, members, agencies),
    [duties, members, agencies],
  );
  // A deleted agency has no chip left to turn off.
  const filter = useMemo(
    () => ({
      ...chosenFilter,
      agencyIds: chosenFilter.agencyIds.filter(id => id in agencies),
    }),
    [chosenFilter, agencies],
  );
  const applied = useDeferredValue(filter);
  const shown = useMemo(() => filterUnits(units, applied), [units, applied]);
  const selected = units.find(unit => unit.id === selection?.userId);

  const gone = loaded && live && !!selection?.userId && !selected;
  const explainGone = useEffectEvent(() => {
    const member = members[selection?.userId ?? ''];
    const callsign = member?.callsign || member?.displayName;
    showToast(
      callsign ? t('map.card.left', { callsign }) : t('map.card.notOnDuty'),
      'neutral',
    );
    select(null);
  });
  useEffect(() => {
    if (gone) {
      explainGone();
    }
  }, [gone]);

  return {
    loaded,
    units,
    shown,
    filter,
    setFilter,
    selection,
    selected,
    select,
  };
}
