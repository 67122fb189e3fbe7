import { freshnessOf, isTracked, type Fix } from '@turnout/contract';
import { useMutation } from '@tanstack/react-query';
import { startTransition, useCallback, useEffect, useState } from 'react';
import { showError } from '../components/common';
import type { MapViewport } from '../device/mapView';
import { getSighting, type MapUnit } from '../utils/units';
import { useClient, useStoreOf } from './useClient';
import { useDirectory, useOwnId, usePolicy } from './useOrg';

export const ageTickMs = 2000;

/** False while the map is mounted but hidden, or the app is in the background. */
export function useIsMapVisible(): boolean {
  const isMapShown = useStoreOf('positions', state => state.isMapShown);
  return useStoreOf('connection', state => state.active) && isMapShown;
}

/**
 * What the markers are drawn from: every unit's fix, the server's time and `viewport`. Each update is
 * a transition, which React renders between the frames of a gesture. Fixes are throttled by 1 ms per
 * unit already drawn, up to one second. A new `viewport` takes the latest fixes and restarts the throttle.
 */
export function useMapSnapshot(viewport: MapViewport | null) {
  const { stores, clock } = useClient();
  const { positions } = stores;
  const isVisible = useIsMapVisible();
  const readSnapshot = useCallback(
    () => ({ fixes: positions.getState().fixes, now: clock.now(), viewport }),
    [positions, clock, viewport],
  );
  const [snapshot, setSnapshot] = useState(readSnapshot);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let delayMs = 0;
    function update() {
      timer = undefined;
      delayMs = Math.min(1000, positions.getState().fixes.size);
      startTransition(() => setSnapshot(readSnapshot()));
    }
    function scheduleUpdate() {
      timer ??= setTimeout(update, delayMs);
    }
    update();
    const unsubscribe = positions.subscribe(scheduleUpdate);
    const interval = isVisible
      ? setInterval(scheduleUpdate, ageTickMs)
      : undefined;
    return () => {
      unsubscribe();
      clearInterval(interval);
      clearTimeout(timer);
    };
  }, [positions, readSnapshot, isVisible]);
  return snapshot;
}

/** Follows one unit's fix, and no other's. */
export function useSighting({ member, duty }: MapUnit, now: number) {
  const fix = useStoreOf('positions', state => state.fixes.get(member.slot));
  return getSighting(duty, fix, usePolicy(), now);
}

/** Where the user is, by this device or the one that reports for them, unless that is stale. */
export function useOwnFix(now: number): Fix | undefined {
  const ownId = useOwnId();
  const policy = usePolicy();
  const slot = useDirectory(directory => {
    const duty = directory?.duties[ownId];
    return duty && isTracked(duty, policy)
      ? directory.members[ownId]?.slot
      : undefined;
  });
  const reported = useStoreOf('positions', s => s.fixes.get(slot ?? -1));
  const local = useStoreOf('location', s => s.fix) ?? undefined;
  return [local, reported].find(
    fix => fix && freshnessOf(now - fix.at, policy) === 'fresh',
  );
}

/** Takes one fix for the user's own use. Nothing is sent. */
export function useLocate(onFound?: (fix: Fix) => void) {
  const { location } = useClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => location.current(),
    onSuccess: fix => onFound?.(fix),
    onError: showError,
  });
  return { locate: () => mutate(), locating: isPending };
}
