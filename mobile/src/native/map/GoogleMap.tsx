import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapViewProps } from '../../device/mapView';
import { toLatLng, toPoint } from './camera';
import { BitmapMarker } from './BitmapMarker';
import { useCamera } from './useCamera';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

type Size = { width: number; height: number };

const circleFillAlpha = '1F';

/** Mounts the map after layout, because the initial camera depends on its size. */
export function GoogleMap(props: MapViewProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({ size, ...props }: MapViewProps & { size: Size }) {
  const { markers, circle, padding, dark, onMarkerPress, onPress } = props;
  const cameraProps = useCamera(props, { ...size, ...padding });
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const colorScheme = dark ? 'dark' : 'light';

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the view.
      key={colorScheme}
      {...cameraProps}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) =>
        onPress?.(toPoint(nativeEvent.coordinate))
      }
    >
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusM}
          strokeColor={circle.color}
          fillColor={circle.color + circleFillAlpha}
        />
      )}
      {markers.map(marker => (
        <BitmapMarker
          key={marker.id}
          {...marker}
          isScreenReaderEnabled={isScreenReaderEnabled}
        />
      ))}
    </MapView>
  );
}
