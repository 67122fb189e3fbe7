import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ownDutyOf, ownDutyStates } from '../stores/views/duty';
import { useStoreOf } from './useClient';
import { useOwnId } from './useOrg';

export function useOwnDuty() {
  const userId = useOwnId();
  const states = useStoreOf(
    'directory',
    useShallow(state => ownDutyStates(state.byOrg, userId)),
  );
  const shift = useStoreOf('duty', state => state.shift);
  const outbox = useStoreOf('outbox', state => state.items);
  return useMemo(
    () => ownDutyOf(states, shift, outbox),
    [states, shift, outbox],
  );
}
