import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useChangeEffect } from '../../hooks/useChangeEffect';

/** A list is at its end while it is within this fraction of its height from it. */
const endThreshold = 0.2;

/** Scroll offsets and sizes are rounded separately. */
const roundingTolerance = 2;

/**
 * Keeps a list at its end until the user scrolls up. It replaces FlashList's
 * `autoscrollToBottomThreshold`, which on every platform stops following once the content grows
 * by more than the threshold between two scrolls, as in a burst of messages.
 */
export function useFollowEnd(scrollToEnd: () => void, visible: boolean) {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const previousOffset = useRef(Infinity);
  const isScrollingUp = useRef(false);

  function followEnd() {
    if (visible && isAtEnd) {
      scrollToEnd();
    }
  }
  // A covered screen cannot scroll.
  useChangeEffect(visible, followEnd);

  /** Only scrolling up leaves the end. Content that grows below the viewport does not. */
  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - offset;
    if (offset !== previousOffset.current) {
      isScrollingUp.current =
        offset < previousOffset.current && distanceToEnd > roundingTolerance;
    }
    if (distanceToEnd <= layoutMeasurement.height * endThreshold) {
      setIsAtEnd(true);
    } else if (offset < previousOffset.current) {
      setIsAtEnd(false);
    }
    previousOffset.current = offset;
  }

  /** Scrolling up also changes the content size, because earlier rows are measured as they mount. */
  function onContentSizeChange() {
    if (!isScrollingUp.current) {
      followEnd();
    }
  }

  return { isAtEnd, followEnd, onScroll, onContentSizeChange };
}
