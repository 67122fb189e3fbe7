import type { Agency } from '@turnout/contract';
import { useMemo } from 'react';
import { sortByName } from '../utils/search';
import { useAgencies } from './useOrg';

export function useAgencyList(): Agency[] {
  const agencies = useAgencies();
  return useMemo(
    () => sortByName(Object.values(agencies), agency => agency.name),
    [agencies],
  );
}
