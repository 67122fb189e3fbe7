import { StyleSheet, View } from 'react-native';
import { radius, swatchFor, textOn } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface AvatarProps {
  name: string;
  /** Such as the agency's. Without it, the name picks one. */
  color?: string | null;
  /** Replaces the initials. */
  icon?: IconName;
  size?: number;
}

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({ name, color, icon, size = 40 }: AvatarProps) {
  const backgroundColor = color ?? swatchFor(name);
  const foreground = textOn(backgroundColor);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      {icon || !name ? (
        <Icon
          name={icon ?? 'person'}
          size={Math.round(size * 0.55)}
          color={foreground}
        />
      ) : (
        <AppText
          variant="cardTitle"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
