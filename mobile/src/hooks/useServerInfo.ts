import { useQuery } from '@tanstack/react-query';
import { useClient } from './useClient';

/** What this deployment offers. It changes only when the server is restarted. */
export function useServerInfo() {
  const { api } = useClient();
  return useQuery({
    queryKey: ['serverInfo'],
    queryFn: () => api.getServerInfo(),
    staleTime: Infinity,
  });
}
