import type { Layer } from 'leaflet';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';

/** Keeps a layer on the map, and builds it again when its look changes. */
export function useLayer<Look>(build: (look: Look) => Layer, look: Look) {
  const map = useMap();
  useEffect(() => {
    const layer = build(look).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, build, look]);
}
