import { useTranslation } from 'react-i18next';
import { useAlertList } from '../../hooks/useAlertList';
import { UrgentStrip } from './UrgentStrip';
import { useIsAnswerUnsent } from './useIsAnswerUnsent';

/** Warns that the user's "Need help" answer to a roll call is still in the outbox. */
export function UnsentHelpRequest() {
  const { t } = useTranslation();
  const rollCall = useAlertList()
    .filter(({ answer }) => answer === 'need_help')
    .at(-1);
  const isUnsent = useIsAnswerUnsent(rollCall?.id);
  return (
    isUnsent && (
      <UrgentStrip
        tone="danger"
        icon="cloud-off"
        overline={t('alerts.rollCall.ownHelpRequest')}
        title={t('alerts.mayday.phase.queued')}
      />
    )
  );
}
