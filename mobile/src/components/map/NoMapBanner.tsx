import { useTranslation } from 'react-i18next';
import { Banner } from '../common';

export function NoMapBanner() {
  const { t } = useTranslation();
  return <Banner flush tone="neutral" icon="map" title={t('map.noMap')} />;
}
