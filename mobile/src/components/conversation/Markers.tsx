import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStoreOf } from '../../hooks/useClient';
import { useMembership } from '../../hooks/useOrg';
import { isLinked } from '../../stores/connectionStore';
import {
  maxFontScale,
  radius,
  size,
  space,
  themedStyles,
  useTheme,
} from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay } from '../../utils/time';
import { AppText, Button } from '../common';
import type { Entry } from './timeline';

export function DayMarker({ day }: { day: string }) {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <AppText role="heading" aria-level={2} variant="badge" tone="neutral">
        {day}
      </AppText>
    </View>
  );
}

export function UnreadMarker() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <AppText role="heading" aria-level={2} variant="badge" tone="primary">
        {t('comms.conversation.newMessages')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

interface HistoryEdgeProps {
  firstEntry: Entry;
  today: number;
  hasEarlier: boolean;
  failed: boolean;
  onRetry(): void;
}

/** The list's header. All of its states have the same height, so that the rows do not shift. */
export function HistoryEdge({
  firstEntry,
  today,
  hasEarlier,
  failed,
  onRetry,
}: HistoryEdgeProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const linked = useStoreOf('connection', isLinked);
  const start = useMembership()?.role === 'guest' ? 'guestStart' : 'start';
  const loadingState = failed ? (
    <Button
      compact
      variant="text"
      icon="refresh"
      label={t('comms.conversation.earlierRetry')}
      onPress={onRetry}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary.solid}
    />
  );

  return (
    <View style={styles.edge}>
      {hasEarlier && linked ? (
        loadingState
      ) : (
        <AppText
          variant="caption"
          tone="muted"
          centred
          maxFontSizeMultiplier={maxFontScale.fixed}
        >
          {joinDetails(
            !firstEntry.startsDay && formatDay(firstEntry.at, today),
            t(`comms.conversation.${hasEarlier ? 'earlierOffline' : start}`),
          )}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  day: {
    alignSelf: 'center',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.round,
    backgroundColor: colors.neutral.tint,
  },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.lg,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.primary.mark },
  edge: {
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
}));
