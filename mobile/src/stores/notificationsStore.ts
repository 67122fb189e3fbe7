import { createStore } from 'zustand/vanilla';
import type { NotificationTarget } from '../device/push';
import type { ReadinessReport } from '../device/readiness';

export interface NotificationsState {
  /** A tap that navigation has yet to follow. */
  tap: NotificationTarget | null;
  readiness: ReadinessReport;
}

export const createNotificationsStore = () =>
  createStore<NotificationsState>(() => ({ tap: null, readiness: {} }));
