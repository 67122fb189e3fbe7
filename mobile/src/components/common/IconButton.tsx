import { StyleSheet } from 'react-native';
import { radius, size as sizes, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Its accessible name. */
  label: string;
  variant?: 'plain' | 'filled' | 'tinted';
  tone?: Tone;
  /** Replaces the icon's colour. */
  color?: string;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  color,
  size = sizes.touch,
  style,
  ...rest
}: IconButtonProps) {
  const { colors } = useTheme();
  const { solid, onSolid, tint, text } = colors[tone ?? 'primary'];
  const [backgroundColor, iconColor] = {
    plain: [undefined, tone ? text : colors.text],
    filled: [solid, onSolid],
    tinted: [tint, text],
  }[variant];

  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color ?? iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.45 },
});
