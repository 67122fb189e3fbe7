import { View } from 'react-native';
import { space, themedStyles, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Count {
  label: string;
  value: number | string;
  tone: Tone;
}

/** A strip of large numbers over their labels. */
export function Counts({ items }: { items: Count[] }) {
  const styles = useStyles();
  return (
    <Card flush style={styles.strip}>
      {items.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.count, index > 0 && styles.ruled]}
        >
          <AppText variant="display" tone={tone} maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText
            variant="badge"
            tone="muted"
            centred
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { flexDirection: 'row', paddingVertical: space.lg },
  count: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
