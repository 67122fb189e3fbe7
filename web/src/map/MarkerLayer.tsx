import type { MapMarker } from '@turnout/mobile/src/device/mapView';
import { areMarkersEqual } from '@turnout/mobile/src/utils/areMarkersEqual';
import { sortBy } from 'es-toolkit';
import type { Point, ZoomAnimEvent } from 'leaflet';
import { memo, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from 'react-leaflet';
import { nearestCopy } from './camera';

const MarkerContent = memo(
  ({ draw }: Pick<MapMarker, 'look' | 'draw'>) => draw(),
  (previous, next) => previous.look === next.look,
);

function PositionedMarker({
  isPressable,
  ...marker
}: MapMarker & { isPressable: boolean }) {
  const { id, lat, lng, look, label, width, height, anchor, zIndex, draw } =
    marker;
  const map = useMap();
  const element = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    function moveTo({ x, y }: Point) {
      element.current?.style.setProperty(
        'transform',
        `translate(${x}px, ${y}px)`,
      );
    }
    const updatePosition = () => moveTo(map.latLngToLayerPoint([lat, lng]));
    const handlers = {
      zoom: updatePosition,
      viewreset: updatePosition,
      // Leaflet's CSS transition animates the marker to its position in the target view.
      zoomanim({ center, zoom }: ZoomAnimEvent) {
        const containerPoint = map
          .project([lat, lng], zoom)
          .subtract(map.project(center, zoom))
          .add(map.getSize().divideBy(2));
        moveTo(map.containerPointToLayerPoint(containerPoint).round());
      },
    };
    updatePosition();
    map.on(handlers);
    return () => {
      map.off(handlers);
    };
  }, [map, lat, lng]);

  return (
    <div
      ref={element}
      role={isPressable ? 'button' : 'img'}
      aria-label={label}
      data-marker-id={id}
      className="map-marker leaflet-zoom-animated"
      style={{
        width,
        height,
        zIndex,
        left: -anchor.x * width,
        top: -anchor.y * height,
      }}
    >
      <MarkerContent look={look} draw={draw} />
    </div>
  );
}

const Marker = memo(PositionedMarker, areMarkersEqual);

/** The id of the marker that contains an event's target, if any. */
export const findMarkerId = ({ target }: Event): string | undefined =>
  (target as Element).closest<HTMLElement>('[data-marker-id]')?.dataset
    .markerId;

interface MarkerLayerProps {
  markers: MapMarker[];
  centreLng: number;
  isPressable: boolean;
}

/**
 * Renders all markers through one portal. Leaflet's own markers would each need a portal, to which
 * React attaches every event listener, and a compositor layer. Markers are not tab stops: the list is.
 */
export function MarkerLayer({
  markers,
  centreLng,
  isPressable,
}: MarkerLayerProps) {
  const { markerPane } = useMap().getPanes();
  // A stable order keeps React from moving elements, which would cancel a click under way.
  const sortedMarkers = sortBy(markers, ['id']);
  return createPortal(
    sortedMarkers.map(marker => (
      <Marker
        key={marker.id}
        {...marker}
        lng={nearestCopy(marker.lng, centreLng)}
        isPressable={isPressable}
      />
    )),
    markerPane,
  );
}
