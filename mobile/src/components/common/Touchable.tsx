import { useState, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from '../../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onPress?(): void;
}

interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** A browser presses only buttons with the space bar, but switches and choices answer to it too. */
const spaceBarProps = (press: () => void): object => ({
  onKeyDown(event: KeyPress) {
    if (event.key === ' ') {
      event.preventDefault();
      press();
    }
  },
});

/** The base of everything that can be pressed. It shades its own shape on hover and press. */
export function Touchable({
  role = 'button',
  style,
  children,
  onPress,
  ...rest
}: TouchableProps) {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const press = () => onPress?.();
  const needsSpaceBar =
    Platform.OS === 'web' && role !== 'button' && !rest.disabled;

  return (
    <Pressable
      role={role}
      onPress={press}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...(needsSpaceBar && spaceBarProps(press))}
      {...rest}
      style={[styles.focusRing, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || hovered) && !rest.disabled && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.shade,
                pressed && styles.pressed,
                { borderRadius: StyleSheet.flatten(style)?.borderRadius },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  // Draws the keyboard's focus ring inside, where a rounded card cannot clip it.
  focusRing: { outlineOffset: -2 },
  shade: { pointerEvents: 'none', backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed },
}));
