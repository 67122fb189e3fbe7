import Point from '@mapbox/point-geometry';
import { range } from 'es-toolkit';
import {
  GeomType,
  ZxySource,
  type Feature,
  type TileSource,
} from 'protomaps-leaflet';

/** The only zoom that the tiles come in. They hold OpenStreetMap data, under the ODbL. */
export const dataZoom = 13;

const files = Object.entries(
  import.meta.glob<string>(
    '../../../node_modules/@mapbox/mvt-fixtures/real-world/chicago/*.mvt',
    { query: '?url', import: 'default', eager: true, exhaustive: true },
  ),
);

/** Those east of the last file are Lake Michigan. */
const tiles = range(2098, 2108).flatMap(x =>
  range(3042, 3048).map(y => ({
    x,
    y,
    z: dataZoom,
    url: files.find(([path]) => path.endsWith(`-${x}-${y}.mvt`))?.[1],
  })),
);

const square = (side: number): Feature => ({
  props: {},
  geomType: GeomType.Polygon,
  numVertices: 4,
  bbox: { minX: 0, minY: 0, maxX: side, maxY: side },
  geom: [
    [
      new Point(0, 0),
      new Point(side, 0),
      new Point(side, side),
      new Point(0, side),
    ],
  ],
});

const shifted = ({ bbox, geom, ...rest }: Feature, by: Point): Feature => ({
  ...rest,
  geom: geom.map(line => line.map(point => point.add(by))),
  bbox: {
    minX: bbox.minX + by.x,
    minY: bbox.minY + by.y,
    maxX: bbox.maxX + by.x,
    maxY: bbox.maxY + by.y,
  },
});

/** Makes a tile of any lower zoom from those that lie in it. */
export const chicagoTiles: TileSource = {
  async get({ x, y, z }, tileSize) {
    const across = 2 ** (dataZoom - z);
    const side = tileSize / across;
    const merged = new Map<string, Feature[]>();
    const inside = tiles.filter(
      tile =>
        Math.floor(tile.x / across) === x && Math.floor(tile.y / across) === y,
    );
    for (const tile of inside) {
      const layers = tile.url
        ? await new ZxySource(tile.url, false).get(tile, side)
        : new Map([['water', [square(side)]]]);
      const corner = new Point(tile.x % across, tile.y % across).mult(side);
      for (const [name, features] of layers.set('land', [square(side)])) {
        merged.set(name, [
          ...(merged.get(name) ?? []),
          ...features.map(feature => shifted(feature, corner)),
        ]);
      }
    }
    return merged;
  },
};
