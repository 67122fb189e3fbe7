import { round } from 'es-toolkit';
import Dms from 'geodesy/dms.js';
import { i18n } from '../i18n';

const systems = {
  metric: { short: 'm', shortM: 1, long: 'km', longM: 1000 },
  imperial: { short: 'ft', shortM: 0.3048, long: 'mi', longM: 1609.344 },
} as const;

/** "137 m", "2.4 km", "450 ft" or "12 mi". */
export function formatDistance(metres: number, system: keyof typeof systems) {
  const { short, shortM, long, longM } = systems[system];
  const near = Math.round(metres / shortM);
  const far = metres / longM;
  return near < 1000
    ? i18n.t(`map.distance.${short}`, { amount: near })
    : i18n.t(`map.distance.${long}`, { amount: round(far, far < 10 ? 1 : 0) });
}

/** One of the eight points, such as "NE". */
export const compassPoint = (degrees: number): string =>
  Dms.compassPoint(degrees, 2);
