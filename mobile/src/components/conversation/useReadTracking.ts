import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useLowBandwidth } from '../../hooks/useLink';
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

/** Loads read receipts when the members change and on each connection, because they are not replayed. */
export function useReceiptSync(conversation: ConversationView) {
  const { presence } = useClient();
  const { id, type, memberIds } = conversation;
  const isLive = useStoreOf('connection', state => state.phase === 'live');
  const isOnServer = useStoreOf('conversations', state => id in state.byId);
  const lowBandwidth = useLowBandwidth();
  const isEnabled =
    isLive && isOnServer && !lowBandwidth && type !== 'broadcast';

  const loadReceipts = useEffectEvent(() =>
    presence.loadReceipts(conversation).catch(noop),
  );
  useEffect(() => {
    if (isEnabled) {
      loadReceipts();
    }
  }, [isEnabled, memberIds]);
}
