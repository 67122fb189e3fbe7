import type { MapViewProps } from '@turnout/mobile/src/device/mapView';
import { world } from '@turnout/mobile/src/utils/bounds';
import { CoordinateGrid } from '@turnout/web/src/map/CoordinateGrid';
import { LeafletMap } from '@turnout/web/src/map/LeafletMap';
import { useLayer } from '@turnout/web/src/map/useLayer';
import type { Layer } from 'leaflet';
import { leafletLayer, TileCache, View } from 'protomaps-leaflet';
import { chicagoTiles, dataZoom } from './chicagoTiles';
import { streetStyle } from './streetStyle';

/** Replaces the view of the whole world, which has no tiles here. */
const chicagoBounds = {
  south: 41.86,
  west: -87.67,
  north: 41.91,
  east: -87.61,
};

const view = new View(new TileCache(chicagoTiles, 256), dataZoom, 0);

function buildStreets(dark: boolean) {
  const layer = leafletLayer({
    ...streetStyle(dark),
    sources: {},
    minZoom: 9,
    updateWhenZooming: false,
    attribution: '© Mapbox © OpenStreetMap contributors',
  });
  // Its options take only addresses that serve every zoom.
  layer.views.set('', view);
  return layer as unknown as Layer;
}

function Streets({ dark }: { dark: boolean }) {
  useLayer(buildStreets, dark);
  return null;
}

/** The browser's map on the streets of Chicago, with no network. */
export function StreetMapView(props: MapViewProps) {
  const initialBounds =
    props.initialBounds === world ? chicagoBounds : props.initialBounds;
  return (
    <LeafletMap {...props} initialBounds={initialBounds}>
      <CoordinateGrid />
      <Streets dark={props.dark} />
    </LeafletMap>
  );
}
