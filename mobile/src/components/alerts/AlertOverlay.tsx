import { awaitsAnswer, isLate, isTracked, type Alert } from '@turnout/contract';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertList } from '../../hooks/useAlertList';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useNow } from '../../hooks/useNow';
import { useDirectory } from '../../hooks/useOrg';
import { formatAlertSender } from '../../stores/views/names';
import { joinDetails } from '../../utils/joinDetails';
import { formatAgo, formatTime } from '../../utils/time';
import { AppText } from '../common';
import { PinCard } from '../comms/PinCard';
import { useGoTo } from '../comms/useGoTo';
import { getAlertPin, wordsOf } from './alertWords';
import { FullScreenAlert } from './FullScreenAlert';
import type { AlertAction } from './FullScreenAlertButton';
import { useRelay } from './useRelay';

/** Shows each unanswered alert over everything else: maydays first, then the oldest. */
export function AlertOverlay() {
  const showOnMap = useShowOnMap();
  const isTesting = useStoreOf('alerts', state => state.testing);
  const pending = useAlertList().filter(awaitsAnswer);
  const alert = pending.find(({ kind }) => kind === 'mayday') ?? pending[0];

  if (!alert) {
    return isTesting ? <TestAlert /> : null;
  }
  return (
    <PendingAlert
      key={alert.id}
      alert={alert}
      queuedCount={pending.length - 1}
      onShowOnMap={() => showOnMap(alert)}
    />
  );
}

/** Returns a function that opens the map on a mayday's unit if it is tracked, otherwise on the alert's pin. */
function useShowOnMap() {
  const { account } = useClient();
  const goTo = useGoTo();
  const [target, setTarget] = useState<Alert | null>(null);
  const isSenderTracked = useDirectory(directory => {
    const duty = target && directory?.duties[target.senderId];
    return !!directory && !!duty && isTracked(duty, directory.org.policy);
  });

  // Switching organization resets the navigator, so navigation must wait for the next render.
  const navigate = useEffectEvent((alert: Alert) => {
    const pin = getAlertPin(alert);
    if (alert.kind === 'mayday' && isSenderTracked) {
      goTo.unit(alert.senderId);
    } else if (pin) {
      goTo.pin(pin);
    }
  });
  useEffect(() => {
    if (target) {
      navigate(target);
    }
  }, [target]);

  return (alert: Alert) => {
    account.switchOrg(alert.orgId);
    setTarget(alert);
  };
}

function useAlertActions(alert: Alert, onShowOnMap: () => void): AlertAction[] {
  const { t } = useTranslation();
  const { alerts } = useClient();
  const relay = useRelay(alert);

  if (alert.kind === 'roll_call') {
    return [
      {
        variant: 'danger',
        icon: 'sos',
        label: t('alerts.answer.need_help'),
        onPress: () => alerts.acknowledge(alert, 'need_help'),
      },
      {
        variant: 'success',
        icon: 'check',
        label: t('alerts.answer.ok'),
        onPress: () => alerts.acknowledge(alert, 'ok'),
      },
    ];
  }

  const acknowledgeThen = (callback: () => void) => () => {
    alerts.acknowledge(alert);
    callback();
  };
  return compact<AlertAction | null>([
    relay && {
      variant: 'secondary',
      icon: 'campaign',
      label: t('alerts.mayday.acknowledgeAndRelay'),
      onPress: acknowledgeThen(relay),
    },
    alert.pin && {
      variant: 'secondary',
      icon: 'place',
      label: t('alerts.acknowledgeAndShow'),
      onPress: acknowledgeThen(onShowOnMap),
    },
    {
      variant: 'primary',
      icon: 'check',
      label: t('alerts.acknowledge'),
      onPress: () => alerts.acknowledge(alert),
    },
  ]);
}

interface PendingAlertProps {
  alert: Alert;
  /** The number of unanswered alerts behind this one. */
  queuedCount: number;
  onShowOnMap(): void;
}

function PendingAlert({ alert, queuedCount, onShowOnMap }: PendingAlertProps) {
  const { t } = useTranslation();
  const now = useNow(5000);
  const actions = useAlertActions(alert, onShowOnMap);
  const { kind, createdAt, orgId } = alert;
  const pin = getAlertPin(alert);
  const time = formatTime(createdAt);
  const orgName = useStoreOf(
    'session',
    ({ memberships }) =>
      memberships.length > 1 &&
      memberships.find(membership => membership.orgId === orgId)?.orgName,
  );

  return (
    <FullScreenAlert
      kind={kind}
      subtitle={joinDetails(
        orgName,
        queuedCount > 0 && t('alerts.more', { count: queuedCount }),
      )}
      warning={
        isLate(Date.parse(createdAt), now)
          ? t('alerts.late', { ago: formatAgo(createdAt, now), context: kind })
          : undefined
      }
      text={wordsOf(alert)}
      actions={actions}
    >
      {pin && <PinCard pin={pin} />}
      {!pin && kind === 'mayday' && (
        <AppText>{t('alerts.mayday.noPosition')}</AppText>
      )}
      <AppText tone="muted">
        {kind === 'mayday'
          ? t('alerts.mayday.raisedAt', { time })
          : joinDetails(
              t('alerts.from', { sender: formatAlertSender(alert) }),
              time,
            )}
      </AppText>
    </FullScreenAlert>
  );
}

function TestAlert() {
  const { t } = useTranslation();
  const { ringer } = useClient();
  return (
    <FullScreenAlert
      kind="test"
      text={t('alerts.test.words')}
      actions={[
        {
          variant: 'primary',
          icon: 'check',
          label: t('alerts.acknowledge'),
          onPress: () => ringer.test(false),
        },
      ]}
    >
      <AppText tone="muted">{t('alerts.test.note')}</AppText>
    </FullScreenAlert>
  );
}
