import { useTranslation } from 'react-i18next';
import { formatBytes } from '../../utils/bytes';
import { Banner } from '../common';
import type { ExportJob } from './useExport';

/** An export is made as it is sent, so there is no total to show a share of. */
export function ExportProgress({ job }: { job: ExportJob }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="downloading"
      title={t('records.export.running')}
      body={t('records.export.received', { size: formatBytes(job.received) })}
      action={{ label: t('common.cancel'), onPress: job.cancel }}
    />
  );
}
