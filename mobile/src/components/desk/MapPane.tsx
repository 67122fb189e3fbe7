import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClient } from '../../hooks/useClient';
import type { Selection } from '../../hooks/useUnitBoard';
import { themedStyles } from '../../theme';
import { MapBoard } from '../map/MapBoard';
import { SkipLink } from './SkipLink';

interface MapPaneProps {
  /** A hidden pane keeps its camera, filter and selection, but receives no positions. */
  isVisible: boolean;
  target: Selection | null;
  /** Moves keyboard focus past the pane's rows and markers. */
  onSkip(): void;
}

export function MapPane({ isVisible, target, onSkip }: MapPaneProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { positions } = useClient();
  useEffect(
    () => (isVisible ? positions.show() : undefined),
    [isVisible, positions],
  );

  return (
    <View style={[styles.pane, !isVisible && styles.hidden]}>
      <SkipLink label={t('desk.skipToComms')} onPress={onSkip} />
      <MapBoard target={target} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pane: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  hidden: { display: 'none' },
}));
