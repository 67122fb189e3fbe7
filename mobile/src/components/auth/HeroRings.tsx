import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';

const diameters = [300, 480, 720, 1020];

/** Faint range rings around whatever stands on a navy hero. */
export function HeroRings({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      {diameters.map(diameter => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter, height: diameter }]}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  centre: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    pointerEvents: 'none',
    opacity: 0.5,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.heroInset,
  },
}));
