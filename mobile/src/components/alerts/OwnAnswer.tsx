import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useLasting } from '../../hooks/useLasting';
import { itemsFor } from '../../stores/outboxStore';
import { formatTime } from '../../utils/time';
import { Banner, Button } from '../common';

/** What the user answered, whether that has left the device, and in a roll call how to change it. */
export function OwnAnswer({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { alerts } = useClient();
  const { id, ackAt, answer, kind, endedAt } = alert;
  const unsent = useLasting(
    useStoreOf('outbox', ({ items }) =>
      itemsFor(items, 'acknowledge').some(
        ({ payload }) => payload.messageId === id,
      ),
    ),
  );
  if (!ackAt) {
    return null;
  }

  const needsHelp = answer === 'need_help';
  const other = needsHelp ? 'ok' : 'need_help';
  const tone = needsHelp ? 'danger' : 'success';
  return (
    <>
      <Banner
        tone={unsent ? 'warning' : tone}
        icon={unsent ? 'schedule' : undefined}
        title={t(`alerts.answered.${answer ?? 'none'}`, {
          time: formatTime(ackAt),
        })}
        body={
          unsent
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
          label={t(`alerts.answered.change.${other}`)}
          onPress={() => alerts.acknowledge(alert, other)}
        />
      )}
    </>
  );
}
