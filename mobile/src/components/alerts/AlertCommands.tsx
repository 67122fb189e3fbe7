import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { Banner, Button, ButtonRow, useConfirm } from '../common';
import { wordsOf } from './alertWords';
import { Quote } from './Quote';
import { useRelay } from './useRelay';

/** An admin's actions on an open alert. */
export function AlertCommands({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { alerts } = useClient();
  const confirm = useConfirm();
  const relay = useRelay(alert);
  const { kind } = alert;
  const endLabel = t(`alerts.end.${kind}.action`);

  const confirmEnd = () =>
    confirm({
      icon: 'notifications-off',
      tone: 'danger',
      title: t(`alerts.end.${kind}.title`),
      body: t(`alerts.end.${kind}.body`),
      detail: (
        <>
          <Quote text={wordsOf(alert)} />
          <OutstandingWarnings alert={alert} />
        </>
      ),
      confirmLabel: endLabel,
      cancelLabel: t('alerts.end.keepOpen'),
      action: () => alerts.end(alert),
    });

  return (
    <ButtonRow>
      {/* Stays in place once relayed, so that a double tap cannot hit the next button. */}
      {kind === 'mayday' && (
        <Button
          compact
          tone="danger"
          label={t(relay ? 'alerts.mayday.relay' : 'alerts.mayday.relayed')}
          disabled={!relay}
          onPress={relay ?? undefined}
        />
      )}
      <Button
        compact
        variant="outlined"
        tone="neutral"
        label={endLabel}
        onPress={confirmEnd}
      />
    </ButtonRow>
  );
}

function OutstandingWarnings({ alert: { kind, tally } }: { alert: Alert }) {
  const { t } = useTranslation();
  if (!tally || kind === 'mayday') {
    return null;
  }

  const unansweredCount = tally.recipients - tally.acknowledged;
  return (
    <>
      {tally.needHelp > 0 && (
        <Banner
          tone="danger"
          icon="sos"
          title={t('alerts.tally.needHelp', { count: tally.needHelp })}
        />
      )}
      {unansweredCount > 0 && (
        <Banner
          tone="warning"
          title={t('alerts.tally.unanswered', { count: unansweredCount })}
        />
      )}
    </>
  );
}
