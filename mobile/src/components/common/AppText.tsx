import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, useTheme, type Palette, type Tone } from '../../theme';

export type TextTone = Tone | 'default' | 'muted';

export function textColor(colors: Palette, tone: TextTone): string {
  if (tone === 'default') {
    return colors.text;
  }
  return tone === 'muted' ? colors.muted : colors[tone].text;
}

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  /** Replaces the tone, for text on a fill. */
  color?: string;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  color,
  centred,
  style,
  ...rest
}: AppTextProps) {
  const { colors } = useTheme();
  const isHeadline = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isHeadline ? 1.5 : 2}
      {...rest}
      style={[
        styles[variant],
        { color: color ?? textColor(colors, tone) },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  centred: { textAlign: 'center' },
});
