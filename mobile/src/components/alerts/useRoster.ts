import { useQuery } from '@tanstack/react-query';
import type { Alert } from '@turnout/contract';
import { useAlertList } from '../../hooks/useAlertList';
import { useClient } from '../../hooks/useClient';
import { useLowBandwidth } from '../../hooks/useLink';
import { mergeAlerts } from '../../stores/alertsStore';

/** The delay between a tally change and the refetch, which coalesces a burst of answers. */
const refetchDelayMs = { normal: 1000, lowBandwidth: 15_000 };

/** Positions and escalation times change without a tally change. */
const pollIntervalMs = 15_000;

const getRevision = ({ tally }: Alert) => tally?.revision ?? 0;

/** The query for an alert's roster, refetched as its tally changes, and the newest known state of the alert. */
export function useRoster(alertId: string) {
  const { api } = useClient();
  const isLowBandwidth = useLowBandwidth();
  const liveAlert = useAlertList().find(
    ({ id, tally }) => id === alertId && tally,
  );
  const query = useQuery({
    queryKey: ['roster', alertId],
    queryFn: () => api.getRoster({ params: { id: alertId } }),
    refetchInterval({ state: { data, error } }) {
      if (!liveAlert) {
        return false;
      }
      if (!data || error) {
        return pollIntervalMs;
      }
      if (getRevision(liveAlert) > getRevision(data.alert)) {
        return refetchDelayMs[isLowBandwidth ? 'lowBandwidth' : 'normal'];
      }
      return !liveAlert.endedAt && !isLowBandwidth && pollIntervalMs;
    },
  });
  const alert = query.data
    ? mergeAlerts(query.data.alert, liveAlert)
    : liveAlert;
  return { query, alert };
}
