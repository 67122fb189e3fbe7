import { useTheme, type Palette } from '@turnout/mobile/src/theme';
import { range, round } from 'es-toolkit';
import { CRS, GridLayer, latLng, point, type Coords } from 'leaflet';
import { mapFont } from './font';
import { useLayer } from './useLayer';

const tilePx = 256;
const leastGapPx = 130;
const stepsDeg = [
  0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 30,
];

function drawGrid(pen: CanvasRenderingContext2D, tile: Coords, look: Palette) {
  const degreesPerPx = 360 / (tilePx * 2 ** tile.z);
  const step = stepsDeg.find(it => it >= leastGapPx * degreesPerPx) ?? 60;
  const linesBetween = (from: number, to: number) =>
    range(Math.floor(from / step), Math.ceil(to / step) + 1).map(index =>
      round(index * step, 4),
    );
  const corner = point(tile.x, tile.y).multiplyBy(tilePx);
  const first = CRS.EPSG3857.pointToLatLng(corner, tile.z);
  const last = CRS.EPSG3857.pointToLatLng(corner.add([tilePx, tilePx]), tile.z);

  pen.font = `12px ${mapFont}`;
  for (const lat of linesBetween(last.lat, first.lat)) {
    for (const lng of linesBetween(first.lng, last.lng)) {
      const { x, y } = CRS.EPSG3857.latLngToPoint(latLng(lat, lng), tile.z)
        .subtract(corner)
        .round();
      pen.fillStyle = look.border;
      pen.fillRect(x, 0, 1, tilePx);
      pen.fillRect(0, y, tilePx, 1);
      if (Math.abs(lat) <= 85) {
        pen.fillStyle = look.muted;
        pen.fillText(`${lat}, ${lng}`, x + 5, y + 16);
      }
    }
  }
}

class Grid extends GridLayer {
  constructor(private readonly look: Palette) {
    super({ zIndex: 0, updateWhenZooming: false });
  }

  override createTile(tile: Coords) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = tilePx * devicePixelRatio;
    const pen = canvas.getContext('2d');
    if (pen) {
      pen.scale(devicePixelRatio, devicePixelRatio);
      drawGrid(pen, tile, this.look);
    }
    return canvas;
  }
}

const buildGrid = (look: Palette) => new Grid(look);

/** Lines of latitude and longitude, labelled where they cross. */
export function CoordinateGrid() {
  useLayer(buildGrid, useTheme().colors);
  return null;
}
