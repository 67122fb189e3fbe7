import { offDuty } from '../duty/duty.refusals';
import type { DutyRow } from '../duty/duty.tables';
import { Refusal } from '../http/refusal';

type Check = (duty: DutyRow, deviceId: string) => Refusal | null;

const isOnDuty: Check = duty => (duty.onDuty ? null : offDuty());

const isSharing: Check = duty =>
  duty.tracked
    ? null
    : new Refusal(409, 'not_sharing', 'You are not sharing your location.');

const isReportingDevice: Check = (duty, deviceId) =>
  duty.deviceId === deviceId
    ? null
    : new Refusal(
        409,
        'not_reporting_device',
        'Another of your devices reports your location.',
      );

const checks = [isOnDuty, isSharing, isReportingDevice];

/** Why this device's fixes are not taken, or null if they are. */
export const refusalOfFix: Check = (duty, deviceId) =>
  checks.map(check => check(duty, deviceId)).find(Boolean) ?? null;
