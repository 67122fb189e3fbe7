import { useRef, useState } from 'react';
import type { MapHandle, MapViewport } from '../device/mapView';

/** Close enough to read street names. */
export const streetZoom = 15;

/** Steers a map, and knows whether the user has moved it since. */
export function useMapCamera() {
  const ref = useRef<MapHandle>(null);
  const moves = useRef(0);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  return {
    ref,
    viewport,
    closeZoom: Math.max(Math.round(viewport?.zoom ?? 0), streetZoom),
    onViewport(next: MapViewport) {
      moves.current++;
      setViewport(next);
    },
    /** Makes a move that `isFollowing` then vouches for. */
    follow(move: (map: MapHandle) => void) {
      if (ref.current) {
        move(ref.current);
        moves.current = 0;
      }
    },
    /** Our own move reports one viewport. Any more are the user's. */
    isFollowing: () => moves.current <= 1,
    /** Makes a move on the user's behalf. */
    steer(move: (map: MapHandle) => void) {
      if (ref.current) {
        moves.current = Infinity;
        move(ref.current);
      }
    },
  };
}
