import type { Point } from '@turnout/contract';
import { attempt } from 'es-toolkit';
import Dms from 'geodesy/dms.js';
import Mgrs from 'geodesy/mgrs.js';
import type strings from '../i18n/en/map';
import { formatDegrees } from './coordinates';

type Fault = { fault: keyof typeof strings.typed.fault };

export type TypedPoint =
  | Fault
  | {
      point: Point;
      notation: keyof typeof strings.typed.read;
      /** What was typed, written out in full. */
      echo: string;
    };

const gridShape = /^(\d\d?) ?([A-Z]) ?([A-Z])([A-Z]) ?(\d+)(?:[ ,-]+(\d+))?$/;
const bands = 'CDEFGHJKLMNPQRSTUVWX';
const metresPerDegree = 111_000;

function readGrid(match: string[]): TypedPoint {
  const [, zone = '', band = '', column = '', row = '', first = '', second] =
    match;
  const digits = first + (second ?? '');
  const half = digits.length / 2;
  if (!Number.isInteger(half) || (second && second.length !== half)) {
    return { fault: 'oddDigits' };
  }
  if (half < 2 || half > 5) {
    return { fault: 'gridLength' };
  }

  // The digits name a square by its corner. Its middle is nearest to whatever was meant.
  const [east, north] = [digits.slice(0, half), digits.slice(half)];
  const sideM = 10 ** (5 - half);
  const middle = (cut: string) => (Number(cut) + 0.5) * sideM;
  const [, place] = attempt(() =>
    new Mgrs(Number(zone), band, column, row, middle(east), middle(north))
      .toUtm()
      .toLatLon(),
  );
  if (!place) {
    return { fault: 'gridSquare' };
  }

  // Given a wrong band letter, the library lands 2,000 km away without complaint.
  const south = bands.indexOf(band) * 8 - 80;
  const slack = sideM / metresPerDegree;
  const height = band === 'X' ? 12 : 8;
  if (place.lat < south - slack || place.lat > south + height + slack) {
    return { fault: 'band' };
  }
  return {
    point: { lat: place.lat, lng: place.lon },
    notation: 'usng',
    echo: `${Number(zone)}${band} ${column}${row} ${east} ${north}`,
  };
}

const numbersIn = (text: string): string[] => text.match(/-?[\d.]+/g) ?? [];

/** The two angles of a pair: parted by hemisphere letters, by a separator, or down the middle. */
function halvesOf(text: string): string[] {
  if (/[NSEW]/.test(text)) {
    const lettered =
      /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/.exec(text) ??
      /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/.exec(text);
    return lettered?.slice(1) ?? [];
  }
  if (/[,;/]/.test(text)) {
    return text.split(/[,;/]/);
  }
  // Bare whole numbers, such as "10-4", are more likely a callsign.
  const numbers = /[.°]/.test(text) ? numbersIn(text) : [];
  const half = numbers.length / 2;
  return Number.isInteger(half)
    ? [numbers.slice(0, half).join(' '), numbers.slice(half).join(' ')]
    : [];
}

function angleOf(half: string) {
  const numbers = numbersIn(half);
  // A hyphen after the degrees only parts them from the minutes.
  const parts = numbers.map(number => number.replace('-', ''));
  const letter = /[NSEW]/.exec(half)?.[0] ?? '';
  const minus = !!numbers[0]?.startsWith('-');
  const size = Dms.parse(parts.join(' '));
  const degrees = minus || /[SW]/.test(letter) ? -size : size;
  return { parts: parts.map(Number), letter, minus, degrees };
}

function faultOf({ parts, letter, minus }: ReturnType<typeof angleOf>) {
  if (minus && /[NE]/.test(letter)) {
    return 'sign';
  }
  if (!parts.slice(0, -1).every(Number.isInteger)) {
    return 'fraction';
  }
  return parts.slice(1).some(part => part >= 60) ? 'sixty' : null;
}

const notations = [
  ['decimal', 'd'],
  ['minutes', 'dm'],
  ['seconds', 'dms'],
] as const;

function readDegrees(text: string): TypedPoint | null {
  const angles = halvesOf(text).map(angleOf);
  const [first, second] = angles;
  const [notation, parts] =
    notations[Math.max(...angles.map(angle => angle.parts.length)) - 1] ?? [];
  if (
    !(first && second && notation && parts) ||
    angles.length > 2 ||
    angles.some(angle => Number.isNaN(angle.degrees))
  ) {
    return null;
  }

  const [lat, lng] = /[EW]/.test(first.letter)
    ? [second, first]
    : [first, second];
  if (/[EW]/.test(lat.letter) || /[NS]/.test(lng.letter)) {
    return { fault: 'hemispheres' };
  }
  const fault = faultOf(lat) ?? faultOf(lng);
  if (fault) {
    return { fault };
  }
  if (Math.abs(lat.degrees) > 90) {
    return { fault: 'latitude' };
  }
  if (Math.abs(lng.degrees) > 180) {
    return { fault: 'longitude' };
  }
  const point = { lat: lat.degrees, lng: lng.degrees };
  return { point, notation, echo: formatDegrees(point, parts) };
}

/** Reads a place in any notation that people use. Null if the text does not look like one. */
export function readCoordinates(typed: string): TypedPoint | null {
  const text = typed
    .replace(/[º˚]/g, '°')
    .replace(/['"`´‘’“”′″():+\u200b-\u200f]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replaceAll('- ', '-')
    .trim()
    .replace(/^GEO |^LAT[A-Z]*(.+?)(?:LON|LNG)[A-Z]*/, '$1')
    .trim();

  const grid = gridShape.exec(text);
  if (grid) {
    return readGrid(grid);
  }
  if (!/^[\dNSEW .,;/°-]+$/.test(text)) {
    return null;
  }
  const decimalCommas = !text.includes('.');
  return readDegrees(
    decimalCommas ? text.replace(/(\d),(\d+)/g, '$1.$2') : text,
  );
}
