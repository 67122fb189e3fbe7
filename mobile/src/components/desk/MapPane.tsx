import { useEffect } from 'react';
import { View } from 'react-native';
import { useClient } from '../../hooks/useClient';
import type { Selection } from '../../hooks/useUnitBoard';
import { themedStyles } from '../../theme';
import { MapBoard } from '../map/MapBoard';

interface MapPaneProps {
  /** A hidden pane keeps its camera, filter and selection, but receives no positions. */
  isVisible: boolean;
  target: Selection | null;
}

export function MapPane({ isVisible, target }: MapPaneProps) {
  const styles = useStyles();
  const { positions } = useClient();
  useEffect(
    () => (isVisible ? positions.show() : undefined),
    [isVisible, positions],
  );

  return (
    <View style={[styles.pane, !isVisible && styles.hidden]}>
      <MapBoard target={target} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pane: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  hidden: { display: 'none' },
}));
