import { createStore } from 'zustand/vanilla';

/** Duty that this device's user started on it. Nothing is tracked without one. */
export interface Shift {
  orgId: string;
  sharing: boolean;
  /** The newest change to the person's duty that this shift follows from. */
  seenAt: string | null;
}

export const createDutyStore = () =>
  createStore<{ shift: Shift | null }>(() => ({ shift: null }));
