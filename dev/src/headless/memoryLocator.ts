import type { Fix, Point } from '@turnout/contract';
import type {
  LocationPermission,
  Locator,
} from '@turnout/mobile/src/device/location';
import type { TimeSource } from '@turnout/mobile/src/device/time';
import { createSignal } from './signal';

/** A receiver that reports a fix when told to, and its last one to a new watch. */
export function createMemoryLocator(time: TimeSource) {
  const permission = createSignal<LocationPermission>('precise');
  const fixes = createSignal<Fix | null>(null);

  const locator: Locator = {
    permission: async () => permission.get(),
    requestPermission: async () => permission.get(),
    openSettings: null,
    watch(onFix, onError) {
      const report = (fix: Fix | null) => fix && onFix(fix);
      const stops = [fixes.subscribe(report), permission.subscribe(onError)];
      queueMicrotask(() => report(fixes.get()));
      return () => stops.forEach(stop => stop());
    },
  };
  return {
    locator,
    setPermission: permission.set,
    isWatched: fixes.isHeard,
    moveTo: (reading: Point & Partial<Fix>) =>
      fixes.set({
        accuracyM: 5,
        headingDeg: null,
        speedMps: null,
        at: time.wall(),
        ...reading,
      }),
  };
}
