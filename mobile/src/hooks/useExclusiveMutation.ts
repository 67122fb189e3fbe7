import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * `useMutation`, except that `mutate` does nothing while a call is pending. `isPending` cannot
 * guard that: a busy JS thread delivers both presses of a double tap before the next render.
 */
export function useExclusiveMutation<Variables = void>(
  options: Omit<UseMutationOptions<unknown, Error, Variables>, 'onSettled'>,
) {
  const isLocked = useRef(false);
  const mutation = useMutation({
    ...options,
    onSettled() {
      isLocked.current = false;
    },
  });

  function mutate(variables: Variables) {
    if (!isLocked.current) {
      isLocked.current = true;
      mutation.mutate(variables);
    }
  }

  const { isPending, isSuccess, error } = mutation;
  return { mutate, isPending, isSuccess, error };
}
