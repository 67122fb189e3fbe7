import { compareMessages, type Message } from '@turnout/contract';
import { uniqBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

/** The part of a conversation's history that the device holds. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  /** Whether the newest page has been fetched. Events keep the thread complete from then on. */
  loaded: boolean;
  /** The paging cursor: the `before` message id for the next page, or null if there is none. */
  olderThan: string | null;
}

export const emptyThread: Thread = {
  messages: [],
  loaded: false,
  olderThan: null,
};

export const createThreadsStore = () =>
  createStore<{ byId: Record<string, Thread> }>(() => ({ byId: {} }));

export const withMessages = (
  thread: Thread | undefined,
  messages: Message[],
): Thread => ({
  ...(thread ?? emptyThread),
  messages: uniqBy(
    [...(thread?.messages ?? []), ...messages],
    message => message.id,
  ).sort(compareMessages),
});

/** Keeps the newest `count` messages, and sets `olderThan` so that the rest can be fetched again. */
export function trimThread(thread: Thread, count: number): Thread {
  if (thread.messages.length <= count) {
    return thread;
  }
  const messages = thread.messages.slice(-count);
  const cursorMessage =
    messages.find(m => m.id === thread.olderThan) ?? messages[0];
  return { ...thread, messages, olderThan: cursorMessage?.id ?? null };
}
