import type { TextStyle } from 'react-native';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radius = { sm: 8, md: 12, lg: 16, sheet: 30, round: 999 } as const;

export const size = {
  /** The smallest thing that a gloved thumb can hit. */
  touch: 48,
  control: 52,
  header: 56,
  dialog: 400,
  form: 480,
  /** The widest that a column of content grows. */
  readable: 720,
} as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  button: {
    fontSize: 16,
    lineHeight: 20,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Limits on the system's font scale. */
export const maxFontScale = { content: 2, title: 1.5, fixed: 1.4 } as const;

export const shadow = {
  sm: { boxShadow: '0 2px 4px rgba(15, 23, 42, 0.08)' },
  md: { boxShadow: '0 4px 8px rgba(15, 23, 42, 0.12)' },
  lg: { boxShadow: '0 8px 12px rgba(15, 23, 42, 0.16)' },
} as const;

/** Centres content at a readable width on wide windows. */
export const readableColumn = {
  width: '100%',
  maxWidth: size.readable,
  alignSelf: 'center',
} as const;
