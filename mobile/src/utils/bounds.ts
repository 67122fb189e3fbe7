import type { Bounds, Point } from '@turnout/contract';
import LatLon from 'geodesy/latlon-spherical.js';

/** The inhabited world. */
const worldBounds: Bounds = { south: -50, west: -170, north: 70, east: 170 };

/** About 400 m, so that a lone point shows with the streets around it. */
const minSpanDeg = 0.004;

/** In degrees. Bounds that cross the antimeridian have `west` above `east`. */
export const widthOf = ({ west, east }: Bounds): number =>
  east >= west ? east - west : east - west + 360;

/** Brings edges that run past the poles or the antimeridian back into range. */
export function wrapBounds({ south, west, north, east }: Bounds): Bounds {
  const spansAllLongitudes = east - west >= 360;
  return {
    south: Math.max(south, -90),
    west: spansAllLongitudes ? -180 : new LatLon(0, west).lon,
    north: Math.min(north, 90),
    east: spansAllLongitudes ? 180 : new LatLon(0, east).lon,
  };
}

const expandBounds = (bounds: Bounds, byLat: number, byLng: number): Bounds =>
  wrapBounds({
    south: bounds.south - byLat,
    west: bounds.west - byLng,
    north: bounds.north + byLat,
    east: bounds.west + widthOf(bounds) + byLng,
  });

/** Adds `fraction` of the size of `bounds` on every side. */
export const withMargin = (bounds: Bounds, fraction: number): Bounds =>
  expandBounds(
    bounds,
    (bounds.north - bounds.south) * fraction,
    widthOf(bounds) * fraction,
  );

/** The smallest view of these points, which may lie across the antimeridian. */
export function boundsAround(points: Point[]): Bounds {
  const lngs = points.map(point => point.lng).sort((a, b) => a - b);
  let previous = lngs.at(-1);
  if (previous === undefined) {
    return worldBounds;
  }
  const tight = { south: 90, west: previous, north: -90, east: previous };
  for (const { lat } of points) {
    tight.south = Math.min(tight.south, lat);
    tight.north = Math.max(tight.north, lat);
  }
  // The bounds cover every longitude except the widest gap between two points.
  let widestGap = -1;
  for (const [index, lng] of lngs.entries()) {
    const gap = lng - previous + (index === 0 ? 360 : 0);
    if (gap > widestGap) {
      widestGap = gap;
      tight.west = lng;
      tight.east = previous;
    }
    previous = lng;
  }
  const getPadding = (span: number) => Math.max(1e-6, (minSpanDeg - span) / 2);
  return expandBounds(
    tight,
    getPadding(tight.north - tight.south),
    getPadding(widthOf(tight)),
  );
}
