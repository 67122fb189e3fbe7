import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, type Tone } from '../../theme';
import { AppText, IconCircle, Touchable, type IconName } from '../common';

export interface InsetCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  /** What pressing it does, for a screen reader. */
  label?: string;
  /** Goes under the detail. */
  children?: ReactNode;
  /** A control of its own, beside the part that is pressed. */
  right?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
}

/** A file or a pin, inset in a bubble or a sheet. */
export function InsetCard({
  icon,
  tone,
  title,
  detail,
  label,
  children,
  right,
  onPress,
  onLongPress,
}: InsetCardProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconCircle square name={icon} tone={tone} size={44} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable
          aria-label={label}
          accessibilityHint={detail}
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {right}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    borderRadius: radius.md,
  },
  text: { flex: 1, gap: 2 },
}));
