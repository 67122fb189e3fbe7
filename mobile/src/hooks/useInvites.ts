import { useQuery } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';
import { useEffect } from 'react';
import { useClient } from './useClient';

/** A whole station may be joining by one code. */
const refetchEveryMs = 2000;

/** The active invites, kept current as people use them and other admins change them. */
export function useInvites() {
  const { api, connection } = useClient();
  const query = useQuery({
    queryKey: ['invites'],
    queryFn: () => api.listInvites(),
  });
  const { refetch } = query;

  useEffect(() => {
    const refetchSoon = throttle(() => refetch(), refetchEveryMs);
    const stop = connection.onFrame(frame => {
      if (
        frame.t === 'events' &&
        frame.events.some(event => event.type === 'invite')
      ) {
        refetchSoon();
      }
    });
    return () => {
      stop();
      refetchSoon.cancel();
    };
  }, [connection, refetch]);

  return query;
}
