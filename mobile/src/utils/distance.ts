import type { Point } from '@turnout/contract';
import LatLon from 'geodesy/latlon-spherical.js';

const toLatLon = ({ lat, lng }: Point) => new LatLon(lat, lng);

export const metresBetween = (a: Point, b: Point): number =>
  toLatLon(a).distanceTo(toLatLon(b));

/** Degrees from true north; NaN where the points are the same. */
export const bearingBetween = (from: Point, to: Point): number =>
  toLatLon(from).initialBearingTo(toLatLon(to));
