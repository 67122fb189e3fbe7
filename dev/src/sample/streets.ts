import { VectorTile } from '@mapbox/vector-tile';
import type { Point } from '@turnout/contract';
import { metresBetween } from '@turnout/mobile/src/utils/distance';
import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PbfReader } from 'pbf';

export type Street = Point[];

const zoom = 13;
const downtownTiles = [
  [2101, 3044],
  [2102, 3044],
  [2101, 3045],
  [2102, 3045],
] as const;
const drivable = ['primary', 'secondary', 'tertiary', 'street'];
const shortestM = 600;

const { resolve } = createRequire(import.meta.url);

function streetsIn(x: number, y: number): Street[] {
  const file = resolve(
    `@mapbox/mvt-fixtures/real-world/chicago/${zoom}-${x}-${y}.mvt`,
  );
  const roads = new VectorTile(new PbfReader(readFileSync(file))).layers.road!;
  return range(roads.length)
    .map(index => roads.feature(index))
    .filter(road => drivable.includes(String(road.properties.class)))
    .flatMap(road => {
      const { geometry } = road.toGeoJSON(x, y, zoom);
      if (geometry.type === 'LineString') {
        return [geometry.coordinates];
      }
      return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
    })
    .map(line => line.map(([lng, lat]) => ({ lat: lat!, lng: lng! })));
}

/** The offline map's longer streets that lie wholly within this circle. */
export const streetsAround = (centre: Point, radiusM: number): Street[] =>
  downtownTiles
    .flatMap(([x, y]) => streetsIn(x, y))
    .filter(
      street =>
        metresBetween(street[0]!, street.at(-1)!) >= shortestM &&
        street.every(point => metresBetween(centre, point) <= radiusM),
    );
