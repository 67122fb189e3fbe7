import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and the `onLayout` that measures it. A hidden view keeps its last size. */
export function useMeasured() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };
  return [size, onLayout] as const;
}
