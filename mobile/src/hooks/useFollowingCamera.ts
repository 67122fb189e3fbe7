import type { Point } from '@turnout/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { boundsAround } from '../utils/bounds';
import type { PlacedUnit, UnitFilter } from '../utils/units';
import type { MapCamera } from './useMapCamera';
import type { Selection } from './useUnitBoard';

interface FollowOptions {
  camera: MapCamera;
  placed: PlacedUnit[];
  filter: UnitFilter;
  selection: Selection | null;
  selectionPoint: Point | undefined;
  /** The size of the map's uncovered area. */
  visibleWidth: number;
  visibleHeight: number;
}

export type FollowingCamera = ReturnType<typeof useFollowingCamera>;

/** Fits all units, or keeps the selection centred, until the user moves the map. */
export function useFollowingCamera({
  camera,
  placed,
  filter,
  selection,
  selectionPoint,
  visibleWidth,
  visibleHeight,
}: FollowOptions) {
  const mode = useRef<'all' | 'selection' | 'manual'>('all');
  const isReady = camera.viewport !== null;

  function fitAll() {
    mode.current = 'all';
    camera.ref.current?.fit(boundsAround(placed.map(({ fix }) => fix)));
  }

  function stopFollowing() {
    mode.current = 'manual';
  }

  function moveTo(point: Point, zoom = camera.closeZoom) {
    stopFollowing();
    camera.ref.current?.moveTo(point, zoom);
  }

  const followSelection = useEffectEvent(() => {
    if (isReady && mode.current === 'selection' && selectionPoint) {
      camera.ref.current?.moveTo(selectionPoint, camera.closeZoom);
    }
  });
  const followAll = useEffectEvent(() => {
    if (isReady && mode.current === 'all' && placed.length > 0) {
      fitAll();
    }
  });

  useEffect(() => {
    if (selection) {
      mode.current = 'selection';
    }
  }, [selection]);
  useEffect(
    () => followSelection(),
    [
      isReady,
      selection,
      selectionPoint?.lat,
      selectionPoint?.lng,
      visibleHeight,
    ],
  );
  useEffect(
    () => followAll(),
    [isReady, placed.length, filter, visibleWidth, visibleHeight],
  );

  return { ...camera, fitAll, moveTo, stopFollowing };
}
