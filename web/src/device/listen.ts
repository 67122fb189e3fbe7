import type { Unsubscribe } from '@turnout/mobile/src/device/unsubscribe';

/** Everything that `add` listens to with these options ends together. */
export function listen(
  add: (options: { signal: AbortSignal; capture: true }) => void,
): Unsubscribe {
  const controller = new AbortController();
  add({ signal: controller.signal, capture: true });
  return () => controller.abort();
}
