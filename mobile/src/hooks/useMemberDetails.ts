import { useQuery } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { useClient } from './useClient';
import { useLowBandwidth } from './useLink';

/** By user id, what only an admin is told of each member. The screens do without it on a poor link. */
export function useMemberDetails() {
  const { api } = useClient();
  return useQuery({
    queryKey: ['memberDetails'],
    queryFn: async () =>
      keyBy((await api.listMembers()).members, member => member.userId),
    enabled: !useLowBandwidth(),
    staleTime: 15_000,
  }).data;
}
