import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { emptyThread, withMessages } from '../../stores/threadsStore';
import type { ConversationView } from '../../stores/views/conversations';

/** A conversation's messages on this device. The newest page loads as soon as the link allows. */
export function useThread({ id, orgId, lastMessage }: ConversationView) {
  const { conversations } = useClient();
  const thread = useStoreOf('threads', state => state.byId[id] ?? emptyThread);
  const phase = useStoreOf('connection', state => state.phase);
  const isInSnapshot = useStoreOf(
    'directory',
    state => !!state.byOrg[orgId]?.cursor.page,
  );
  // History waits for missed events, but not for the unit list, which can take minutes.
  const isReady = phase === 'live' || (phase === 'syncing' && isInSnapshot);
  const isOnServer = useStoreOf('conversations', state => id in state.byId);
  const { mutate, reset, isPending, isError } = useMutation({
    mutationFn: () => conversations.loadMore(id),
  });

  const isLoaded = thread.loaded || !lastMessage;
  const hasEarlier = !isLoaded || thread.olderThan !== null;
  const canLoad =
    isReady &&
    isOnServer &&
    (hasEarlier || !thread.loaded) &&
    !isPending &&
    !isError;
  const loadPage = useCallback(() => {
    if (canLoad) {
      mutate();
    }
  }, [canLoad, mutate]);

  useEffect(() => {
    if (!thread.loaded) {
      loadPage();
    }
  }, [thread.loaded, loadPage]);

  // Clearing the error while the link is down makes the request repeat on reconnect.
  useEffect(() => {
    if (!isReady && isError) {
      reset();
    }
  }, [isReady, isError, reset]);

  // Until the newest page loads, the conversation's own copy of its last message is shown.
  const { messages } = useMemo(
    () =>
      thread.loaded || !lastMessage
        ? thread
        : withMessages(thread, [lastMessage]),
    [thread, lastMessage],
  );

  return {
    messages,
    isLoaded,
    hasEarlier,
    isError,
    /** Does nothing while a request is pending or after one has failed. */
    loadPage,
    retry: () => mutate(),
  };
}
