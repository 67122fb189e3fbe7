import { z } from 'zod';
import { because, id, instant } from '../fields';
import { limits } from '../limits';

export const UnitStatus = z.enum([
  'available',
  'en_route',
  'on_scene',
  'out_of_service',
]);
export type UnitStatus = z.infer<typeof UnitStatus>;

export const DutyState = z.object({
  userId: id,
  orgId: id,
  onDuty: z.boolean(),
  sharing: z.boolean(),
  /** When duty, sharing or the reporting device last changed. */
  changedAt: instant,
  /** The reporting device. Null off duty, and for everyone but the person themselves. */
  deviceId: id.nullable(),
  status: UnitStatus,
  statusAt: instant,
  /** The unit's open mayday. */
  maydayId: id.nullable(),
});
export type DutyState = z.infer<typeof DutyState>;

const degrees = (name: string, most: number) =>
  z
    .number()
    .refine(
      value => Math.abs(value) <= most,
      because(`invalid_${name}`, `A ${name} is between -${most} and ${most}.`),
    )
    .meta({ minimum: -most, maximum: most });

export const Point = z.object({
  lat: degrees('latitude', 90),
  lng: degrees('longitude', 180),
});
export type Point = z.infer<typeof Point>;

const isAPlace = ({ lat, lng }: Point) => lat !== 0 || lng !== 0;

const reading = Point.extend({
  accuracyM: z.number().min(0).max(limits.accuracyM),
  headingDeg: z.number().min(0).max(360).nullable().default(null),
  speedMps: z.number().min(0).max(limits.speedMps).nullable().default(null),
  recordedAt: instant,
});

export const FixReport = reading.refine(
  isAPlace,
  because('no_position', '(0, 0) is what a receiver reports with no position.'),
);
export type FixReport = z.infer<typeof FixReport>;

export const LocationFix = reading.extend({ userId: id, orgId: id });
export type LocationFix = z.infer<typeof LocationFix>;

/** A fix as it is held in memory and sent on the socket. */
export interface Fix extends Omit<FixReport, 'recordedAt'> {
  /** Milliseconds since 1970. */
  at: number;
}

export const toFix = ({ recordedAt, ...rest }: FixReport): Fix => ({
  ...rest,
  at: Date.parse(recordedAt),
});

export const toFixReport = ({ at, ...rest }: Fix): FixReport => ({
  ...rest,
  recordedAt: new Date(at).toISOString(),
});

/** The fix of the member with this slot. */
export interface UnitFix extends Fix {
  slot: number;
}

export const Unit = DutyState.pick({
  userId: true,
  sharing: true,
  status: true,
  statusAt: true,
  maydayId: true,
}).extend({
  displayName: z.string(),
  callsign: z.string(),
  agencyId: id.nullable(),
  fix: LocationFix.nullable(),
});
export type Unit = z.infer<typeof Unit>;
