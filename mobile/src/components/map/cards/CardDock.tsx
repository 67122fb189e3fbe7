import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../theme';

/** Holds a card over the foot of its parent. */
export function CardDock({
  style,
  ...props
}: Pick<ViewProps, 'children' | 'style' | 'onLayout'>) {
  return <View {...props} style={[styles.dock, style]} />;
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '70%',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
});
