import { defaultPolicy, isWithin } from '@turnout/contract';
import { boundsAround, widthOf } from '@turnout/mobile/src/utils/bounds';
import {
  clusterUnits,
  markerBudget,
  getExpansionZoom,
} from '@turnout/mobile/src/utils/clusters';
import { metresBetween } from '@turnout/mobile/src/utils/distance';
import {
  buildUnits,
  getSighting,
  noFilter,
  placeUnits,
  searchUnits,
  sortByDistance,
} from '@turnout/mobile/src/utils/units';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const now = Date.parse('2027-01-07T12:00:00Z');
const downtown = { lat: 41.8781, lng: -87.6298 };
const mayday = { duty: { maydayId: 'mayday-1' } };

const createFix = (point, ageSec = 0) => ({
  ...point,
  at: now - ageSec * 1000,
});

/** Unit N has the id "user-N", the slot N and, by default, the callsign "U-N". */
function createUnits(overrides) {
  const members = overrides.map((member, slot) => ({
    userId: `user-${slot}`,
    slot,
    status: 'active',
    callsign: `U-${slot}`,
    ...member,
  }));
  const duties = members.map(({ userId, duty }) => [
    userId,
    {
      onDuty: true,
      sharing: true,
      status: 'available',
      maydayId: null,
      ...duty,
    },
  ]);
  return buildUnits(members, Object.fromEntries(duties), {});
}

function createPlacedUnits(points, overrides = points.map(() => ({}))) {
  const fixes = new Map(points.map((point, slot) => [slot, createFix(point)]));
  return placeUnits(createUnits(overrides), fixes, defaultPolicy, now);
}

const getCallsigns = units => units.map(unit => unit.callsign);

describe('getSighting', () => {
  const [{ duty }] = createUnits([{}]);

  test.each([
    [300, 'fresh'],
    [301, 'stale'],
    [3600, 'stale'],
    [3601, 'hidden'],
  ])('a fix %i s old is %s', (ageSec, expected) => {
    const fix = createFix(downtown, ageSec);
    expect(getSighting(duty, fix, defaultPolicy, now).state).toBe(expected);
  });

  test.each([{ sharing: false }, { onDuty: false }])(
    'a cached fix is withheld when %j',
    change => {
      const sighting = getSighting(
        { ...duty, ...change },
        createFix(downtown),
        defaultPolicy,
        now,
      );
      expect(sighting).toEqual({ state: 'unshared' });
    },
  );
});

test('of two units with two-hour-old fixes, only the mayday keeps its marker', () => {
  const fixes = new Map([0, 1].map(slot => [slot, createFix(downtown, 7200)]));
  const placed = placeUnits(
    createUnits([{}, mayday]),
    fixes,
    defaultPolicy,
    now,
  );
  expect(placed).toMatchObject([{ unit: { callsign: 'U-1' }, stale: true }]);
});

describe('buildUnits', () => {
  test('omits off-duty and removed members', () => {
    const units = createUnits([
      {},
      { duty: { onDuty: false } },
      { status: 'removed' },
    ]);
    expect(getCallsigns(units)).toEqual(['U-0']);
  });

  test('keeps an off-duty member whose mayday is open', () => {
    expect(
      createUnits([{ duty: { ...mayday.duty, onDuty: false } }]),
    ).toHaveLength(1);
  });

  test('uses the name of a member with no callsign', () => {
    const units = createUnits([{ callsign: '', displayName: 'Zoe Park' }]);
    expect(getCallsigns(units)).toEqual(['Zoe Park']);
  });
});

describe('searchUnits', () => {
  const units = createUnits([
    { callsign: 'E-2', agencyId: 'fire', duty: { status: 'on_scene' } },
    { callsign: 'E-12', displayName: 'José Ortiz', agencyId: 'fire' },
    { callsign: '1ADM12', agencyId: 'police' },
    { callsign: 'M-4', agencyId: 'ems' },
  ]);

  test.each([
    [{ query: 'e12' }, ['E-12']],
    [{ query: ' JOSE ' }, ['E-12']],
    [{ agencyIds: ['fire'] }, ['E-2', 'E-12']],
    [{ agencyIds: ['fire', 'ems'] }, ['E-2', 'E-12', 'M-4']],
    [{ agencyIds: ['fire'], statuses: ['available'] }, ['E-12']],
  ])('the filter %j leaves %j', (filter, expected) => {
    const { shown } = searchUnits(units, { ...noFilter, ...filter });
    expect(getCallsigns(shown)).toEqual(expected);
  });

  test('no filter hides a mayday', () => {
    const filter = { ...noFilter, query: 'zzz', agencyIds: ['ems'] };
    const { shown } = searchUnits(createUnits([{}, mayday]), filter);
    expect(getCallsigns(shown)).toEqual(['U-1']);
  });

  test('coordinates yield a point and hide no unit', () => {
    const result = searchUnits(units, {
      ...noFilter,
      query: '41.8781, -87.6298',
    });
    expect(result).toMatchObject({
      shown: units,
      typedPoint: { point: downtown },
    });
  });

  test('a callsign that resembles a grid reference finds its unit', () => {
    const result = searchUnits(units, { ...noFilter, query: '1adm12' });
    expect(result).toMatchObject({
      shown: [{ callsign: '1ADM12' }],
      typedPoint: null,
    });
  });
});

test('sortByDistance puts maydays first and units with no position last', () => {
  const distances = new Map([
    ['user-1', 900],
    ['user-2', 40],
    ['user-3', 5000],
  ]);
  const sorted = sortByDistance(createUnits([{}, {}, {}, mayday]), distances);
  expect(getCallsigns(sorted)).toEqual(['U-3', 'U-2', 'U-1', 'U-0']);
});

describe('units at (52, 179.999) and (52, -179.999)', () => {
  const west = { lat: 52, lng: 179.999 };
  const east = { lat: 52, lng: -179.999 };

  test('are 137 m apart', () => {
    expect(metresBetween(west, east)).toBeCloseTo(137, 0);
  });

  test('fit in one small view', () => {
    expect(widthOf(boundsAround([west, east]))).toBeLessThan(0.01);
  });
});

test('boundsAround contains every point', () => {
  const createDegreesArbitrary = max =>
    fc.integer({ min: -max * 1e5, max: max * 1e5 }).map(n => n / 1e5);
  const point = fc.record({
    lat: createDegreesArbitrary(90),
    lng: createDegreesArbitrary(180),
  });
  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), points =>
      points.every(each => isWithin(each, boundsAround(points))),
    ),
    { seed: 3, numRuns: 500 },
  );
});

describe('clusterUnits', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({
    lat: 41.7 + (index % 71) * 0.004,
    lng: -87.9 + Math.floor(index / 71) * 0.005,
  }));
  const viewport = { bounds: boundsAround(points), zoom: 13 };
  const createPair = gapDeg =>
    createPlacedUnits([downtown, { ...downtown, lat: downtown.lat + gapDeg }]);

  test('counts each of 5,000 units once', () => {
    const members = clusterUnits(createPlacedUnits(points), viewport).flatMap(
      cluster => cluster.members,
    );
    expect(members).toHaveLength(5000);
    expect(new Set(members).size).toBe(5000);
  });

  test('keeps 5,000 units within the marker budget', () => {
    const clusters = clusterUnits(createPlacedUnits(points), viewport);
    expect(clusters.length).toBeLessThanOrEqual(markerBudget);
  });

  test('never clusters a mayday or the selected unit', () => {
    const placed = createPlacedUnits(Array(4).fill(downtown), [
      {},
      {},
      {},
      mayday,
    ]);
    const groups = clusterUnits(placed, viewport, 'user-0').map(({ members }) =>
      getCallsigns(members.map(({ unit }) => unit)).join(),
    );
    expect(groups.sort()).toEqual(['U-0', 'U-1,U-2', 'U-3']);
  });

  test('a cluster splits at its expansion zoom', () => {
    const pair = createPair(0.002);
    const zoom = getExpansionZoom(
      clusterUnits(pair, viewport)[0],
      viewport.zoom,
    );
    expect(clusterUnits(pair, { ...viewport, zoom })).toHaveLength(2);
  });

  test('units 11 m apart have no expansion zoom', () => {
    const [cluster] = clusterUnits(createPair(0.0001), viewport);
    expect(getExpansionZoom(cluster, viewport.zoom)).toBeNull();
  });
});
