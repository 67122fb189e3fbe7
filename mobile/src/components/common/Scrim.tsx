import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { FadeInView } from './FadeInView';

/** Dims what lies under a sheet or dialog. It takes a tap, but never the keyboard's focus. */
export function Scrim({ onPress }: { onPress(): void }) {
  const { colors } = useTheme();
  return (
    <FadeInView
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
