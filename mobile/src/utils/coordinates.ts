import type { Point } from '@turnout/contract';
import Dms from 'geodesy/dms.js';
import { LatLon } from 'geodesy/mgrs.js';

export type CoordinateFormat = 'decimal' | 'minutes' | 'usng';

/** Each is good to about a metre or two. */
const decimalsByFormat = { d: 5, dm: 3, dms: 1 } as const;

/** With hemisphere letters, and plain quotes that any dispatch system takes. */
export const formatDegrees = (
  { lat, lng }: Point,
  parts: keyof typeof decimalsByFormat,
): string =>
  `${Dms.toLat(lat, parts, decimalsByFormat[parts])} ${Dms.toLon(lng, parts, decimalsByFormat[parts])}`
    .replaceAll(Dms.separator, '')
    .replaceAll('′', "'")
    .replaceAll('″', '"');

export function formatPoint(point: Point, format: CoordinateFormat): string {
  const { lat, lng } = point;
  if (format === 'minutes') {
    return formatDegrees(point, 'dm');
  }
  // The grid stops short of the poles, and counts 180° as west.
  if (format === 'usng' && lat > -80 && lat < 84) {
    const grid = new LatLon(lat, lng === 180 ? -180 : lng).toUtm().toMgrs();
    return grid.toString().replace(/^0/, '');
  }
  return `${lat.toFixed(decimalsByFormat.d)}, ${lng.toFixed(decimalsByFormat.d)}`;
}
