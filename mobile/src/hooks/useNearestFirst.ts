import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { metresBetween } from '../utils/distance';
import { placeUnits, sortByDistance, type MapUnit } from '../utils/units';
import { useClient, useStoreOf } from './useClient';
import { useOwnFix } from './useFixes';
import { useNow } from './useNow';
import { usePolicy } from './useOrg';

/** Rows that swapped places with every fix could not be tapped. */
const reorderEveryMs = 15_000;

/** The units by their distance from the user, or as given while that is not known. */
export function useNearestFirst(shown: MapUnit[], all: MapUnit[]): MapUnit[] {
  const { positions } = useClient().stores;
  const policy = usePolicy();
  const now = useNow(reorderEveryMs);
  const from = useOwnFix(now);
  const fixCount = useStoreOf('positions', state => state.fixes.size);
  const [metresTo, setMetresTo] = useState<Map<string, number>>();

  const measure = useEffectEvent(() =>
    setMetresTo(
      from &&
        new Map(
          placeUnits(all, positions.getState().fixes, policy, now).map(
            ({ unit, fix }) => [unit.id, metresBetween(from, fix)],
          ),
        ),
    ),
  );
  const located = from !== undefined;
  const round = Math.floor(now / reorderEveryMs);
  useEffect(() => measure(), [located, round, fixCount]);

  return useMemo(
    () => (metresTo ? sortByDistance(shown, metresTo) : shown),
    [shown, metresTo],
  );
}
