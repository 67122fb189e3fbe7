import type { MapViewProps } from '@turnout/mobile/src/device/mapView';
import { CoordinateGrid } from '@turnout/web/src/map/CoordinateGrid';
import { LeafletMap } from '@turnout/web/src/map/LeafletMap';

/** The dev map without its street layer. */
export function GridMapView(props: MapViewProps) {
  return (
    <LeafletMap {...props}>
      <CoordinateGrid />
    </LeafletMap>
  );
}
