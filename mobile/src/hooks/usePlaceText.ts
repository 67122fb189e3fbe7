import type { Point } from '@turnout/contract';
import { formatPoint } from '../utils/coordinates';
import { formatDistance } from '../utils/distanceText';
import { useStoreOf } from './useClient';

/** Writes a point in the format that the user chose. */
export function useCoordinateText() {
  const format = useStoreOf('settings', state => state.coordinateFormat);
  return (point: Point) => formatPoint(point, format);
}

export function useDistanceText() {
  const system = useStoreOf('settings', state => state.distanceUnit);
  return (metres: number) => formatDistance(metres, system);
}
