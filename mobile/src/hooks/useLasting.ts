import { useEffect, useState } from 'react';

const briefMs = 1000;

/** True once a condition has held for a moment, so that a quick round trip flashes no warning. */
export function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = condition
      ? setTimeout(() => setLasted(true), briefMs)
      : undefined;
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return condition && lasted;
}
