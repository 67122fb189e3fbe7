import {
  formatDegrees,
  formatPoint,
} from '@turnout/mobile/src/utils/coordinates';
import { metresBetween } from '@turnout/mobile/src/utils/distance';
import {
  compassPoint,
  formatDistance,
} from '@turnout/mobile/src/utils/distanceText';
import { readCoordinates } from '@turnout/mobile/src/utils/typedCoordinates';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const chicago = { lat: 41.8781, lng: -87.6298 };
const propertyOptions = { seed: 20270107, numRuns: 1500 };

function parsePoint(text: string) {
  const result = readCoordinates(text);
  if (!result || 'fault' in result) {
    throw new Error(`"${text}" parsed as ${JSON.stringify(result)}`);
  }
  return result.point;
}

describe('typed coordinates', () => {
  test.each([
    ['41.8781, -87.6298', 'decimal', 0.01],
    ['41.8781, −87.6298', 'decimal', 0.01],
    ['41,8781; -87,6298', 'decimal', 0.01],
    ['41,8781 -87,6298', 'decimal', 0.01],
    ['41,8781,-87,6298', 'decimal', 0.01],
    ['  (41.8781,-87.6298)\n', 'decimal', 0.01],
    ['+41.8781\t–87.6298', 'decimal', 0.01],
    ['41.8781, - 87.6298', 'decimal', 0.01],
    ['41.8781° N, 87.6298° W', 'decimal', 0.01],
    ['87.6298w 41.8781n', 'decimal', 0.01],
    ['41.8781 N, -87.6298 W', 'decimal', 0.01],
    ['Lat: 41.8781 Long: -87.6298', 'decimal', 0.01],
    ['geo:41.8781,-87.6298', 'decimal', 0.01],
    ['N 41 52.686 W 087 37.788', 'minutes', 1],
    ['41-52.686N 87-37.788W', 'minutes', 1],
    ['41 52.686 -87 37.788', 'minutes', 1],
    [`41°52'41.2"N 87°37'47.3"W`, 'seconds', 2],
    ['41°52’41.2”N 87°37’47.3”W', 'seconds', 2],
    ['41º 52′ 41.2″ N, 87º 37′ 47.3″ W', 'seconds', 2],
    ['16T DM 47741 36433', 'usng', 1],
    ['16tdm47743643', 'usng', 8],
  ])('%s is downtown Chicago', (text, notation, toleranceM) => {
    expect(readCoordinates(text)).toMatchObject({ notation });
    expect(metresBetween(parsePoint(text), chicago)).toBeLessThan(toleranceM);
  });

  test.each([
    ['41.50, -87.30', 41.5, -87.3],
    ['0, 32.5', 0, 32.5],
    ['52, 180', 52, 180],
    ['-0 30.0, -0 15.0', -0.5, -0.25],
  ])('%s parses as (%d, %d)', (text, lat, lng) => {
    expect(parsePoint(text)).toEqual({ lat, lng });
  });

  test('the echo names the hemispheres, so that a dropped minus shows', () => {
    expect(readCoordinates('41.8781 87.6298')).toMatchObject({
      echo: '41.87810°N 087.62980°E',
    });
  });

  test('the echo of a grid reference is spaced and in upper case', () => {
    expect(readCoordinates('16tdm47743643')).toMatchObject({
      echo: '16T DM 4774 3643',
    });
  });

  test.each([
    ['18TUJ23480647', 'band'],
    ['16T DM 4774 364', 'oddDigits'],
    ['16TDM4774364', 'oddDigits'],
    ['16T DM 47741 364', 'oddDigits'],
    ['16T DM 477411 364331', 'gridLength'],
    ['16T ZM 4774 3643', 'gridSquare'],
    ['61T DM 4774 3643', 'gridSquare'],
    ['91, -87.6', 'latitude'],
    ['41.8, -187.6', 'longitude'],
    ['41 62.5N 87 37.7W', 'sixty'],
    ['41.5 52.6N 87.2 37.7W', 'fraction'],
    ['41.8N 87.6S', 'hemispheres'],
    ['-41.8N 87.6W', 'sign'],
  ])('%s is rejected with the fault %s', (text, fault) => {
    expect(readCoordinates(text)).toEqual({ fault });
  });

  test.each(['', 'E-12', 'e12', 'jose', '10-4', '41.8781', '1, 2, 3', 'news'])(
    '"%s" does not parse as coordinates',
    text => expect(readCoordinates(text)).toBeNull(),
  );

  test('no input throws or yields an out-of-range point', () => {
    const unit = fc.constantFrom(...'0123456789 .,;-°\'"NSEWTDM');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 24, size: 'max' }), text => {
        const result = readCoordinates(text);
        return (
          !(result && 'point' in result) ||
          (Math.abs(result.point.lat) <= 90 &&
            Math.abs(result.point.lng) <= 180)
        );
      }),
      propertyOptions,
    );
  });
});

describe('formatted coordinates', () => {
  test.each([
    ['decimal', '41.87810, -87.62980'],
    ['minutes', "41°52.686'N 087°37.788'W"],
    ['usng', '16T DM 47741 36433'],
  ] as const)('the %s format is %s', (format, expected) => {
    expect(formatPoint(chicago, format)).toBe(expected);
  });

  test("grid digits are truncated, as in NGA's published example", () => {
    const honolulu = { lat: 21.309444, lng: -157.916861 };
    expect(formatPoint(honolulu, 'usng')).toBe('4Q FJ 12340 56781');
  });

  test('the poles, which have no grid square, show in degrees', () => {
    expect(formatPoint({ lat: -90, lng: 0 }, 'usng')).toBe(
      '-90.00000, 0.00000',
    );
  });

  // Whole degrees fall on the edges of zones and bands.
  const createDegreesArbitrary = (max: number) =>
    fc.oneof(
      fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(n => n / 1e6),
      fc.integer({ min: -max, max }),
    );
  const pointArbitrary = fc.record({
    lat: createDegreesArbitrary(90),
    lng: createDegreesArbitrary(180),
  });

  test.each(['decimal', 'minutes', 'seconds', 'usng'] as const)(
    'a point formatted as %s parses back to within 2.2 m',
    format =>
      fc.assert(
        fc.property(pointArbitrary, point => {
          const text =
            format === 'seconds'
              ? formatDegrees(point, 'dms')
              : formatPoint(point, format);
          expect(metresBetween(parsePoint(text), point)).toBeLessThan(2.2);
        }),
        propertyOptions,
      ),
  );
});

test.each([
  [137, 'metric', '137 m'],
  [999.7, 'metric', '1 km'],
  [2440, 'metric', '2.4 km'],
  [137, 'imperial', '449 ft'],
  [20_000, 'imperial', '12 mi'],
] as const)('%d m in %s units is %s', (metres, system, expected) => {
  expect(formatDistance(metres, system)).toBe(expected);
});

test('a bearing maps to the nearest of eight compass points', () => {
  expect([0, 44, 200, 350].map(compassPoint)).toEqual(['N', 'NE', 'S', 'N']);
});
