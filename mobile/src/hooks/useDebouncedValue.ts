import { useEffect, useState } from 'react';

/**
 * `value`, once it has been unchanged for `delayMs`. Use this for a FlashList's data instead of
 * `useDeferredValue`: the list mutates state during render, and crashes after a discarded one.
 */
export function useDebouncedValue<Value>(value: Value, delayMs = 120): Value {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debounced;
}
