import type { Alert } from '@turnout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOwnId } from '../../hooks/useOrg';
import { formatAlertSender } from '../../stores/views/names';
import { space } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import {
  formatAgo,
  formatDateTime,
  formatTime,
  formatWhen,
} from '../../utils/time';
import { AppText, Card, Icon, Pill } from '../common';
import { PinCard } from '../comms/PinCard';
import { useGoTo } from '../comms/useGoTo';
import { alertLooks, getAlertPin, wordsOf } from './alertWords';
import { PersonActions } from './PersonActions';

interface AlertCardProps {
  alert: Alert;
  /** Shows the full text instead of its first three lines. */
  expanded?: boolean;
  children?: ReactNode;
}

export function AlertCard({ alert, expanded, children }: AlertCardProps) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const now = useNow();
  const { kind, senderId, senderName, createdAt, endedAt } = alert;
  const isOwn = useOwnId() === senderId;
  const isMayday = kind === 'mayday';
  const pin = getAlertPin(alert);
  const names = alert.tally?.acknowledgedBy.join(', ');
  const byline = isMayday
    ? names && t('alerts.mayday.phase.acknowledged', { names })
    : t('alerts.from', { sender: formatAlertSender(alert) });

  return (
    <Card
      role="group"
      aria-label={t(`alerts.kind.${kind}`)}
      stripe={getAlertTone(alert)}
    >
      <View style={styles.header}>
        <AlertKindPill alert={alert} />
        <AppText variant="caption" tone="muted">
          {endedAt
            ? formatDateTime(createdAt)
            : joinDetails(formatTime(createdAt), formatAgo(createdAt, now))}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="cardTitle" numberOfLines={expanded ? undefined : 3}>
            {wordsOf(alert)}
          </AppText>
          {!!byline && (
            <AppText variant="small" tone="muted">
              {byline}
            </AppText>
          )}
        </View>
        {isMayday && !endedAt && !isOwn && (
          <PersonActions userId={senderId} name={senderName} />
        )}
      </View>
      {pin && <PinCard pin={pin} onPress={() => goTo.pin(pin)} />}
      {!!endedAt && (
        <View style={[styles.row, styles.ended]}>
          <Icon name="notifications-off" size={18} tone="muted" />
          <AppText variant="label" tone="muted" style={styles.fill}>
            {t('alerts.ended', {
              time: formatWhen(endedAt, now),
              context: kind,
            })}
          </AppText>
        </View>
      )}
      {children}
    </Card>
  );
}

export function AlertKindPill({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { kind, endedAt } = alert;
  return (
    <Pill
      label={t(`alerts.kind.${kind}`)}
      tone={getAlertTone(alert)}
      icon={alertLooks[kind].icon}
      solid={kind === 'mayday' && !endedAt}
    />
  );
}

function getAlertTone({ kind, endedAt }: Alert) {
  return endedAt ? 'neutral' : alertLooks[kind].tone;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  ended: { gap: space.sm },
  fill: { flex: 1 },
});
