import { useState } from 'react';

/**
 * A React key that remounts the message list when rows are prepended while it is at its end.
 * FlashList adds their height to its scroll offset even if the list was too short to scroll,
 * and then reports the wrong rows as visible.
 */
export function useListKey(firstRowKey: string | undefined, isAtEnd: boolean) {
  const [state, setState] = useState({ firstRowKey, listKey: firstRowKey });
  if (state.firstRowKey !== firstRowKey) {
    setState({ firstRowKey, listKey: isAtEnd ? firstRowKey : state.listKey });
  }
  return state.listKey;
}
