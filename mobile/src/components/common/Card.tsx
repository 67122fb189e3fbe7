import { View, type ViewProps } from 'react-native';
import {
  radius,
  shadow,
  space,
  themedStyles,
  useTheme,
  type Tone,
} from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** A status stripe down the left edge. */
  stripe?: Tone;
  selected?: boolean;
  /** With no padding, for rows that run from edge to edge. */
  flush?: boolean;
  onPress?(): void;
}

export function Card({
  stripe,
  selected,
  flush,
  onPress,
  style,
  children,
  ...rest
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      {...rest}
      {...(onPress && { onPress })}
      style={[
        styles.card,
        !flush && styles.padded,
        selected && styles.selected,
        style,
      ]}
    >
      {children}
      {stripe && (
        <View
          style={[styles.stripe, { backgroundColor: colors[stripe].mark }]}
        />
      )}
    </Surface>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    ...shadow.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { gap: space.md, padding: space.lg },
  selected: {
    borderColor: colors.primary.solid,
    backgroundColor: colors.selected,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
