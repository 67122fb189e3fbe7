import { useNavigation } from '@react-navigation/native';
import type { Alert } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useMeasured } from '../../hooks/useMeasured';
import { useNow } from '../../hooks/useNow';
import { radius, space, themedStyles } from '../../theme';
import { formatAgo } from '../../utils/time';
import { alertLooks, formatTally, wordsOf } from '../alerts/alertWords';
import { useOpenAlerts } from '../alerts/OpenAlerts';
import {
  AppText,
  Card,
  FontScaleLimit,
  IconCircle,
  Pill,
  ProgressBar,
} from '../common';

const tileHeight = 60;
const tileWidth = { full: 380, compact: 250 };

/** Every open alert with its live tally. Renders nothing when none is open. */
export function AlertBar() {
  const styles = useStyles();
  const { t } = useTranslation();
  const alerts = useOpenAlerts();
  const [{ width }, onLayout] = useMeasured();
  const isCompact =
    width > 0 && alerts.length * (tileWidth.full + space.sm) > width - space.sm;
  if (alerts.length === 0) {
    return null;
  }

  return (
    <FontScaleLimit>
      <ScrollView
        role="region"
        aria-label={t('alerts.open')}
        onLayout={onLayout}
        style={styles.bar}
        contentContainerStyle={styles.tiles}
      >
        {alerts.map(alert => (
          <AlertTile key={alert.id} alert={alert} isCompact={isCompact} />
        ))}
      </ScrollView>
    </FontScaleLimit>
  );
}

interface AlertTileProps {
  alert: Alert;
  /** Omits the icon and shortens the tally, so that more tiles fit in a row. */
  isCompact: boolean;
}

function AlertTile({ alert, isCompact }: AlertTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { icon, tone } = alertLooks[alert.kind];

  return (
    <Card
      flush
      stripe={tone}
      onPress={() =>
        navigation.navigate('Roster', { alertId: alert.id }, { pop: true })
      }
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        alert.kind === 'mayday' && styles.mayday,
      ]}
    >
      {!isCompact && <IconCircle square name={icon} tone={tone} size={36} />}
      <View style={styles.summary}>
        <AppText variant="badge" tone={tone} numberOfLines={1}>
          {t(`alerts.kind.${alert.kind}`)} · {formatAgo(alert.createdAt, now)}
        </AppText>
        <AppText variant="label" numberOfLines={1}>
          {wordsOf(alert)}
        </AppText>
      </View>
      <Tally alert={alert} isCompact={isCompact} />
    </Card>
  );
}

function Tally({ alert, isCompact }: AlertTileProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = formatTally(alert);
  if (!alert.tally || !label) {
    return null;
  }

  const { acknowledged, acknowledgedBy, recipients, needHelp } = alert.tally;
  const text = isCompact
    ? t('desk.shortTally', { acknowledged, recipients })
    : label;
  // No progress bar: a full one would suggest that the mayday is resolved.
  if (alert.kind === 'mayday') {
    return (
      <AppText variant="small" numberOfLines={2} style={styles.names}>
        {acknowledgedBy.length > 0 && !isCompact
          ? t('alerts.mayday.phase.acknowledged', {
              names: acknowledgedBy.join(', '),
            })
          : text}
      </AppText>
    );
  }
  return (
    <View style={styles.tally}>
      <AppText variant="small">{text}</AppText>
      {needHelp > 0 ? (
        <Pill
          solid
          tone="danger"
          label={t('alerts.tally.needHelp', { count: needHelp })}
        />
      ) : (
        <View aria-hidden>
          <ProgressBar
            label={label}
            tone="success"
            share={acknowledged / recipients}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    // Part of a third row stays visible, to show that the bar scrolls.
    maxHeight: 2.5 * (tileHeight + space.sm),
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.inset,
  },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.sm,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: tileWidth.full,
    minHeight: tileHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.md,
  },
  compactTile: { flexBasis: tileWidth.compact },
  mayday: {
    borderColor: colors.danger.mark,
    backgroundColor: colors.danger.tint,
  },
  summary: { flex: 1, gap: 2 },
  tally: { gap: space.xs },
  names: { maxWidth: '30%', textAlign: 'right' },
}));
