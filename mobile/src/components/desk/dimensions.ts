export const topBarHeight = 72;

export const sidebarWidth = { expanded: 256, collapsed: 80 } as const;

/** Window widths, in dp, from which the desk shows more. */
export const breakpoints = {
  /** Secondary table columns, and a form beside its table. */
  medium: 1240,
  /** The expanded sidebar, by default. */
  large: 1600,
} as const;
