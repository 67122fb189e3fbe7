import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '../../components/alerts/AlertCard';
import { OwnAnswer } from '../../components/alerts/OwnAnswer';
import { Roster } from '../../components/alerts/Roster';
import {
  EmptyState,
  Header,
  IconButton,
  Screen,
} from '../../components/common';
import { ExportProgress } from '../../components/records/ExportProgress';
import { useExport } from '../../components/records/useExport';
import { useAlertList } from '../../hooks/useAlertList';
import { useIsAdmin } from '../../hooks/useOrg';
import type { StackParams } from '../../types/navigation';

/** An admin sees an alert's roster. Anyone else sees the alert and their own answer. */
export function RosterScreen() {
  const { alertId } = useRoute<RouteProp<StackParams, 'Roster'>>().params;
  return useIsAdmin() ? (
    <AdminRoster key={alertId} alertId={alertId} />
  ) : (
    <RecipientAlert alertId={alertId} />
  );
}

function AdminRoster({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  const job = useExport();
  const title = t('alerts.roster.title');
  return (
    <Screen
      layout="column"
      header={
        <Header
          title={title}
          right={
            <IconButton
              icon="file-download"
              label={t('alerts.roster.export')}
              disabled={job.running}
              onPress={() =>
                job.start('exportRoster', { params: { id: alertId } }, title)
              }
            />
          }
        />
      }
      footer={
        job.status && (
          <ExportProgress status={job.status} onCancel={job.cancel} />
        )
      }
    >
      <Roster alertId={alertId} />
    </Screen>
  );
}

function RecipientAlert({ alertId }: { alertId: string }) {
  const { t } = useTranslation();
  const alert = useAlertList().find(({ id }) => id === alertId);
  return (
    <Screen header={<Header title={t('alerts.detail.title')} />}>
      {alert ? (
        <AlertCard expanded alert={alert}>
          <OwnAnswer alert={alert} />
        </AlertCard>
      ) : (
        <EmptyState
          icon="notifications-none"
          title={t('alerts.detail.closed')}
          body={t('alerts.detail.closedBody')}
        />
      )}
    </Screen>
  );
}
