import { useEffect, useState } from 'react';

/** True once `condition` has held for `delayMs`, so that a quick round trip flashes no warning. */
export function useLasting(condition: boolean, delayMs = 1000): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = condition
      ? setTimeout(() => setLasted(true), delayMs)
      : undefined;
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, delayMs]);
  return condition && lasted;
}
