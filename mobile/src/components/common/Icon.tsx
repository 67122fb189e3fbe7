import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../../theme';
import { textColor, type TextTone } from './AppText';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Screen readers skip it: the words belong to the control that holds it. */
export function Icon({ name, size = 24, tone = 'default', color }: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? textColor(colors, tone)}
    />
  );
}

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  square?: boolean;
}

export function IconCircle({
  name,
  size = 80,
  tone = 'primary',
  square,
}: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        square && styles.square,
        { width: size, height: size, backgroundColor: colors[tone].tint },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  square: { borderRadius: radius.md },
});
