import type { Bounds, Point } from '@turnout/contract';
import type { ReactNode, Ref } from 'react';

export interface MapViewport {
  centre: Point;
  bounds: Bounds;
  /** As XYZ tiles count it. */
  zoom: number;
}

export interface MapMarker extends Point {
  id: string;
  /** Changes whenever the marker must be drawn again; moving it does not need that. */
  look: string;
  /** Its accessible name. */
  label: string;
  width: number;
  height: number;
  /** The spot that sits on the point, as fractions of width and height. */
  anchor: { x: number; y: number };
  zIndex: number;
  draw(): ReactNode;
}

export interface MapHandle {
  /** Centres the part of the map that `padding` leaves free. */
  moveTo(point: Point, zoom?: number): void;
  fit(bounds: Bounds): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: Bounds;
  markers: MapMarker[];
  /** The accuracy of the selected unit's fix. */
  circle?: (Point & { radiusM: number; color: string }) | null;
  /** How much of each edge other things cover. */
  padding: { top: number; bottom: number };
  dark: boolean;
  label: string;
  /** Once the map is ready, and after each move. */
  onViewport(viewport: MapViewport): void;
  /** Called when the user starts to pan or zoom. Never called for a `MapHandle` move or a resize. */
  onUserMove?(): void;
  onMarkerPress?(id: string): void;
  onPress?(point: Point): void;
}
