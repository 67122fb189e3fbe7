import { offDuty } from '../duty/duty.refusals';
import type { DutyRow } from '../duty/duty.tables';
import { Refusal } from '../http/refusal';

/** Throws the reason why `storeReports` drops every fix from `deviceId`, if there is one. */
export function requireTrackedDevice(duty: DutyRow, deviceId: string): void {
  if (!duty.onDuty) {
    throw offDuty();
  }
  if (!duty.tracked) {
    throw new Refusal(409, 'not_sharing', 'You are not sharing your location.');
  }
  if (duty.deviceId !== deviceId) {
    throw new Refusal(
      409,
      'not_reporting_device',
      'Another of your devices reports your location.',
    );
  }
}
