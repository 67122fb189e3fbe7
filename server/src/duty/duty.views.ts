import {
  toFixReport,
  type DutyState,
  type Fix,
  type LocationFix,
} from '@turnout/contract';
import type { DutyRow } from './duty.tables';

export const noFix = {
  lat: null,
  lng: null,
  accuracyM: null,
  headingDeg: null,
  speedMps: null,
  fixAt: null,
  fixStoredAt: null,
};

/** The duty of a member who has no row yet. */
export const createInitialDuty = ({
  orgId,
  userId,
  slot,
}: Pick<DutyRow, 'orgId' | 'userId' | 'slot'>): DutyRow => ({
  orgId,
  userId,
  slot,
  onDuty: false,
  sharing: false,
  tracked: false,
  changedAt: new Date(0),
  changedBy: null,
  deviceId: null,
  status: 'available',
  statusAt: new Date(0),
  statusChosenAt: null,
  maydayId: null,
  ...noFix,
});

/** Includes `deviceId`, which must be removed for any other viewer. */
export const toDutyState = (row: DutyRow): DutyState => ({
  userId: row.userId,
  orgId: row.orgId,
  onDuty: row.onDuty,
  sharing: row.sharing,
  changedAt: row.changedAt.toISOString(),
  deviceId: row.deviceId,
  status: row.status,
  statusAt: row.statusAt.toISOString(),
  maydayId: row.maydayId,
});

export function extractFix(row: DutyRow): Fix | null {
  const { lat, lng, accuracyM, headingDeg, speedMps, fixAt: at } = row;
  return lat === null || lng === null || accuracyM === null || at === null
    ? null
    : { lat, lng, accuracyM, headingDeg, speedMps, at };
}

export function toLocationFix(row: DutyRow | null): LocationFix | null {
  const fix = row && extractFix(row);
  return fix && { userId: row.userId, orgId: row.orgId, ...toFixReport(fix) };
}
