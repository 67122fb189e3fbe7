import { createStore } from 'zustand/vanilla';

/** Unsent text, by conversation id or by the name of the form that holds it. */
export const createDraftsStore = () =>
  createStore<{ byId: Record<string, string> }>(() => ({ byId: {} }));
