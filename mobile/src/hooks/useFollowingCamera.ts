import type { Point } from '@turnout/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { boundsAround } from '../utils/bounds';
import type { PlacedUnit } from '../utils/units';
import { useMapCamera } from './useMapCamera';
import type { Selection } from './useUnitBoard';

interface Scene {
  placed: PlacedUnit[];
  selection: Selection | null;
  /** Where the selection is, if that is known. */
  spot: Point | undefined;
  coveredPx: number;
}

/** Keeps all units in view, or the selection centred, until the user moves the map. */
export function useFollowingCamera(scene: Scene) {
  const { placed, selection, spot, coveredPx } = scene;
  const camera = useMapCamera();
  const subject = useRef<Selection | 'all' | null>(null);
  const ready = camera.viewport !== null;

  function fitAll() {
    subject.current = 'all';
    camera.follow(map => map.fit(boundsAround(placed.map(({ fix }) => fix))));
  }

  const frameSelection = useEffectEvent(() => {
    if (spot && (subject.current !== selection || camera.isFollowing())) {
      subject.current = selection;
      camera.follow(map => map.moveTo(spot, camera.closeZoom));
    }
  });
  const frameUnits = useEffectEvent(() => {
    const wanted =
      subject.current === null ||
      (subject.current === 'all' && camera.isFollowing());
    if (wanted && placed.length > 0) {
      fitAll();
    }
  });

  useEffect(() => {
    if (ready) {
      frameSelection();
    }
  }, [ready, selection, spot?.lat, spot?.lng, coveredPx]);
  useEffect(() => {
    if (ready) {
      frameUnits();
    }
  }, [ready, placed.length]);

  return { ...camera, fitAll };
}
