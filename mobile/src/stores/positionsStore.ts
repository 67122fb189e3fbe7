import type { UnitFix } from '@turnout/contract';
import { createStore } from 'zustand/vanilla';

export interface PositionsState {
  /** The organization whose map was last shown. */
  orgId: string | null;
  isMapShown: boolean;
  /** By member slot. A fix keeps its identity until it is replaced. */
  fixes: ReadonlyMap<number, UnitFix>;
}

export const createPositionsStore = () =>
  createStore<PositionsState>(() => ({
    orgId: null,
    isMapShown: false,
    fixes: new Map(),
  }));
