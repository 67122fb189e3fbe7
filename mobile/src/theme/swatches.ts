import { black, white } from './palettes';

/** Colours for agencies and avatars. Each carries white text in either theme. */
export const swatches = {
  red: '#DC2626',
  blue: '#2563EB',
  green: '#047857',
  orange: '#C2410C',
  purple: '#7C3AED',
  teal: '#0E7490',
  pink: '#BE185D',
  gold: '#A16207',
  navy: '#1E40AF',
  slate: '#475569',
} as const;

/** The same swatch each time for the same name or id. */
export function swatchFor(key: string): string {
  const all = Object.values(swatches);
  const hash = [...key].reduce(
    (sum, char) => (sum * 31 + char.charCodeAt(0)) % 65_521,
    0,
  );
  return all[hash % all.length] ?? swatches.blue;
}

function luminance(hex: string): number {
  const channel = (at: number) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** WCAG's contrast ratio of two #RRGGBB colours. */
export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Text that is readable on any #RRGGBB colour, such as one that an admin typed. */
export const textOn = (background: string): string =>
  contrast(background, white) >= 4.5 ? white : black;
