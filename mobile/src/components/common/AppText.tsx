import { useContext } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  maxFontScale,
  typography,
  useTheme,
  type Palette,
  type Tone,
} from '../../theme';
import { MaxFontScaleContext } from './FontScaleLimit';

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
  const inheritedMaxScale = useContext(MaxFontScaleContext);
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={
        isTitle
          ? Math.min(inheritedMaxScale, maxFontScale.title)
          : inheritedMaxScale
      }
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
