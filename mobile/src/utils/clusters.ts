import { isWithin, type Bounds, type Point } from '@turnout/contract';
import { clamp, partition } from 'es-toolkit';
import Supercluster from 'supercluster';
import { withMargin } from './bounds';
import { metresBetween } from './distance';
import type { PlacedUnit } from './units';

/** One marker: a unit, or several that would overlap. */
export interface Cluster extends Point {
  members: PlacedUnit[];
}

/** Phones turn each marker into a bitmap, and slow down past about this many. */
export const markerBudget = 200;

const radiusPx = 52;
const overlapPx = 20;
const spreadPx = 110;
const deepestZoom = 18;

export const metresPerPx = ({ lat }: Point, zoom: number) =>
  (156_543 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;

function gather(
  units: PlacedUnit[],
  { west, south, east, north }: Bounds,
  zoom: number,
  radius: number,
): Cluster[] {
  // Units move all the time, so an index of only the zoom on screen is the cheapest.
  const level = Math.round(zoom);
  const index = new Supercluster<PlacedUnit>({
    minZoom: level,
    maxZoom: level,
    extent: 256 * 2 ** (zoom - level),
    radius,
  }).load(
    units.map(unit => ({
      type: 'Feature',
      properties: unit,
      geometry: { type: 'Point', coordinates: [unit.fix.lng, unit.fix.lat] },
    })),
  );
  return index
    .getClusters([west, south, east, north], level)
    .map(({ properties, geometry }) => {
      if (!('cluster' in properties)) {
        return alone(properties);
      }
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return { lat, lng, members: leaves.map(leaf => leaf.properties) };
    });
}

const alone = (unit: PlacedUnit): Cluster => ({
  lat: unit.fix.lat,
  lng: unit.fix.lng,
  members: [unit],
});

/** The markers in and around a view. A mayday and the selected unit always have their own. */
export function clusterUnits(
  units: PlacedUnit[],
  view: { bounds: Bounds; zoom: number },
  selectedId?: string,
): Cluster[] {
  const area = withMargin(view.bounds, 0.2);
  const [singled, others] = partition(
    units,
    ({ unit }) => unit.id === selectedId || unit.duty.maydayId !== null,
  );
  const own = singled
    .filter(({ unit, fix }) => unit.id === selectedId || isWithin(fix, area))
    .map(alone);
  const room = Math.max(markerBudget - own.length, markerBudget / 2);
  for (let radius = radiusPx; ; radius *= 1.5) {
    const clusters = gather(others, area, view.zoom, radius);
    if (clusters.length <= room) {
      return [...clusters, ...own];
    }
  }
}

/** The zoom at which a cluster comes apart, or null if its units are at one spot. */
export function zoomToPart(cluster: Cluster, zoom: number): number | null {
  const reachM = cluster.members.reduce(
    (most, { fix }) => Math.max(most, metresBetween(cluster, fix)),
    0,
  );
  const atOneSpot = 2 * reachM <= radiusPx * metresPerPx(cluster, deepestZoom);
  if (atOneSpot || zoom >= deepestZoom) {
    return null;
  }
  const fitting = Math.log2((spreadPx * metresPerPx(cluster, 0)) / reachM);
  return clamp(Math.floor(fitting), Math.floor(zoom) + 1, deepestZoom);
}

/** The units whose markers would lie on top of one at this point. */
export function unitsAt(units: PlacedUnit[], point: Point, zoom: number) {
  const reachM = overlapPx * metresPerPx(point, zoom);
  return units.filter(({ fix }) => metresBetween(point, fix) <= reachM);
}
