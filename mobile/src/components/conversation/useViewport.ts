import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isDeferred, type Entry, type UnreadRange } from './timeline';
import type { Timeline } from './useTimeline';

/** Rows above the viewport that the user should know of. */
export interface JumpTarget {
  kind: 'unread' | 'unsent';
  count: number;
  index: number;
}

/** Tracks which rows of `timeline` are above the list's viewport. */
export function useViewport(
  { entries, unreadRange, isLoaded }: Timeline,
  listKey: string | undefined,
) {
  // A key, because indexes shift when an earlier page loads.
  const [topKey, setTopKey] = useState<string | null>(null);
  const [unseenRange, setUnseenRange] = useState<UnreadRange | null>(null);
  const seenRange = useRef<UnreadRange | null>(null);
  const mountedListKey = useRef(listKey);
  useEffect(() => {
    mountedListKey.current = listKey;
  }, [listKey]);

  const topIndex = entries.findIndex(({ key }) => key === topKey);
  // -1 while the first unread message is in a page that is not loaded.
  const unreadIndex = entries.findIndex(({ startsUnread }) => startsUnread);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Entry>[] }) => {
      const [top] = viewableItems;
      // A list that was replaced can still report its rows after it unmounts.
      if (listKey !== mountedListKey.current || !top || top.index === null) {
        return;
      }
      if (viewableItems.some(({ index }) => index === unreadIndex)) {
        seenRange.current = unreadRange;
      }
      const isLineAbove = unreadIndex < 0 ? isLoaded : unreadIndex < top.index;
      const isSeen = seenRange.current === unreadRange;
      setUnseenRange(isLineAbove && !isSeen ? unreadRange : null);
      setTopKey(top.key);
    },
    [listKey, unreadIndex, unreadRange, isLoaded],
  );

  function findJumpTarget(): JumpTarget | null {
    if (topIndex <= 0) {
      return null;
    }
    if (unreadRange && unreadRange === unseenRange) {
      const index = Math.max(unreadIndex, 0);
      return { kind: 'unread', count: unreadRange.count, index };
    }
    const above = entries.slice(0, topIndex);
    const count = above.filter(isDeferred).length;
    return count > 0
      ? { kind: 'unsent', count, index: above.findIndex(isDeferred) }
      : null;
  }

  return {
    isAtStart: topIndex === 0,
    jumpTarget: findJumpTarget(),
    onViewableItemsChanged,
  };
}
