import { useMemo, useState, type PropsWithChildren } from 'react';
import { useActiveOrgId } from '../../hooks/useOrg';
import { UnitBoardContext, type Selection } from '../../hooks/useUnitBoard';
import { noFilter } from '../../utils/units';

/** Holds the filter and the selection above the phone's and the desk's map, which replace each other on a resize. */
export function UnitBoardProvider({ children }: PropsWithChildren) {
  const [filter, setFilter] = useState(noFilter);
  const [selection, select] = useState<Selection | null>(null);

  const orgId = useActiveOrgId();
  const [previousOrgId, setPreviousOrgId] = useState(orgId);
  if (orgId !== previousOrgId) {
    setPreviousOrgId(orgId);
    setFilter(noFilter);
    select(null);
  }

  const state = useMemo(
    () => ({ filter, setFilter, selection, select }),
    [filter, selection],
  );
  return <UnitBoardContext value={state}>{children}</UnitBoardContext>;
}
