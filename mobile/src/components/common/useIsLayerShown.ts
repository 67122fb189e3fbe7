import { useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

const urgentLayerCount = createStore(() => 0);

/** False for an ordinary layer that was mounted during an urgent one, until no urgent one is left. */
export function useIsLayerShown(urgent: boolean): boolean {
  const hasUrgentLayer = useStore(urgentLayerCount, count => count > 0);
  const canShow = urgent || !hasUrgentLayer;
  const [isShown, setIsShown] = useState(canShow);
  if (canShow && !isShown) {
    setIsShown(true);
  }

  useLayoutEffect(() => {
    if (urgent) {
      urgentLayerCount.setState(count => count + 1);
      return () => urgentLayerCount.setState(count => count - 1);
    }
  }, [urgent]);

  return isShown;
}
