import { createStore } from 'zustand/vanilla';

/** Duty that this device's user started on it. Nothing is tracked without one. */
export interface Shift {
  orgId: string;
  sharing: boolean;
  /** The latest `changedAt` that this device had seen. A later one means a change made elsewhere. */
  seenAt: string | null;
}

export const createDutyStore = () =>
  createStore<{ shift: Shift | null }>(() => ({ shift: null }));
