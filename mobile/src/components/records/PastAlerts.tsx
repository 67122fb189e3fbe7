import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertList } from '../../hooks/useAlertList';
import { useClient } from '../../hooks/useClient';
import { mergeAlerts } from '../../stores/alertsStore';
import { formatAlertSender } from '../../stores/views/names';
import { space } from '../../theme';
import { AlertCard, AlertKindPill } from '../alerts/AlertCard';
import { formatTally, wordsOf } from '../alerts/alertWords';
import { TallyLink } from '../alerts/TallyLink';
import { EmptyState, Pill } from '../common';
import type { TableColumn } from '../desk/Table';
import { formatExactDateTime } from './exactTime';
import { PagedList } from './PagedList';

/** Every alert, mayday and roll call that the admin follows. Each one opens its roster. */
export function PastAlerts() {
  const { t } = useTranslation();
  const { api } = useClient();
  const navigation = useNavigation();
  const liveAlerts = useAlertList();
  const applyLiveState = (fetched: Alert) =>
    mergeAlerts(
      fetched,
      liveAlerts.find(({ id }) => id === fetched.id),
    );

  async function fetchPage(before: string | undefined) {
    const { alerts, hasMore } = await api.listAlerts({ query: { before } });
    return { items: alerts, hasMore };
  }

  const columns: TableColumn<Alert>[] = [
    {
      title: t('records.columns.time'),
      width: 170,
      render: ({ createdAt }) => formatExactDateTime(createdAt),
    },
    {
      title: t('records.category.title'),
      width: 140,
      render: alert => <AlertKindPill alert={applyLiveState(alert)} />,
    },
    { title: t('records.detail.text'), flex: 2, render: wordsOf },
    { title: t('records.columns.actor'), render: formatAlertSender },
    {
      title: t('records.columns.answers'),
      render: alert => formatTally(applyLiveState(alert)),
    },
    {
      title: t('records.detail.status'),
      width: 80,
      render: alert =>
        applyLiveState(alert).endedAt ? (
          <Pill label={t('records.alerts.ended')} />
        ) : (
          <Pill tone="warning" label={t('records.alerts.open')} />
        ),
    },
  ];

  return (
    <PagedList<Alert>
      queryKey={['pastAlerts']}
      fetchPage={fetchPage}
      empty={
        <EmptyState
          icon="notifications-none"
          title={t('records.alerts.empty')}
          body={t('records.alerts.emptyBody')}
        />
      }
      table={{
        label: t('records.tabs.alerts'),
        columns,
        onRowPress: ({ id }) => navigation.navigate('Roster', { alertId: id }),
      }}
      renderItem={fetched => {
        const alert = applyLiveState(fetched);
        return (
          <View style={styles.item}>
            <AlertCard alert={alert}>
              <TallyLink alertId={alert.id} alert={alert} />
            </AlertCard>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: space.md },
});
