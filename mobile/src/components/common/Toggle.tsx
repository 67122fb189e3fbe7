import { View } from 'react-native';
import { radius, themedStyles, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';

/** The picture of a switch. The row or pill around it is the control, which makes a far larger target. */
export function Toggle({ on, tone = 'primary' }: { on: boolean; tone?: Tone }) {
  const styles = useStyles();
  const { solid } = useTheme().colors[tone];
  return (
    <View style={[styles.track, on && [styles.on, { backgroundColor: solid }]]}>
      <View style={styles.thumb}>
        {on && <Icon name="check" size={16} tone={tone} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
