import { createContext, useContext } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import type { Selection } from './useUnitBoard';

const minWindowWidth = 900;
/** Excludes phones in landscape, which can be wider than `minWindowWidth`. */
const minScreenSide = 500;

/** Whether the window is large enough for the desk layout. */
export function useIsDesk(): boolean {
  const { width } = useWindowDimensions();
  // The screen's size, because an on-screen keyboard can shrink the window's height.
  const screen = Dimensions.get('screen');
  return (
    width >= minWindowWidth &&
    Math.min(screen.width, screen.height) >= minScreenSide
  );
}

export const DeskMapContext = createContext<
  ((selection: Selection) => void) | null
>(null);

/** Selects a unit or pin on the desk's map without navigating. Null unless that map is visible. */
export const useSelectOnDeskMap = () => useContext(DeskMapContext);
