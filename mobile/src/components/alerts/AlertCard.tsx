import type { Alert } from '@turnout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import {
  formatAgo,
  formatDateTime,
  formatTime,
  formatWhen,
} from '../../utils/time';
import { AppText, Card, Pill } from '../common';
import { PinCard } from '../comms/PinCard';
import { useGoTo } from '../comms/useGoTo';
import { dotted } from '../comms/usePeople';
import { alertLooks, senderOf, wordsOf } from './alertWords';

interface AlertCardProps {
  alert: Alert;
  /** Shows all of a long text. */
  whole?: boolean;
  children?: ReactNode;
}

export function AlertCard({ alert, whole, children }: AlertCardProps) {
  const { t } = useTranslation();
  const goTo = useGoTo();
  const now = useNow();
  const { kind, pin, createdAt, endedAt } = alert;
  const tone = endedAt ? 'neutral' : alertLooks[kind].tone;
  const label = t(`alerts.kind.${kind}`);
  const byline = dotted(
    kind !== 'mayday' && t('alerts.from', { sender: senderOf(alert) }),
    endedAt && t('alerts.ended', { time: formatWhen(endedAt, now) }),
  );

  return (
    <Card role="group" aria-label={label} stripe={tone}>
      <View style={styles.top}>
        <Pill
          label={label}
          tone={tone}
          icon={alertLooks[kind].icon}
          solid={kind === 'mayday' && !endedAt}
        />
        <AppText variant="caption" tone="muted">
          {endedAt
            ? formatDateTime(createdAt)
            : dotted(formatTime(createdAt), formatAgo(createdAt, now))}
        </AppText>
      </View>
      <View>
        <AppText variant="cardTitle" numberOfLines={whole ? undefined : 3}>
          {wordsOf(alert)}
        </AppText>
        {!!byline && (
          <AppText variant="small" tone="muted">
            {byline}
          </AppText>
        )}
      </View>
      {pin && <PinCard pin={pin} onPress={() => goTo.pin(pin)} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
