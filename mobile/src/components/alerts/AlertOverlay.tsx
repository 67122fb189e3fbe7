import {
  awaitsAnswer,
  type Alert,
  type RollCallAnswer,
} from '@turnout/contract';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertList } from '../../hooks/useAlertList';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useNow } from '../../hooks/useNow';
import { formatAgo, formatTime } from '../../utils/time';
import { AppText, type Action } from '../common';
import { PinCard } from '../comms/PinCard';
import { useGoTo } from '../comms/useGoTo';
import { dotted } from '../comms/usePeople';
import { isLate } from '../conversation/timeline';
import { senderOf, wordsOf } from './alertWords';
import { Takeover } from './Takeover';
import { useRelay } from './useRelay';

interface WaitingAlertProps {
  alert: Alert;
  /** How many wait, this one among them. */
  count: number;
  onShowPlace(): void;
}

function WaitingAlert({ alert, count, onShowPlace }: WaitingAlertProps) {
  const { t } = useTranslation();
  const { alerts } = useClient();
  const now = useNow(5000);
  const relay = useRelay(alert);
  const { kind, pin, createdAt, orgId } = alert;
  const orgName = useStoreOf(
    'session',
    ({ memberships }) =>
      memberships.length > 1 &&
      memberships.find(each => each.orgId === orgId)?.orgName,
  );

  const answering = (answer: RollCallAnswer): Action => ({
    icon: answer === 'ok' ? 'check' : 'sos',
    label: t(`alerts.answer.${answer}`),
    onPress: () => alerts.acknowledge(alert, answer),
  });
  const acknowledging = (
    action: Omit<Action, 'onPress'> & Partial<Action>,
  ): Action => ({
    ...action,
    onPress() {
      alerts.acknowledge(alert);
      action.onPress?.();
    },
  });

  return (
    <Takeover
      kind={kind}
      context={dotted(
        orgName,
        count > 1 && t('alerts.more', { count: count - 1 }),
      )}
      warning={
        isLate(Date.parse(createdAt), now)
          ? t('alerts.late', { ago: formatAgo(createdAt, now) })
          : undefined
      }
      words={wordsOf(alert)}
      answers={
        kind === 'roll_call'
          ? [answering('need_help'), answering('ok')]
          : [acknowledging({ icon: 'check', label: t('alerts.acknowledge') })]
      }
      shortcuts={compact([
        relay && acknowledging(relay),
        pin &&
          acknowledging({
            icon: 'place',
            label: t('alerts.acknowledgeAndShow'),
            onPress: onShowPlace,
          }),
      ])}
    >
      {pin && <PinCard pin={pin} />}
      {!pin && kind === 'mayday' && (
        <AppText>{t('alerts.mayday.noPosition')}</AppText>
      )}
      <AppText tone="muted">
        {dotted(
          kind !== 'mayday' && t('alerts.from', { sender: senderOf(alert) }),
          formatTime(createdAt),
        )}
      </AppText>
    </Takeover>
  );
}

function TestAlert() {
  const { t } = useTranslation();
  const { ringer } = useClient();
  return (
    <Takeover
      kind="test"
      words={t('alerts.test.words')}
      answers={[
        {
          icon: 'check',
          label: t('alerts.acknowledge'),
          onPress: () => ringer.test(false),
        },
      ]}
    >
      <AppText tone="muted">{t('alerts.test.note')}</AppText>
    </Takeover>
  );
}

/** Shows, over everything, each alert that waits for an answer: maydays first, then the oldest. */
export function AlertOverlay() {
  const { account } = useClient();
  const goTo = useGoTo();
  const testing = useStoreOf('alerts', state => state.testing);
  const waiting = useAlertList().filter(awaitsAnswer);
  const alert = waiting.find(({ kind }) => kind === 'mayday') ?? waiting[0];

  // A change of organization closes every screen, so the map is opened only after that is drawn.
  const [wanted, setWanted] = useState<Alert | null>(null);
  const showPlace = useEffectEvent(() => wanted?.pin && goTo.pin(wanted.pin));
  useEffect(() => {
    showPlace();
  }, [wanted]);

  if (!alert) {
    return testing ? <TestAlert /> : null;
  }
  return (
    <WaitingAlert
      key={alert.id}
      alert={alert}
      count={waiting.length}
      onShowPlace={() => {
        account.switchOrg(alert.orgId);
        setWanted(alert);
      }}
    />
  );
}
