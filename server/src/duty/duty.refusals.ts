import { Refusal } from '../http/refusal';

export const offDuty = () =>
  new Refusal(409, 'off_duty', 'You are not on duty in this organization.');

export const dutyChanged = () =>
  new Refusal(
    409,
    'duty_changed',
    'Another device or an admin has changed your duty since.',
  );

export const maydayOpen = () =>
  new Refusal(
    409,
    'mayday_open',
    'This unit has an open mayday. Clear it first.',
  );
