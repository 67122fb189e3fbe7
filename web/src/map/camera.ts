import type { Bounds, Point } from '@turnout/contract';
import type {
  MapViewport,
  MapViewProps,
} from '@turnout/mobile/src/device/mapView';
import { widthOf, wrapBounds } from '@turnout/mobile/src/utils/bounds';
import { latLngBounds, point as pixels, type LatLng, type Map } from 'leaflet';

type Padding = MapViewProps['padding'];

const fitMargin = 40;
/** Leaves room for a marker's tag above the credit line. */
const verticalFitMargin = 56;
const flightSec = 0.5;

/** Leaflet repeats the world sideways, but draws a marker in only one copy of it. */
export const nearestCopy = (lng: number, toLng: number) =>
  lng + 360 * Math.round((toLng - lng) / 360);

/** From the middle of the map to the middle of its uncovered part. */
const offsetOf = ({ top, bottom }: Padding) => pixels(0, (top - bottom) / 2);

/** Updates Leaflet's cached size. A hidden map has no size, and keeps the last one. */
export function syncSize(map: Map) {
  if (map.getContainer().clientHeight > 0) {
    map.invalidateSize();
  }
}

export function viewportOf(map: Map, padding: Padding): MapViewport {
  const seen = map.getBounds();
  const { lat, lng } = map
    .unproject(map.project(map.getCenter()).add(offsetOf(padding)))
    .wrap();
  return {
    centre: { lat, lng },
    zoom: map.getZoom(),
    bounds: wrapBounds({
      south: seen.getSouth(),
      west: seen.getWest(),
      north: seen.getNorth(),
      east: seen.getEast(),
    }),
  };
}

function travel(map: Map, centre: LatLng, zoom: number, animate: boolean) {
  if (!animate || matchMedia('(prefers-reduced-motion: reduce)').matches) {
    map.setView(centre, zoom, { animate: false });
  } else if (zoom === map.getZoom() && map.getBounds().contains(centre)) {
    map.panTo(centre);
  } else {
    map.flyTo(centre, zoom, { duration: flightSec });
  }
}

export function moveTo(
  map: Map,
  padding: Padding,
  { lat, lng }: Point,
  zoom = map.getZoom(),
  animate = true,
) {
  const spot = map.project([lat, nearestCopy(lng, map.getCenter().lng)], zoom);
  const centre = map.unproject(spot.subtract(offsetOf(padding)), zoom);
  travel(map, centre, zoom, animate);
}

export function fit(
  map: Map,
  padding: Padding,
  bounds: Bounds,
  animate = true,
) {
  const area = latLngBounds(
    [bounds.south, bounds.west],
    [bounds.north, bounds.west + widthOf(bounds)],
  );
  const covered = padding.top + padding.bottom + 2 * verticalFitMargin;
  const zoom = map.getBoundsZoom(
    area,
    false,
    pixels(2 * fitMargin, Math.min(covered, map.getSize().y - fitMargin)),
  );
  const middle = map
    .project(area.getSouthWest())
    .add(map.project(area.getNorthEast()))
    .divideBy(2);
  // A flight from the whole world would fetch tiles at every zoom on the way.
  const near = Math.abs(zoom - map.getZoom()) <= 6;
  moveTo(map, padding, map.unproject(middle), zoom, animate && near);
}
