import { createStore } from 'zustand/vanilla';

export interface Settings {
  theme: 'light' | 'dark' | 'system';
  lowBandwidth: boolean;
  mediaOnMetered: boolean;
  /** The user's wish while on duty. Policy and the permission may overrule it. */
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
    /** Whether a notification shows the message's words. */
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
