import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { useClient } from '../../hooks/useClient';
import { ageTickMs, useIsMapVisible } from '../../hooks/useFixes';

const TickContext = createContext(0);

/**
 * Keeps the ages in the rows beneath it current. Each tick is a transition, so that it delays no
 * frame of a gesture, and passes through a context, because FlashList cannot render in a transition.
 */
export function RowClock({ children }: PropsWithChildren) {
  const isMapVisible = useIsMapVisible();
  const [tickCount, setTickCount] = useState(0);
  useEffect(() => {
    if (!isMapVisible) {
      return;
    }
    const tick = () => startTransition(() => setTickCount(count => count + 1));
    tick();
    const interval = setInterval(tick, ageTickMs);
    return () => clearInterval(interval);
  }, [isMapVisible]);
  return <TickContext value={tickCount}>{children}</TickContext>;
}

/** The server's time at this render. Renders again on each tick of the enclosing `RowClock`. */
export function useRowClock(): number {
  useContext(TickContext);
  return useClient().clock.now();
}
