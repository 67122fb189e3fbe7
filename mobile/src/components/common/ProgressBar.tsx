import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { radius, themedStyles, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  share,
  tone = 'primary',
}: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clamp(Math.round(share * 100) || 0, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[tone].mark },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  bar: { height: 8 },
}));
