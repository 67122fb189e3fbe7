import { memo, useEffect, useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../device/mapView';
import { areMarkersEqual } from '../../utils/areMarkersEqual';
import { toLatLng } from './camera';

/**
 * Google Maps shows a bitmap of the marker's view. `tracksViewChanges` would redraw it
 * every 40 ms, so it is redrawn only when `look` or the layout changes.
 */
function BitmapMarkerView(marker: MapMarker) {
  const { id, look, label, width, height, anchor, zIndex, draw } = marker;
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);

  useEffect(() => markerRef.current?.redraw(), [look]);

  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={toLatLng(marker)}
      anchor={anchor}
      zIndex={zIndex}
      tracksViewChanges={false}
      accessibilityLabel={label}
      stopPropagation
    >
      <View
        collapsable={false}
        style={{ width, height }}
        onLayout={() => markerRef.current?.redraw()}
      >
        {draw()}
      </View>
    </Marker>
  );
}

export const BitmapMarker = memo(BitmapMarkerView, areMarkersEqual);
