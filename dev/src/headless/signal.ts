/** A value that can be set from outside and listened to. */
export function createSignal<Value>(initial: Value) {
  const listeners = new Set<(value: Value) => void>();
  let value = initial;
  return {
    get: () => value,
    set(next: Value) {
      value = next;
      [...listeners].forEach(listener => listener(next));
    },
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    isHeard: () => listeners.size > 0,
  };
}
