import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Client } from '../client';

// The client knows the state of the link. A request is tried once, and its failure is shown.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
} as const;

/** The cache of online-only lists, which holds one person's view of one organization. */
export function useSessionQueries({ stores }: Client): QueryClient {
  const [queries] = useState(() => new QueryClient({ defaultOptions }));

  useEffect(() => {
    const stops = [
      stores.session.subscribe((now, before) => {
        if (
          now.deviceId !== before.deviceId ||
          now.activeOrgId !== before.activeOrgId
        ) {
          queries.clear();
        }
      }),
      stores.connection.subscribe((now, before) => {
        if (now.phase === 'live' && before.phase !== 'live') {
          queries.refetchQueries({
            type: 'active',
            predicate: query => query.state.status === 'error',
          });
        }
      }),
      () => queries.clear(),
    ];
    return () => stops.forEach(stop => stop());
  }, [queries, stores]);

  return queries;
}
