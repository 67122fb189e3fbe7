import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Banner } from '../common';
import { formatExportDetail } from './exportDetail';
import type { ExportStatus } from './useExport';

interface ExportProgressProps {
  status: ExportStatus;
  onCancel(): void;
}

export function ExportProgress({ status, onCancel }: ExportProgressProps) {
  const { t } = useTranslation();
  const now = useNow(1000);
  return (
    <Banner
      icon="downloading"
      title={t('records.export.running', { title: status.title })}
      body={formatExportDetail(status, now)}
      action={{ label: t('common.cancel'), onPress: onCancel }}
    />
  );
}
