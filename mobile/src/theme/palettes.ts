export type Tone = 'primary' | 'danger' | 'warning' | 'success' | 'neutral';

export interface ToneColors {
  /** A fill that carries `onSolid` text. */
  solid: string;
  onSolid: string;
  /** A pale fill that carries `text`. */
  tint: string;
  /** Readable on `tint` and on every surface. */
  text: string;
  /** For stripes and dots, never for text. */
  mark: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  /** A strip or well inside a card. */
  inset: string;
  selected: string;
  border: string;
  /** The edge of something that takes input. */
  outline: string;
  text: string;
  muted: string;
  hero: string;
  onHero: string;
  onHeroMuted: string;
  heroInset: string;
  scrim: string;
  hover: string;
  pressed: string;
}

export const white = '#FFFFFF';
export const black = '#000000';
const ink = '#0F172A';

const shared = {
  onHero: white,
  onHeroMuted: '#BFDBFE',
  heroInset: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

export const lightPalette: Palette = {
  ...shared,
  page: '#F8FAFC',
  card: white,
  inset: '#F1F5F9',
  selected: '#EFF6FF',
  border: '#E2E8F0',
  outline: '#8491A5',
  text: ink,
  muted: '#556479',
  hero: '#1E3A8A',
  hover: 'rgba(15, 23, 42, 0.05)',
  pressed: 'rgba(15, 23, 42, 0.14)',
  primary: {
    solid: '#2563EB',
    onSolid: white,
    tint: '#DBEAFE',
    text: '#1D4ED8',
    mark: '#3B82F6',
  },
  danger: {
    solid: '#DC2626',
    onSolid: white,
    tint: '#FEE2E2',
    text: '#B91C1C',
    mark: '#DC2626',
  },
  warning: {
    solid: '#C2410C',
    onSolid: white,
    tint: '#FFEDD5',
    text: '#9A3412',
    mark: '#F97316',
  },
  success: {
    solid: '#047857',
    onSolid: white,
    tint: '#D1FAE5',
    text: '#046C4E',
    mark: '#10B981',
  },
  neutral: {
    solid: '#475569',
    onSolid: white,
    tint: '#E2E8F0',
    text: '#475569',
    mark: '#94A3B8',
  },
};

export const darkPalette: Palette = {
  ...shared,
  page: ink,
  card: '#1E293B',
  inset: '#28354A',
  selected: '#1B3055',
  border: '#334155',
  outline: '#6B7C95',
  text: '#F8FAFC',
  muted: '#A8B6CA',
  hero: '#172C6B',
  hover: 'rgba(255, 255, 255, 0.06)',
  pressed: 'rgba(255, 255, 255, 0.16)',
  primary: {
    solid: '#60A5FA',
    onSolid: ink,
    tint: '#1C3663',
    text: '#93C5FD',
    mark: '#60A5FA',
  },
  danger: {
    solid: '#DC2626',
    onSolid: white,
    tint: '#4C1D24',
    text: '#FCA5A5',
    mark: '#F87171',
  },
  warning: {
    solid: '#FB923C',
    onSolid: ink,
    tint: '#472A16',
    text: '#FDBA74',
    mark: '#FB923C',
  },
  success: {
    solid: '#34D399',
    onSolid: ink,
    tint: '#0F3F36',
    text: '#6EE7B7',
    mark: '#34D399',
  },
  neutral: {
    solid: '#94A3B8',
    onSolid: ink,
    tint: '#334155',
    text: '#CBD5E1',
    mark: '#64748B',
  },
};
