import { useWindowDimensions } from 'react-native';

const largeFontScale = 1.5;

/** Whether the system's font scale leaves no room for decoration beside text. */
export const useHasLargeText = (): boolean =>
  useWindowDimensions().fontScale >= largeFontScale;
