import {
  darkPalette,
  lightPalette,
  white,
} from '@turnout/mobile/src/theme/palettes';
import { contrast, swatches, textOn } from '@turnout/mobile/src/theme/swatches';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('contrast gives the ratios that WCAG defines', () => {
  expect(contrast('#000000', white)).toBeCloseTo(21);
  expect(contrast(white, '#767676')).toBeCloseTo(4.54);
});

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('all text is readable on all that it can lie on, in %s', (_, colors) => {
  const tones = [
    colors.primary,
    colors.danger,
    colors.warning,
    colors.success,
    colors.neutral,
  ];
  const surfaces = [colors.page, colors.card, colors.inset, colors.selected];
  const texts = [colors.text, colors.muted, ...tones.map(tone => tone.text)];
  const pairs = [
    ...texts.flatMap(text => surfaces.map(on => ({ text, on }))),
    ...tones.flatMap(tone => [
      { text: tone.onSolid, on: tone.solid },
      ...[tone.text, colors.text, colors.muted].map(text => ({
        text,
        on: tone.tint,
      })),
    ]),
    { text: colors.onHeroMuted, on: colors.hero },
    ...Object.values(swatches).map(on => ({ text: white, on })),
  ];
  expect(pairs.filter(({ text, on }) => contrast(text, on) < 4.5)).toEqual([]);
});

test('any colour that an admin types gets readable text', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), value => {
      const color = `#${value.toString(16).padStart(6, '0')}`;
      expect(contrast(textOn(color), color)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1, numRuns: 500 },
  );
});
