import type { FixReport } from '@turnout/contract';
import type { Api } from './api';

export const fixAt = (lat: number, more: Partial<FixReport> = {}) => ({
  lat,
  lng: -87.6298,
  accuracyM: 5,
  headingDeg: null,
  speedMps: null,
  recordedAt: new Date().toISOString(),
  ...more,
});

export const report = (unit: Api, lat: number, more?: Partial<FixReport>) =>
  unit.call('reportFix', { body: fixAt(lat, more) });

export const setDuty = (unit: Api, onDuty: boolean, sharing = true) =>
  unit.call('setDuty', { body: { onDuty, sharing } });

export const unitsOf = async (viewer: Api) =>
  (await viewer.call('listUnits')).units;
