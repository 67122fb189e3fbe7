import { isOpenFor } from '@turnout/contract';
import type { StateOf, Stores } from '../../stores';
import { trimThread } from '../../stores/threadsStore';

/** Saved atomically, so that the directory's cursors match the other stores. */
export type Cache = {
  [Name in 'directory' | 'conversations' | 'threads' | 'alerts']: StateOf<Name>;
};

const maxCachedThreads = 30;
const maxCachedMessages = 50;
const closedAlertRetentionMs = 24 * 3600_000;

/** Selects the server state that is kept for an offline launch. */
export function buildCache(stores: Stores, now: number): Cache {
  const conversations = stores.conversations.getState();
  const getLastMessageTime = (id: string) =>
    Date.parse(conversations.byId[id]?.lastMessageAt ?? '') || 0;
  const threads = Object.entries(stores.threads.getState().byId)
    .sort(([a], [b]) => getLastMessageTime(b) - getLastMessageTime(a))
    .slice(0, maxCachedThreads)
    .map(
      ([id, thread]) => [id, trimThread(thread, maxCachedMessages)] as const,
    );
  const alerts = Object.entries(stores.alerts.getState().byId).filter(
    ([, alert]) =>
      isOpenFor(alert) ||
      now - Date.parse(alert.sentAt) < closedAlertRetentionMs,
  );
  return {
    directory: stores.directory.getState(),
    conversations,
    threads: { byId: Object.fromEntries(threads) },
    alerts: { byId: Object.fromEntries(alerts), testing: false },
  };
}

export function restoreCache(stores: Stores, cache: Cache) {
  stores.directory.setState(cache.directory);
  stores.conversations.setState(cache.conversations);
  stores.threads.setState(cache.threads);
  stores.alerts.setState(cache.alerts);
}
