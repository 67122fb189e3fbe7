import type { Fix } from '@turnout/contract';
import { createStore } from 'zustand/vanilla';
import type { LocationPermission } from '../device/location';

export interface LocationState {
  permission: LocationPermission;
  /** This device's latest fix, dated by the server's clock. Never stored. */
  fix: Fix | null;
}

export const createLocationStore = () =>
  createStore<LocationState>(() => ({ permission: 'unasked', fix: null }));

export const canLocate = (permission: LocationPermission) =>
  permission === 'precise' || permission === 'approximate';
