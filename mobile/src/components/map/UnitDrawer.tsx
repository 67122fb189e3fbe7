import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { UnitBoard } from '../../hooks/useUnitBoard';
import { radius, themedStyles } from '../../theme';
import { IconButton } from '../common';
import { ListHeading } from './ListHeading';
import { UnitList } from './UnitList';

export const handleHeight = 60;

/** A flick carries on for this long before the nearest stop is chosen. */
const coastSec = 0.15;

interface UnitDrawerProps {
  board: UnitBoard;
  /** The heights that it rests at, lowest first. */
  stops: number[];
  stop: number;
  onStop(stop: number): void;
}

export function UnitDrawer({ board, stops, stop, onStop }: UnitDrawerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const resting = stops[stop] ?? handleHeight;
  const height = useSharedValue(resting);
  const sized = useAnimatedStyle(() => ({ height: height.get() }));
  useEffect(() => height.set(withTiming(resting)), [height, resting]);

  const drag = usePanGesture({
    activeOffsetY: [-6, 6],
    onUpdate: ({ changeY }) => {
      'worklet';
      height.set(
        clamp(height.get() - changeY, Math.min(...stops), Math.max(...stops)),
      );
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const aim = height.get() - velocityY * coastSec;
      const misses = stops.map(each => Math.abs(each - aim));
      const nearest = misses.indexOf(Math.min(...misses));
      height.set(withTiming(stops[nearest] ?? resting));
      scheduleOnRN(onStop, nearest);
    },
  });

  return (
    <Animated.View style={[styles.drawer, sized]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.handle}>
          <View style={styles.grip} />
          <ListHeading board={board}>
            <IconButton
              icon="expand-more"
              label={t('map.list.lower')}
              disabled={stop === 0}
              onPress={() => onStop(stop - 1)}
            />
            <IconButton
              icon="expand-less"
              label={t('map.list.raise')}
              disabled={stop === stops.length - 1}
              onPress={() => onStop(stop + 1)}
            />
          </ListHeading>
        </View>
      </GestureDetector>
      <UnitList board={board} />
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  drawer: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 10px ${colors.pressed}`,
  },
  handle: { minHeight: handleHeight, paddingTop: 6 },
  grip: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.neutral.mark,
  },
}));
