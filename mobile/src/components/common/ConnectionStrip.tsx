import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useLasting } from '../../hooks/useLasting';
import { space, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FontScaleLimit } from './FontScaleLimit';
import { Icon } from './Icon';

/** An ordinary reconnection is over sooner than this, and is not worth a flicker. */
const showDelayMs = 2000;

const looks = {
  offline: { icon: 'cloud-off', tone: 'warning' },
  unreachable: { icon: 'cloud-off', tone: 'warning' },
  connecting: { icon: 'sync', tone: 'primary' },
  syncing: { icon: 'sync', tone: 'primary' },
  constrained: { icon: 'satellite-alt', tone: 'neutral' },
} as const;

function useTrouble(): keyof typeof looks | null {
  const phase = useStoreOf('connection', state => state.phase);
  const constrained = useStoreOf(
    'connection',
    state => state.network.constrained,
  );
  const isLive = phase === 'live';
  const isOverdue = useLasting(!isLive, showDelayMs);

  if (!isLive && (isOverdue || looks[phase].tone === 'warning')) {
    return phase;
  }
  return constrained ? 'constrained' : null;
}

/** Says so whenever what is on screen may be behind the server. */
export function ConnectionStrip() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { connection } = useClient();
  const trouble = useTrouble();
  if (!trouble) {
    return null;
  }

  const { icon, tone } = looks[trouble];
  return (
    <FontScaleLimit>
      <View
        role="status"
        aria-live="polite"
        style={[styles.strip, { backgroundColor: colors[tone].tint }]}
      >
        <Icon name={icon} size={16} tone={tone} />
        <AppText variant="caption" tone={tone} style={styles.text}>
          {t(`common.connection.${trouble}`)}
        </AppText>
        {trouble === 'unreachable' && (
          <Button
            compact
            variant="text"
            tone={tone}
            label={t('common.connection.retry')}
            onPress={() => connection.hurry()}
          />
        )}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  text: { flexShrink: 1, paddingVertical: space.sm, fontWeight: '600' },
});
