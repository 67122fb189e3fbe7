export * from './palettes';
export * from './swatches';
export * from './tokens';
export * from './useTheme';
