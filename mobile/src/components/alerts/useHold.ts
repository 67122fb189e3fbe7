import { useEffect, useEffectEvent, useState } from 'react';

const stepMs = 40;

/** Runs `onHeld` once something has been held for this long. `share` is null while nothing holds it. */
export function useHold(holdMs: number, onHeld: () => void) {
  const [share, setShare] = useState<number | null>(null);
  const holding = share !== null;
  const complete = useEffectEvent(onHeld);

  useEffect(() => {
    if (!holding) {
      return;
    }
    const progress = setInterval(
      () =>
        setShare(was =>
          was === null ? null : Math.min(1, was + stepMs / holdMs),
        ),
      stepMs,
    );
    const end = setTimeout(() => {
      setShare(null);
      complete();
    }, holdMs);
    return () => {
      clearInterval(progress);
      clearTimeout(end);
    };
  }, [holding, holdMs]);

  return { share, start: () => setShare(0), release: () => setShare(null) };
}
