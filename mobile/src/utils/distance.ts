import type { Point } from '@turnout/contract';
import LatLon from 'geodesy/latlon-spherical.js';

const onSphere = ({ lat, lng }: Point) => new LatLon(lat, lng);

export const metresBetween = (a: Point, b: Point): number =>
  onSphere(a).distanceTo(onSphere(b));

/** Degrees from true north; NaN where the points are the same. */
export const bearingBetween = (from: Point, to: Point): number =>
  onSphere(from).initialBearingTo(onSphere(to));
