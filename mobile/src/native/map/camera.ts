import type { Bounds, Point } from '@turnout/contract';
import { clamp } from 'es-toolkit';
import LatLon from 'geodesy/latlon-spherical.js';
import type { Camera, LatLng } from 'react-native-maps';
import type { MapViewport, MapViewProps } from '../../device/mapView';
import { widthOf, wrapBounds } from '../../utils/bounds';

/** The size and padding of the map view, in points. */
export type MapLayout = {
  width: number;
  height: number;
} & MapViewProps['padding'];

const tileSize = 256;
const fitMargin = 40;
const maxFitZoom = 18;
const maxLat = 85;
const radiansPerDegree = Math.PI / 180;

/** Web Mercator, scaled so that a unit northward is as long on screen as a degree eastward. */
const toNorthing = (lat: number) =>
  Math.asinh(Math.tan(clamp(lat, -maxLat, maxLat) * radiansPerDegree)) /
  radiansPerDegree;

const toLatitude = (northing: number) =>
  Math.atan(Math.sinh(northing * radiansPerDegree)) / radiansPerDegree;

export const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

/** Replaces `fitToCoordinates`, which throws on Android when the padding leaves no visible area. */
export function fitCameraToBounds(bounds: Bounds, layout: MapLayout): Camera {
  const north = toNorthing(bounds.north);
  const south = toNorthing(bounds.south);
  const subtractMargins = (length: number) =>
    Math.max(length - 2 * fitMargin, fitMargin);
  const pointsPerDegree = Math.min(
    subtractMargins(layout.width) / widthOf(bounds),
    subtractMargins(layout.height - layout.top - layout.bottom) /
      (north - south),
  );
  return {
    center: {
      latitude: toLatitude((north + south) / 2),
      longitude: new LatLon(0, bounds.west + widthOf(bounds) / 2).lon,
    },
    zoom: clamp(Math.log2((pointsPerDegree * 360) / tileSize), 0, maxFitZoom),
    heading: 0,
    pitch: 0,
  };
}

/** The camera targets the centre of the area inside the padding; `bounds` covers the whole view. */
export function toViewport(
  { center, zoom = 0 }: Camera,
  { width, height, top, bottom }: MapLayout,
): MapViewport {
  const toDegrees = (length: number) => (length * 360) / (tileSize * 2 ** zoom);
  const heightAboveCentre = (height + top - bottom) / 2;
  const northing = toNorthing(center.latitude);
  return {
    centre: toPoint(center),
    zoom,
    bounds: wrapBounds({
      south: toLatitude(northing - toDegrees(height - heightAboveCentre)),
      west: center.longitude - toDegrees(width / 2),
      north: toLatitude(northing + toDegrees(heightAboveCentre)),
      east: center.longitude + toDegrees(width / 2),
    }),
  };
}
