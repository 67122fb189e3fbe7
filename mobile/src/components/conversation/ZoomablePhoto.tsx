import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useMeasured } from '../../hooks/useMeasured';

const maxScale = 5;
const doubleTapScale = 2.5;

/** Stops a drag where the enlarged picture's edge meets the frame's. */
function inFrame(offset: number, length: number, scale: number) {
  'worklet';
  const slack = (length * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

/** A picture that fills its parent, and follows a pinch, a drag and a double tap. */
export function ZoomablePhoto({ uri, label }: { uri: string; label: string }) {
  const [{ width, height }, onLayout] = useMeasured();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, maxScale));
    },
  });
  const drag = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      x.set(inFrame(x.get() + changeX, width, scale.get()));
      y.set(inFrame(y.get() + changeY, height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : doubleTapScale));
    },
  });
  const gestures = useSimultaneousGestures(pinch, drag, doubleTap);
  const zoomed = useAnimatedStyle(() => ({
    transform: [
      { translateX: inFrame(x.get(), width, scale.get()) },
      { translateY: inFrame(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    // Android draws a modal in a window of its own, outside the app's gesture root.
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} onLayout={onLayout} style={styles.frame}>
          <Animated.View style={[styles.frame, zoomed]}>
            <Image
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.frame}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
