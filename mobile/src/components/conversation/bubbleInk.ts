import type { Palette } from '../../theme';
import type { Entry } from './timeline';

/** The colours of a bubble and of what lies in it. */
export interface Ink {
  fill: string;
  edge: string;
  text: string;
  quiet: string;
  link: string;
}

export function inkFor({ own, critical, source }: Entry, colors: Palette): Ink {
  const { danger, primary } = colors;
  if (critical || source.state === 'failed') {
    return {
      fill: danger.tint,
      edge: critical ? danger.mark : danger.tint,
      text: critical ? colors.text : danger.text,
      quiet: danger.text,
      link: danger.text,
    };
  }
  if (!own) {
    return {
      fill: colors.card,
      edge: colors.border,
      text: colors.text,
      quiet: colors.muted,
      link: primary.text,
    };
  }
  if (source.state !== 'sent') {
    return {
      fill: primary.tint,
      edge: primary.tint,
      text: colors.text,
      quiet: primary.text,
      link: primary.text,
    };
  }
  const { solid, onSolid } = primary;
  return {
    fill: solid,
    edge: solid,
    text: onSolid,
    quiet: onSolid,
    link: onSolid,
  };
}
