import { useMemo } from 'react';
import { alertsOf, getOwnMayday } from '../stores/views/alerts';
import { useStoreOf } from './useClient';
import { useOwnId } from './useOrg';

/** Of every organization, oldest first, open or lately closed. */
export function useAlertList() {
  const byId = useStoreOf('alerts', state => state.byId);
  const outbox = useStoreOf('outbox', state => state.items);
  return useMemo(() => alertsOf(byId, outbox), [byId, outbox]);
}

export function useOwnMayday() {
  const outbox = useStoreOf('outbox', state => state.items);
  return getOwnMayday(useAlertList(), outbox, useOwnId());
}
