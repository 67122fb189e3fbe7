import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A short uppercase tag for a state or role. */
export function Pill({
  label,
  tone = 'neutral',
  icon,
  solid,
  style,
}: PillProps) {
  const shades = useTheme().colors[tone];
  const color = solid ? shades.onSolid : shades.text;
  return (
    <View style={[styles.hug, style]}>
      <View
        style={[
          styles.pill,
          { backgroundColor: solid ? shades.solid : shades.tint },
        ]}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="badge" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

interface BadgeProps {
  count: number;
  /** What a screen reader says in place of the bare number. */
  label?: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A count, hidden at zero. */
export function Badge({ count, label, tone = 'danger', style }: BadgeProps) {
  const { solid, onSolid } = useTheme().colors[tone];
  if (count === 0) {
    return null;
  }
  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.badge, { backgroundColor: solid }, style]}
    >
      <AppText variant="badge" color={onSolid} maxFontSizeMultiplier={1.4}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

export function Dot({ color, size = 10 }: { color: string; size?: number }) {
  return (
    <View
      style={[
        styles.dot,
        { width: size, height: size, backgroundColor: color },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.round,
  },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
  },
  dot: { borderRadius: radius.round },
});
