import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** Something that a part offers to do. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: 'filled' | 'outlined' | 'tinted' | 'text';
  tone?: Tone;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  compact,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const { solid, onSolid, tint, text, mark } = useTheme().colors[tone];
  const color = variant === 'filled' ? onSolid : text;
  const surface = {
    filled: { backgroundColor: solid },
    outlined: [
      styles.outlined,
      { borderColor: tone === 'primary' ? solid : mark },
    ],
    tinted: { backgroundColor: tint },
    text: styles.compact,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        surface,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        centred
        variant={variant === 'text' ? 'cardTitle' : 'button'}
        color={color}
        style={[styles.label, compact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, gap: 6 },
  outlined: { borderWidth: 2, paddingVertical: space.xs - 2 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
