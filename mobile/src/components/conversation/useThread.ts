import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useLowBandwidth } from '../../hooks/useLink';
import { useOwnId } from '../../hooks/useOrg';
import { emptyThread, withMessages } from '../../stores/threadsStore';
import type { ConversationView } from '../../stores/views/conversations';
import { timelineOf, type UnreadSpan } from './timeline';

/** Marks a conversation read while its end is in sight, and gives what was unread when it last was not. */
function useReading(
  { id, readSeq, lastSeq, unreadCount }: ConversationView,
  inSight: boolean,
) {
  const { conversations } = useClient();
  const waiting = unreadCount > 0 ? { after: readSeq, upTo: lastSeq } : null;
  const [span, setSpan] = useState<UnreadSpan | null>(waiting);
  if (!inSight && waiting && waiting.upTo !== span?.upTo) {
    setSpan(waiting);
  }
  useEffect(() => {
    if (inSight && unreadCount > 0) {
      conversations.markRead(id);
    }
  }, [conversations, id, inSight, unreadCount, lastSeq]);
  return span;
}

/** A conversation's messages, kept loaded and marked read for as long as it is on screen. */
export function useThread(
  conversation: ConversationView,
  visible: boolean,
  atEnd: boolean,
) {
  const { conversations, presence } = useClient();
  const { id, unsent, lastMessage } = conversation;
  const ownId = useOwnId();
  const thread = useStoreOf('threads', state => state.byId[id] ?? emptyThread);
  const live = useStoreOf('connection', state => state.phase === 'live');
  const active = useStoreOf('connection', state => state.active);
  const onServer = useStoreOf('conversations', state => id in state.byId);
  const lowBandwidth = useLowBandwidth();
  const {
    mutate: load,
    isPending,
    error,
  } = useMutation({ mutationFn: () => conversations.loadMore(id) });

  useEffect(
    () => (visible ? conversations.view(id) : undefined),
    [conversations, id, visible],
  );

  const wanted = live && onServer && !thread.loaded && !isPending && !error;
  const retry = useEffectEvent(() => error && load());
  useEffect(() => (wanted ? load() : undefined), [wanted, load]);
  useEffect(() => {
    if (live) {
      retry();
    }
  }, [live]);

  const showsReceipts =
    live && onServer && !lowBandwidth && conversation.type !== 'broadcast';
  const loadReceipts = useEffectEvent(() =>
    presence.loadReceipts(conversation).catch(noop),
  );
  useEffect(() => {
    if (showsReceipts) {
      loadReceipts();
    }
  }, [showsReceipts]);

  // With no history on the device, the list's own copy of the last message can still be read.
  const { messages } = useMemo(
    () =>
      thread.loaded || !lastMessage
        ? thread
        : withMessages(thread, [lastMessage]),
    [thread, lastMessage],
  );
  const whole = thread.loaded || !lastMessage;
  const holdsUnread = whole || messages.length >= conversation.unreadCount;
  const unread = useReading(
    conversation,
    visible && active && atEnd && holdsUnread,
  );
  const hasEarlier = !whole || thread.olderThan !== null;

  return {
    entries: useMemo(
      () => timelineOf(messages, unsent, ownId, unread),
      [messages, unsent, ownId, unread],
    ),
    hasEarlier,
    failed: error !== null,
    loadEarlier() {
      if (hasEarlier && !isPending) {
        load();
      }
    },
  };
}
