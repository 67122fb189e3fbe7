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

const gridPattern = /^(\d\d?) ?([A-Z]) ?([A-Z])([A-Z]) ?(\d+)(?:[ ,-]+(\d+))?$/;
const bands = 'CDEFGHJKLMNPQRSTUVWX';
const metresPerDegree = 111_000;

function parseGrid(match: string[]): TypedPoint {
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

  // The digits identify a square's south-west corner. Its centre minimizes the error.
  const [east, north] = [digits.slice(0, half), digits.slice(half)];
  const sideM = 10 ** (5 - half);
  const toSquareCentre = (axisDigits: string) =>
    (Number(axisDigits) + 0.5) * sideM;
  const [, position] = attempt(() =>
    new Mgrs(
      Number(zone),
      band,
      column,
      row,
      toSquareCentre(east),
      toSquareCentre(north),
    )
      .toUtm()
      .toLatLon(),
  );
  if (!position) {
    return { fault: 'gridSquare' };
  }

  // For a wrong band letter, the library returns a point 2,000 km away instead of throwing.
  const south = bands.indexOf(band) * 8 - 80;
  const toleranceDeg = sideM / metresPerDegree;
  const height = band === 'X' ? 12 : 8;
  if (
    position.lat < south - toleranceDeg ||
    position.lat > south + height + toleranceDeg
  ) {
    return { fault: 'band' };
  }
  return {
    point: { lat: position.lat, lng: position.lon },
    notation: 'usng',
    echo: `${Number(zone)}${band} ${column}${row} ${east} ${north}`,
  };
}

const extractNumbers = (text: string): string[] =>
  text.match(/-?[\d.]+/g) ?? [];

/** Splits a coordinate pair at its hemisphere letters, at a separator, or into two equal halves. */
function splitAngles(text: string): string[] {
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
  const numbers = /[.°]/.test(text) ? extractNumbers(text) : [];
  const half = numbers.length / 2;
  return Number.isInteger(half)
    ? [numbers.slice(0, half).join(' '), numbers.slice(half).join(' ')]
    : [];
}

function parseAngle(half: string) {
  const numbers = extractNumbers(half);
  // A hyphen after the degrees is a separator, not a minus sign.
  const parts = numbers.map(number => number.replace('-', ''));
  const letter = /[NSEW]/.exec(half)?.[0] ?? '';
  const minus = !!numbers[0]?.startsWith('-');
  const size = Dms.parse(parts.join(' '));
  const degrees = minus || /[SW]/.test(letter) ? -size : size;
  return { parts: parts.map(Number), letter, minus, degrees };
}

function validateAngle({
  parts,
  letter,
  minus,
}: ReturnType<typeof parseAngle>) {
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

function parseDegrees(text: string): TypedPoint | null {
  const angles = splitAngles(text).map(parseAngle);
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
  const fault = validateAngle(lat) ?? validateAngle(lng);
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

/** Parses coordinates in any supported notation. Returns null if `typed` resembles none. */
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

  const grid = gridPattern.exec(text);
  if (grid) {
    return parseGrid(grid);
  }
  if (!/^[\dNSEW .,;/°-]+$/.test(text)) {
    return null;
  }
  const decimalCommas = !text.includes('.');
  return parseDegrees(
    decimalCommas ? text.replace(/(\d),(\d+)/g, '$1.$2') : text,
  );
}
