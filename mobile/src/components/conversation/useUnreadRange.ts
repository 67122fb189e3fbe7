import { useEffect, useState } from 'react';
import { useClient } from '../../hooks/useClient';
import type { ConversationView } from '../../stores/views/conversations';
import type { UnreadRange } from './timeline';

/**
 * Marks a conversation read while `isReading`. The returned range is what was unread when
 * reading began, and is kept afterwards for the new-messages line.
 */
export function useUnreadRange(
  { id, readSeq, lastSeq, unreadCount }: ConversationView,
  isReading: boolean,
) {
  const { conversations } = useClient();
  const currentRange =
    unreadCount > 0 ? { afterSeq: readSeq, lastSeq, count: unreadCount } : null;
  const [unreadRange, setUnreadRange] = useState<UnreadRange | null>(
    currentRange,
  );
  if (!isReading && currentRange && lastSeq !== unreadRange?.lastSeq) {
    setUnreadRange(currentRange);
  }

  useEffect(() => {
    if (isReading && unreadCount > 0) {
      conversations.markRead(id);
    }
  }, [conversations, id, isReading, unreadCount, lastSeq]);

  return { unreadRange, clearUnreadRange: () => setUnreadRange(null) };
}
