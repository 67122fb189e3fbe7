import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { formatTime } from '../../utils/time';
import { Banner, Button } from '../common';
import { useIsAnswerUnsent } from './useIsAnswerUnsent';

/** What the user answered, whether that has left the device, and in a roll call how to change it. */
export function OwnAnswer({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { alerts } = useClient();
  const { id, ackAt, answer, kind, endedAt } = alert;
  const isUnsent = useIsAnswerUnsent(id);
  if (!ackAt) {
    return null;
  }

  const needsHelp = answer === 'need_help';
  const otherAnswer = needsHelp ? 'ok' : 'need_help';
  const tone = needsHelp ? 'danger' : 'success';
  return (
    <>
      <Banner
        tone={isUnsent ? 'warning' : tone}
        icon={isUnsent ? 'schedule' : undefined}
        title={t(`alerts.answered.${answer ?? 'none'}`, {
          time: formatTime(ackAt),
        })}
        body={
          isUnsent
            ? t(
                needsHelp
                  ? 'alerts.mayday.phase.queued'
                  : 'alerts.answered.unsent',
              )
            : undefined
        }
      />
      {kind === 'roll_call' && !endedAt && (
        <Button
          compact
          variant="outlined"
          tone={needsHelp ? 'success' : 'danger'}
          label={t(`alerts.answered.change.${otherAnswer}`)}
          onPress={() => alerts.acknowledge(alert, otherAnswer)}
        />
      )}
    </>
  );
}
