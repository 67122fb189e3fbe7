import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export interface Theme {
  dark: boolean;
  colors: Palette;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: { dark: false, colors: lightPalette },
  dark: { dark: true, colors: darkPalette },
};

export const ThemeContext = createContext(themes.light);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that gives these styles in the present theme. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (
    colors: Palette,
  ) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheetFor = memoize((colors: Palette) =>
    StyleSheet.create<T>(build(colors)),
  );
  return function useStyles() {
    return sheetFor(useTheme().colors);
  };
}
