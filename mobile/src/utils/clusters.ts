import { isWithin, type Bounds, type Point } from '@turnout/contract';
import { clamp, meanBy, partition } from 'es-toolkit';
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

const radiusPx = 56;
const clusterDiameterPx = 42;
const overlapPx = 20;
const spreadPx = 110;
const maxZoom = 18;

export const metresPerPx = ({ lat }: Point, zoom: number) =>
  (156_543 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;

const createCluster = (members: PlacedUnit[]): Cluster => ({
  lat: meanBy(members, ({ fix }) => fix.lat),
  lng: meanBy(members, ({ fix }) => fix.lng),
  members,
});

/** Merges clusters that are within `radius` pixels at `zoom`, and returns those in the bounds. */
function mergeClusters(
  clusters: Cluster[],
  { west, south, east, north }: Bounds,
  zoom: number,
  radius: number,
): Cluster[] {
  // Units move all the time, so an index of only the zoom on screen is the cheapest.
  const level = Math.round(zoom);
  const index = new Supercluster<Cluster>({
    minZoom: level,
    maxZoom: level,
    extent: 256 * 2 ** (zoom - level),
    radius,
  }).load(
    clusters.map(cluster => ({
      type: 'Feature',
      properties: cluster,
      geometry: { type: 'Point', coordinates: [cluster.lng, cluster.lat] },
    })),
  );
  return index
    .getClusters([west, south, east, north], level)
    .map(({ properties }) => {
      if (!('cluster' in properties)) {
        return properties;
      }
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return createCluster(leaves.flatMap(leaf => leaf.properties.members));
    });
}

/** The markers in and around a viewport. Maydays and the selected unit always have their own. */
export function clusterUnits(
  units: PlacedUnit[],
  { bounds, zoom }: { bounds: Bounds; zoom: number },
  selectedId?: string,
): Cluster[] {
  const area = withMargin(bounds, 0.2);
  const [unclustered, others] = partition(
    units,
    ({ unit }) => unit.duty.maydayId !== null || unit.id === selectedId,
  );
  const standalone = unclustered
    .filter(({ unit, fix }) => unit.id === selectedId || isWithin(fix, area))
    .map(unit => createCluster([unit]));
  const budget = Math.max(markerBudget - standalone.length, markerBudget / 2);

  // Wider than `area`, so that the clusters at its edge are complete.
  const inputArea = withMargin(bounds, 0.5);
  // Each cluster forms around its first unit. In slot order, that is the unit that keys its marker.
  const singles = others
    .filter(({ fix }) => isWithin(fix, inputArea))
    .sort((a, b) => a.unit.member.slot - b.unit.member.slot)
    .map(unit => createCluster([unit]));
  let clusters = mergeClusters(singles, area, zoom, radiusPx);
  // A merge moves markers to their centroids, where they can overlap again.
  let radius = clusterDiameterPx;
  do {
    clusters = mergeClusters(clusters, area, zoom, radius);
    radius *= 1.25;
  } while (clusters.length > budget);
  return [...clusters, ...standalone];
}

/** The zoom at which a cluster splits, or null if its units are too close to split. */
export function getExpansionZoom(
  cluster: Cluster,
  zoom: number,
): number | null {
  const radiusM = cluster.members.reduce(
    (max, { fix }) => Math.max(max, metresBetween(cluster, fix)),
    0,
  );
  const isInseparable = 2 * radiusM <= radiusPx * metresPerPx(cluster, maxZoom);
  if (isInseparable || zoom >= maxZoom) {
    return null;
  }
  const fitZoom = Math.log2((spreadPx * metresPerPx(cluster, 0)) / radiusM);
  return clamp(Math.floor(fitZoom), Math.floor(zoom) + 1, maxZoom);
}

/** The units whose markers would lie on top of one at this point. */
export function findUnitsAt(units: PlacedUnit[], point: Point, zoom: number) {
  const radiusM = overlapPx * metresPerPx(point, zoom);
  return units.filter(({ fix }) => metresBetween(point, fix) <= radiusM);
}
