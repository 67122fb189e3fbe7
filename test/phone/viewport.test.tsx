import { act, renderHook } from '@testing-library/react-native';
import { useViewport } from '@turnout/mobile/src/components/conversation/useViewport';

const unreadRange = { afterSeq: 0, lastSeq: 2, count: 2 };
const first = { key: 'first', startsUnread: true };
const last = { key: 'last' };

test('the new-messages button survives a late report from the list that was replaced', () => {
  const { result, rerender } = renderHook(
    timeline => useViewport(timeline, timeline.entries[0].key),
    { initialProps: { entries: [last], unreadRange, isLoaded: false } },
  );
  const reportFromOldList = result.current.onViewableItemsChanged;
  rerender({ entries: [first, last], unreadRange, isLoaded: true });
  const reportFromNewList = result.current.onViewableItemsChanged;

  act(() => reportFromNewList({ viewableItems: [{ key: 'last', index: 1 }] }));
  act(() => reportFromOldList({ viewableItems: [{ key: 'last', index: 0 }] }));

  expect(result.current.jumpTarget).toEqual({
    kind: 'unread',
    count: 2,
    index: 0,
  });
});
