import type { Point } from '@turnout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocate, useOwnFix } from '../../../hooks/useFixes';
import { useNow } from '../../../hooks/useNow';
import { useDistanceText } from '../../../hooks/usePlaceText';
import { radius, space, themedStyles } from '../../../theme';
import { bearingBetween, metresBetween } from '../../../utils/distance';
import { compassPoint } from '../../../utils/distanceText';
import { AppText, Touchable, type TextTone } from '../../common';

/** A grey strip of figures. */
export function Facts({ children }: { children: ReactNode }) {
  return <View style={useStyles().strip}>{children}</View>;
}

interface FactProps {
  label: string;
  value: string;
  detail?: string | false;
  tone?: TextTone;
  onPress?(): void;
}

export function Fact({ label, value, detail, tone, onPress }: FactProps) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface accessible {...(onPress && { onPress })} style={styles.fact}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="cardTitle" tone={tone}>
        {value}
      </AppText>
      {!!detail && (
        <AppText variant="caption" tone={tone ?? 'muted'}>
          {detail}
        </AppText>
      )}
    </Surface>
  );
}

/** Distance and true bearing. It offers to take a fix if the user's place is not known. */
export function FromMe({ to }: { to: Point }) {
  const { t } = useTranslation();
  const distanceText = useDistanceText();
  const from = useOwnFix(useNow());
  const { locate, locating } = useLocate();
  const label = t('map.card.fromMe');
  if (!from) {
    const value = t(locating ? 'common.loading' : 'map.card.measure');
    return <Fact label={label} value={value} tone="primary" onPress={locate} />;
  }
  const metres = metresBetween(from, to);
  const bearing = bearingBetween(from, to);
  return (
    <Fact
      label={label}
      value={distanceText(metres)}
      detail={
        metres > from.accuracyM &&
        t('map.card.bearing', {
          point: compassPoint(bearing),
          degrees: Math.round(bearing) % 360,
        })
      }
    />
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  fact: {
    flexGrow: 1,
    minWidth: '30%',
    paddingLeft: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
}));
