import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` after each render in which `value` changed, but not after the first render. */
export function useChangeEffect<Value>(
  value: Value,
  onChange: (previous: Value) => void,
): void {
  const previous = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (value !== previous.current) {
      handleChange(previous.current);
      previous.current = value;
    }
  }, [value]);
}
