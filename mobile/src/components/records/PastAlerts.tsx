import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlertList } from '../../hooks/useAlertList';
import { useClient } from '../../hooks/useClient';
import { space } from '../../theme';
import { AlertCard } from '../alerts/AlertCard';
import { TallyLink } from '../alerts/TallyLink';
import { EmptyState } from '../common';
import { PagedList } from './PagedList';

export function PastAlerts() {
  const { t } = useTranslation();
  const { api } = useClient();
  const live = useAlertList();

  async function fetchPage(before: string | undefined) {
    const { alerts, hasMore } = await api.listAlerts({ query: { before } });
    return { items: alerts, hasMore };
  }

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
    >
      {listed => {
        const alert = live.find(({ id }) => id === listed.id) ?? listed;
        return (
          <View style={styles.item}>
            <AlertCard alert={alert}>
              <TallyLink alertId={alert.id} alert={alert} />
            </AlertCard>
          </View>
        );
      }}
    </PagedList>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: space.md },
});
