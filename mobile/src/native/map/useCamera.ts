import { noop } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type MapView from 'react-native-maps';
import type { Camera, Details, Region } from 'react-native-maps';
import type { MapViewProps } from '../../device/mapView';
import {
  fitCameraToBounds,
  toLatLng,
  toViewport,
  type MapLayout,
} from './camera';

const animationMs = 500;

/** Implements `MapHandle`, and returns the `MapView` props that track the camera. */
export function useCamera(
  { ref, initialBounds, onViewport, onUserMove }: MapViewProps,
  layout: MapLayout,
) {
  const mapRef = useRef<MapView>(null);
  const [camera, setCamera] = useState(() =>
    fitCameraToBounds(initialBounds, layout),
  );
  const isMapReady = useRef(false);
  /** `endsAt` is Infinity for an animation requested before the map was ready. */
  const animation = useRef<{ target: Partial<Camera>; endsAt: number }>(null);

  const animateTo = (target: Partial<Camera>) => {
    if (isMapReady.current) {
      animation.current = { target, endsAt: Date.now() + animationMs };
      mapRef.current?.animateCamera(target, { duration: animationMs });
    } else {
      animation.current = { target, endsAt: Infinity };
    }
  };
  const resumeAnimation = () => {
    if (animation.current && Date.now() < animation.current.endsAt) {
      animateTo(animation.current.target);
    }
  };
  const reportViewport = () =>
    mapRef.current?.getCamera().then(current => {
      setCamera(current);
      onViewport(toViewport(current, layout));
    }, noop);

  useImperativeHandle(ref, () => ({
    moveTo: (point, zoom) => animateTo({ center: toLatLng(point), zoom }),
    fit: bounds => animateTo(fitCameraToBounds(bounds, layout)),
  }));

  // A padding change cancels the animation on Android, and opening a unit's card changes the padding.
  const handleLayoutChange = useEffectEvent(() => {
    if (isMapReady.current) {
      resumeAnimation();
      reportViewport();
    }
  });
  useEffect(
    () => handleLayoutChange(),
    [layout.width, layout.height, layout.top, layout.bottom],
  );

  return {
    ref: mapRef,
    initialCamera: camera,
    onMapReady() {
      isMapReady.current = true;
      resumeAnimation();
      reportViewport();
    },
    onRegionChangeStart(_region: Region, { isGesture }: Details) {
      if (isGesture) {
        animation.current = null;
        onUserMove?.();
      }
    },
    onRegionChangeComplete: reportViewport,
  };
}
