import type { Alert } from '../records/alert';

/** Whether it should be sounding for this person. */
export const awaitsAnswer = (alert: Alert): boolean =>
  alert.endedAt === null && alert.addressed && alert.ackAt === null;

/**
 * Whether this person's devices keep it in view: they must answer it, they follow
 * its tally, or it is a roll call, whose answer they may still change.
 */
export const isOpenFor = (alert: Alert): boolean =>
  awaitsAnswer(alert) ||
  (alert.endedAt === null &&
    (alert.tally !== null || alert.kind === 'roll_call'));

/** Whether an alert or message is old enough at `seenAt` that it must show its age. Times are in milliseconds. */
export const isLate = (writtenAt: number, seenAt: number): boolean =>
  seenAt - writtenAt >= 60_000;
