import type { MapViewProps } from '@turnout/mobile/src/device/mapView';
import { CoordinateGrid } from '@turnout/web/src/map/CoordinateGrid';
import { LeafletMap } from '@turnout/web/src/map/LeafletMap';
import { useLayer } from '@turnout/web/src/map/useLayer';
import type { Layer } from 'leaflet';
import { leafletLayer, TileCache, View } from 'protomaps-leaflet';
import { chicagoTiles, dataZoom } from './chicagoTiles';
import { streetStyle } from './streetStyle';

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
  return (
    <LeafletMap {...props}>
      <CoordinateGrid />
      <Streets dark={props.dark} />
    </LeafletMap>
  );
}
