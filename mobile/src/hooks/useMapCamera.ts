import { useRef, useState } from 'react';
import type { MapHandle, MapViewport } from '../device/mapView';

/** Close enough to read street names. */
const streetZoom = 15;

export type MapCamera = ReturnType<typeof useMapCamera>;

/** A map's handle and its last reported viewport. */
export function useMapCamera() {
  const ref = useRef<MapHandle>(null);
  const [viewport, onViewport] = useState<MapViewport | null>(null);
  const closeZoom = Math.max(Math.round(viewport?.zoom ?? 0), streetZoom);
  return { ref, viewport, onViewport, closeZoom };
}
