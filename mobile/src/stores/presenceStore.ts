import { createStore } from 'zustand/vanilla';

export interface PresenceState {
  /** The conversation on screen. */
  viewing: string | null;
  /** By conversation, the ids of those who are typing. */
  typing: Record<string, string[]>;
  /** By conversation and user, the `seq` that they have read up to. */
  receipts: Record<string, Record<string, number>>;
  /** By conversation and user, the `seq` from which a later member's receipts apply. */
  joinedSeqs: Record<string, Record<string, number>>;
}

export const createPresenceStore = () =>
  createStore<PresenceState>(() => ({
    viewing: null,
    typing: {},
    receipts: {},
    joinedSeqs: {},
  }));
