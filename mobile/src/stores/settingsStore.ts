import { createStore } from 'zustand/vanilla';

export interface Settings {
  theme: 'light' | 'dark' | 'system';
  lowBandwidth: boolean;
  mediaOnMetered: boolean;
  /** The user's preference while on duty. The policy and the permission can override it. */
  shareLocation: boolean;
  coordinateFormat: 'decimal' | 'minutes' | 'usng';
  distanceUnit: 'metric' | 'imperial';
  /** Null until the user toggles it: the window's width decides. */
  sidebarCollapsed: boolean | null;
  notifications: {
    direct: boolean;
    group: boolean;
    broadcast: boolean;
    sound: boolean;
    /** Whether a notification includes the message text. */
    preview: boolean;
  };
}

export const createSettingsStore = () =>
  createStore<Settings>(() => ({
    theme: 'system',
    lowBandwidth: false,
    mediaOnMetered: false,
    shareLocation: true,
    coordinateFormat: 'decimal',
    distanceUnit: 'imperial',
    sidebarCollapsed: null,
    notifications: {
      direct: true,
      group: true,
      broadcast: true,
      sound: true,
      preview: true,
    },
  }));
