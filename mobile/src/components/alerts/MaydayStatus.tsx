import { useTranslation } from 'react-i18next';
import { useOwnMayday } from '../../hooks/useAlertList';
import { useClient } from '../../hooks/useClient';
import { useConfirm } from '../common';
import { UrgentStrip } from './UrgentStrip';

const looks = {
  queued: { tone: 'danger', icon: 'cloud-off' },
  sent: { tone: 'danger', icon: 'done' },
  delivered: { tone: 'warning', icon: 'done-all' },
  acknowledged: { tone: 'success', icon: 'how-to-reg' },
} as const;

/** How far the user's own mayday has got. */
export function MaydayStatus() {
  const { t } = useTranslation();
  const { alerts } = useClient();
  const confirm = useConfirm();
  const mayday = useOwnMayday();
  if (!mayday) {
    return null;
  }

  const names = mayday.alert?.tally?.acknowledgedBy.join(', ') ?? '';
  const clear = () =>
    confirm({
      icon: 'sos',
      tone: 'danger',
      title: t('alerts.mayday.clearTitle'),
      body: t('alerts.mayday.clearBody'),
      confirmLabel: t('alerts.end.mayday.action'),
      action: () => alerts.clearOwnMayday(),
    });

  return (
    <UrgentStrip
      {...looks[mayday.phase]}
      overline={t('alerts.mayday.yours')}
      title={t(`alerts.mayday.phase.${mayday.phase}`, { names })}
      action={{ label: t('alerts.mayday.clear'), onPress: clear }}
    />
  );
}
