import { useEffect, useEffectEvent, useState } from 'react';

const progressIntervalMs = 40;

/**
 * Calls `onComplete` once `durationMs` has passed between `start` and `cancel`.
 * `progress` runs from 0 to 1 meanwhile, and is otherwise null.
 */
export function useHold(durationMs: number, onComplete: () => void) {
  const [progress, setProgress] = useState<number | null>(null);
  const isHolding = progress !== null;
  const complete = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isHolding) {
      return;
    }
    const startedAt = Date.now();
    const interval = setInterval(() => {
      const elapsedMs = Date.now() - startedAt;
      setProgress(current =>
        current === null ? null : elapsedMs / durationMs,
      );
    }, progressIntervalMs);
    const timeout = setTimeout(() => {
      setProgress(null);
      complete();
    }, durationMs);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
    };
  }, [isHolding, durationMs]);

  return {
    progress,
    start: () => setProgress(0),
    cancel: () => setProgress(null),
  };
}
