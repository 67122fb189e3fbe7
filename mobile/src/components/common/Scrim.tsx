import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';

/** Dims what lies under a sheet or dialog. It takes a tap, but never the keyboard's focus. */
export function Scrim({ onPress }: { onPress(): void }) {
  const { colors } = useTheme();
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
