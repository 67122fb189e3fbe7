import type { MapMarker } from '@turnout/mobile/src/device/mapView';
import { divIcon, marker as createMarker } from 'leaflet';
import { memo, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from 'react-leaflet';

const Picture = memo(
  ({ draw }: Pick<MapMarker, 'look' | 'draw'>) => draw(),
  (before, after) => before.look === after.look,
);

/** A Leaflet marker with React content. Moving it draws nothing again. */
export function Marker({
  id,
  lat,
  lng,
  look,
  label,
  width,
  height,
  anchor,
  zIndex,
  draw,
  onPress,
}: MapMarker & { onPress?(id: string): void }) {
  const map = useMap();
  const [{ holder, marker }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: '', iconSize: [0, 0] });
    // The list is the keyboard's way to a unit, so markers add no tab stops.
    return {
      holder: html,
      marker: createMarker([lat, lng], { icon, keyboard: false }),
    };
  });
  const pressed = useEffectEvent(() => onPress?.(id));

  useEffect(() => {
    marker.on('click', () => pressed()).addTo(map);
    return () => {
      marker.off('click').remove();
    };
  }, [map, marker]);
  useEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);
  useEffect(() => {
    // Leaflet adds the marker's height on the screen.
    marker.setZIndexOffset(zIndex * 10_000);
  }, [marker, zIndex]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      className="map-marker"
      style={{
        width,
        height,
        left: -anchor.x * width,
        top: -anchor.y * height,
      }}
    >
      <Picture look={look} draw={draw} />
    </div>,
    holder,
  );
}
