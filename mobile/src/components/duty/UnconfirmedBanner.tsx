import { useTranslation } from 'react-i18next';
import { Banner } from '../common';

export function UnconfirmedBanner({
  onDuty,
  flush,
}: {
  onDuty: boolean;
  flush?: boolean;
}) {
  const { t } = useTranslation();
  const change = onDuty ? 'on' : 'off';
  return (
    <Banner
      flush={flush}
      tone="warning"
      icon="schedule"
      title={t(`duty.unconfirmed.${change}`)}
      body={t(`duty.unconfirmed.${change}Body`)}
    />
  );
}
