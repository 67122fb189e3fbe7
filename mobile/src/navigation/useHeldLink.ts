import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

/**
 * Holds the link that a phone was given until someone has signed in, and for that one sign-in.
 * A browser needs none of this: its address bar holds the link, even across a reload.
 */
export function useHeldLink(admitted: boolean) {
  /** Undefined while the link that started the app is still the latest. */
  const held = useRef<string | null>(undefined);

  useEffect(() => {
    if (admitted) {
      held.current = null;
      return;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      held.current = url;
    });
    return () => subscription.remove();
  }, [admitted]);

  return useCallback(
    () => (held.current === undefined ? Linking.getInitialURL() : held.current),
    [],
  );
}
