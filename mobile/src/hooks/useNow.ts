import { useEffect, useReducer } from 'react';
import { useClient, useStoreOf } from './useClient';

/** The server's time at this render. It renders again this often while the app is in front. */
export function useNow(everyMs = 15_000): number {
  const active = useStoreOf('connection', state => state.active);
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = active ? setInterval(tick, everyMs) : undefined;
    return () => clearInterval(interval);
  }, [active, everyMs]);
  return useClient().clock.now();
}
