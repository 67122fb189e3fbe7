import { memo, useEffect, useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../device/mapView';
import { areMarkersEqual } from '../../utils/areMarkersEqual';
import { toLatLng } from './camera';

interface BitmapMarkerProps extends MapMarker {
  isScreenReaderEnabled: boolean;
}

/**
 * Google Maps shows a bitmap of the marker's view. `tracksViewChanges` would redraw it
 * every 40 ms, so it is redrawn only when `look` or the layout changes.
 */
function BitmapMarkerView({
  isScreenReaderEnabled,
  ...marker
}: BitmapMarkerProps) {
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
      // The library does not pass `accessibilityLabel` to Google Maps, which announces the title.
      // A title also opens a callout on a press, so only screen reader users get one.
      title={isScreenReaderEnabled ? label : undefined}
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

export const BitmapMarker = memo(
  BitmapMarkerView,
  (previous, next) =>
    areMarkersEqual(previous, next) &&
    previous.isScreenReaderEnabled === next.isScreenReaderEnabled,
);
