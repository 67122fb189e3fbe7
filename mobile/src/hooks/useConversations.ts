import { sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import {
  conversationListOf,
  conversationViewOf,
} from '../stores/views/conversations';
import { useStoreOf } from './useClient';
import { useActiveOrgId } from './useOrg';

/** The active organization's, last activity first. */
export function useConversationList() {
  const conversations = useStoreOf('conversations', state => state);
  const outbox = useStoreOf('outbox', state => state.items);
  const orgId = useActiveOrgId();
  return useMemo(
    () => conversationListOf(conversations, outbox, orgId),
    [conversations, outbox, orgId],
  );
}

export const useUnreadCount = () =>
  sumBy(useConversationList(), each => (each.muted ? 0 : each.unreadCount));

export function useConversation(id: string) {
  const held = useStoreOf('conversations', s => s.byId[id] ?? s.unopened[id]);
  const outbox = useStoreOf('outbox', state => state.items);
  return useMemo(
    () => held && conversationViewOf(held, outbox),
    [held, outbox],
  );
}
