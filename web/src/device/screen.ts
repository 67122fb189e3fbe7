import type { ScreenDevice } from '@turnout/mobile/src/device';
import { pickers } from './pickers';
import { Scanner } from './Scanner';
import { textSharing } from './sharing';

export const createBrowserScreen = (
  MapView: ScreenDevice['MapView'],
): ScreenDevice => ({ MapView, Scanner, pickers, text: textSharing });
