import { useQuery } from '@tanstack/react-query';
import { useAlertList } from '../../hooks/useAlertList';
import { useClient } from '../../hooks/useClient';
import { useLowBandwidth } from '../../hooks/useLink';

/** How soon the names follow a count that has changed. Answers come in bursts. */
const catchUpMs = { good: 1000, lowBandwidth: 15_000 };

/** Positions and escalations change without a new count. */
const refreshMs = 15_000;

/** An alert's roster, kept up with its live count. */
export function useRoster(alertId: string) {
  const { api } = useClient();
  const lowBandwidth = useLowBandwidth();
  const held = useAlertList().find(({ id }) => id === alertId);
  const query = useQuery({
    queryKey: ['roster', alertId],
    queryFn: () => api.getRoster({ params: { id: alertId } }),
    refetchInterval({ state: { data, error } }) {
      if (!held || !data || error) {
        return false;
      }
      if ((held.tally?.revision ?? 0) > (data.alert.tally?.revision ?? 0)) {
        return catchUpMs[lowBandwidth ? 'lowBandwidth' : 'good'];
      }
      return !held.endedAt && !lowBandwidth && refreshMs;
    },
  });
  return { query, held };
}
