import type { MapViewProps } from '@turnout/mobile/src/device/mapView';
import { useStoreOf } from '@turnout/mobile/src/hooks/useClient';
import { useIsDesk } from '@turnout/mobile/src/hooks/useDesk';
import { useTheme } from '@turnout/mobile/src/theme';
import 'leaflet/dist/leaflet.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type PropsWithChildren,
} from 'react';
import {
  AttributionControl,
  Circle,
  MapContainer,
  ScaleControl,
  useMap,
} from 'react-leaflet';
import type { LeafletMouseEvent } from 'leaflet';
import { fit, moveTo, nearestCopy, syncSize, viewportOf } from './camera';
import { mapFont } from './font';
import './map.css';
import { findMarkerId, MarkerLayer } from './MarkerLayer';

export const maxZoom = 19;

/** The map without its ground, which the children draw. */
export function LeafletMap({
  children,
  ...props
}: PropsWithChildren<MapViewProps>) {
  const { colors } = useTheme();
  const unit = useStoreOf('settings', state => state.distanceUnit);
  // A small map needs fractional zooms to fit the units. On a large one, scaling the tiles costs frames.
  const hasFractionalZoom = !useIsDesk();
  const variables = {
    '--covered-top': `${props.padding.top}px`,
    '--covered-bottom': `${props.padding.bottom}px`,
    '--ground': props.dark ? colors.page : colors.inset,
    '--font': mapFont,
    '--card': colors.card,
    '--muted': colors.muted,
  } as CSSProperties;

  return (
    <div
      role="region"
      aria-label={props.label}
      className={props.dark ? 'map map-dark' : 'map'}
      style={variables}
    >
      <MapContainer
        center={[0, 0]}
        zoom={1}
        minZoom={1}
        maxZoom={maxZoom}
        zoomSnap={hasFractionalZoom ? 0.25 : 1}
        className={hasFractionalZoom ? 'map-fractional' : undefined}
        fadeAnimation={false}
        zoomControl={false}
        attributionControl={false}
        trackResize={false}
      >
        <Contents {...props} />
        {children}
        <AttributionControl prefix={false} position="bottomleft" />
        <ScaleControl
          key={unit}
          maxWidth={80}
          updateWhenIdle
          metric={unit === 'metric'}
          imperial={unit === 'imperial'}
        />
      </MapContainer>
    </div>
  );
}

function Contents({
  ref,
  initialBounds,
  markers,
  circle,
  padding,
  onViewport,
  onUserMove,
  onMarkerPress,
  onPress,
}: MapViewProps) {
  const map = useMap();
  const [centreLng, setCentreLng] = useState(0);

  // Leaflet fires `movestart` synchronously for programmatic moves too.
  const isProgrammaticMove = useRef(false);
  function runMove(move: () => void) {
    isProgrammaticMove.current = true;
    syncSize(map);
    move();
    isProgrammaticMove.current = false;
  }

  useImperativeHandle(ref, () => ({
    moveTo: (point, zoom) => runMove(() => moveTo(map, padding, point, zoom)),
    fit: bounds => runMove(() => fit(map, padding, bounds)),
  }));

  const fitInitialBounds = useEffectEvent(() =>
    runMove(() => fit(map, padding, initialBounds, false)),
  );
  const handleMoveStart = useEffectEvent(() => {
    if (!isProgrammaticMove.current) {
      onUserMove?.();
    }
  });
  const handleMoveEnd = useEffectEvent(() => {
    setCentreLng(map.getCenter().lng);
    onViewport(viewportOf(map, padding));
  });
  const handleClick = useEffectEvent((event: LeafletMouseEvent) => {
    const markerId = findMarkerId(event.originalEvent);
    if (markerId && onMarkerPress) {
      onMarkerPress(markerId);
    } else {
      const { lat, lng } = event.latlng.wrap();
      onPress?.({ lat, lng });
    }
  });

  useEffect(() => {
    const handlers = {
      movestart: () => handleMoveStart(),
      moveend: () => handleMoveEnd(),
      click: (event: LeafletMouseEvent) => handleClick(event),
    };
    const observer = new ResizeObserver(() => syncSize(map));
    observer.observe(map.getContainer());
    map.on(handlers);
    fitInitialBounds();
    return () => {
      observer.disconnect();
      map.off(handlers);
    };
  }, [map]);

  return (
    <>
      {circle && (
        <Circle
          center={[circle.lat, nearestCopy(circle.lng, centreLng)]}
          radius={circle.radiusM}
          interactive={false}
          pathOptions={{ color: circle.color, weight: 1, fillOpacity: 0.12 }}
        />
      )}
      <MarkerLayer
        markers={markers}
        centreLng={centreLng}
        isPressable={!!onMarkerPress}
      />
    </>
  );
}
