import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

export function NoUnitsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      compact
      icon="person-pin-circle"
      title={t('map.empty')}
      body={t('map.emptyBody')}
    />
  );
}
