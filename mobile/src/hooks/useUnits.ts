import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { Directory } from '../stores/directoryStore';
import { sortByName } from '../utils/search';
import { buildUnits, getCallsign, type MapUnit } from '../utils/units';
import { useClient } from './useClient';
import {
  useActiveOrgId,
  useAgencies,
  useDirectory,
  useOrgLoaded,
} from './useOrg';

const pageThrottleMs = 1000;

/** The directory while a snapshot arrives. Throttled, because sorting and rendering after each page takes quadratic time. */
function usePartialDirectory(): Directory | undefined {
  const store = useClient().stores.directory;
  const orgId = useActiveOrgId() ?? '';
  const isLoaded = useOrgLoaded();
  const [directory, setDirectory] = useState<Directory>();

  useEffect(() => {
    if (isLoaded) {
      return;
    }
    const update = throttle(
      () => setDirectory(store.getState().byOrg[orgId]),
      pageThrottleMs,
      { edges: ['trailing'] },
    );
    const unsubscribe = store.subscribe(update);
    update();
    return () => {
      unsubscribe();
      update.cancel();
      setDirectory(undefined);
    };
  }, [store, orgId, isLoaded]);
  return directory;
}

/** The active organization's units: maydays first, then by callsign. */
export function useUnits(): MapUnit[] {
  const partialDirectory = usePartialDirectory();
  const selectSource = (latest: Directory | undefined) =>
    latest?.cursor.page ? partialDirectory : latest;
  const members = useDirectory(latest => selectSource(latest)?.members);
  const duties = useDirectory(latest => selectSource(latest)?.duties);
  const agencies = useAgencies();

  const sortedMembers = useMemo(
    () => sortByName(Object.values(members ?? {}), getCallsign),
    [members],
  );
  return useMemo(
    () => buildUnits(sortedMembers, duties ?? {}, agencies),
    [sortedMembers, duties, agencies],
  );
}
