import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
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

/** A release is projected this far ahead at its velocity to choose the snap point. */
const projectionSec = 0.15;

interface UnitDrawerProps {
  board: UnitBoard;
  /** Heights in ascending order. */
  snapPoints: number[];
  snapIndex: number;
  isHidden: boolean;
  onSnap(snapIndex: number): void;
}

export function UnitDrawer({
  board,
  snapPoints,
  snapIndex,
  isHidden,
  onSnap,
}: UnitDrawerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const snapHeight = snapPoints[snapIndex] ?? handleHeight;
  const isExpanded = snapIndex === snapPoints.length - 1;
  const height = useSharedValue(snapHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  useEffect(() => height.set(withTiming(snapHeight)), [height, snapHeight]);

  const drag = usePanGesture({
    activeOffsetY: [-6, 6],
    onUpdate: ({ changeY }) => {
      'worklet';
      height.set(
        clamp(
          height.get() - changeY,
          Math.min(...snapPoints),
          Math.max(...snapPoints),
        ),
      );
    },
    onDeactivate: ({ velocityY }) => {
      'worklet';
      const projected = height.get() - velocityY * projectionSec;
      const distances = snapPoints.map(each => Math.abs(each - projected));
      const nearest = distances.indexOf(Math.min(...distances));
      height.set(withTiming(snapPoints[nearest] ?? snapHeight));
      scheduleOnRN(onSnap, nearest);
    },
  });

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[styles.drawer, isHidden && styles.hidden, heightStyle]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.handle}>
          <View style={styles.grip} />
          <ListHeading board={board}>
            <IconButton
              icon={isExpanded ? 'expand-more' : 'expand-less'}
              label={t(isExpanded ? 'map.list.lower' : 'map.list.raise')}
              onPress={() => onSnap(isExpanded ? 0 : snapIndex + 1)}
            />
          </ListHeading>
        </View>
      </GestureDetector>
      <UnitList board={board} />
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  hidden: Platform.select({
    // Also takes the rows out of the tab order.
    web: { display: 'none' },
    // Rows without layout measure 0, and the native list would mount all of them.
    default: { opacity: 0, pointerEvents: 'none' },
  }),
  drawer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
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
