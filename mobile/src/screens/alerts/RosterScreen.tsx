import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Roster } from '../../components/alerts/Roster';
import { Header, IconButton, Screen } from '../../components/common';
import { ExportProgress } from '../../components/records/ExportProgress';
import { useExport } from '../../components/records/useExport';
import type { StackParams } from '../../types/navigation';

export function RosterScreen() {
  const { t } = useTranslation();
  const { alertId } = useRoute<RouteProp<StackParams, 'Roster'>>().params;
  const job = useExport();
  return (
    <Screen
      layout="column"
      header={
        <Header
          title={t('alerts.roster.title')}
          right={
            <IconButton
              icon="file-download"
              label={t('alerts.roster.export')}
              disabled={job.running}
              onPress={() =>
                job.start(
                  'exportRoster',
                  { params: { id: alertId } },
                  t('alerts.roster.title'),
                )
              }
            />
          }
        />
      }
      footer={job.running && <ExportProgress job={job} />}
    >
      <Roster alertId={alertId} />
    </Screen>
  );
}
