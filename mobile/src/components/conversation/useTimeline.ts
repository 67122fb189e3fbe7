import { useEffect, useMemo } from 'react';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useOwnId } from '../../hooks/useOrg';
import type { ConversationView } from '../../stores/views/conversations';
import { buildTimeline } from './timeline';
import { useReceiptSync } from './useReceiptSync';
import { useThread } from './useThread';
import { useUnreadRange } from './useUnreadRange';

export type Timeline = ReturnType<typeof useTimeline>;

/** The rows of a conversation, which is marked read while it is `visible` and scrolled to its end. */
export function useTimeline(
  conversation: ConversationView,
  visible: boolean,
  isAtEnd: boolean,
) {
  const { conversations } = useClient();
  const { id, unsent, unreadCount } = conversation;
  const ownId = useOwnId();
  const isForeground = useStoreOf('connection', state => state.active);
  const { messages, ...paging } = useThread(conversation);
  const { isLoaded, hasEarlier } = paging;

  const isUnreadLoaded = isLoaded || messages.length >= unreadCount;
  const { unreadRange, clearUnreadRange } = useUnreadRange(
    conversation,
    visible && isForeground && isAtEnd && isUnreadLoaded,
  );
  useReceiptSync(conversation);
  useEffect(
    () => (visible ? conversations.view(id) : undefined),
    [conversations, id, visible],
  );

  const entries = useMemo(() => {
    // A row's day separator and sender name depend on the row before it. The oldest loaded
    // message is withheld until the next page arrives, so that no row changes height then.
    const withheld = isLoaded && hasEarlier ? messages[0] : undefined;
    return buildTimeline({
      messages,
      unsent,
      ownId,
      unreadRange,
      hasEarlier,
    }).filter(({ source }) => source !== withheld);
  }, [messages, unsent, ownId, unreadRange, isLoaded, hasEarlier]);

  return { entries, unreadRange, clearUnreadRange, ...paging };
}
