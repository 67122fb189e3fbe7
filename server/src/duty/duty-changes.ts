import {
  isTracked,
  type AuditAction,
  type DutyState,
  type UnitStatus,
} from '@turnout/contract';
import type { OrgChange } from '../events/event-log';
import { recordAudit } from '../records/audit';
import { duties, type DutyRow } from './duty.tables';
import { toDutyState, noFix } from './duty.views';

/** Stores `edits` and appends their event. The fix is kept only while the same device is tracked. */
export async function saveDuty(
  { tx, org, append }: OrgChange,
  before: DutyRow,
  edits: Partial<DutyRow>,
): Promise<DutyState> {
  const edited = { ...before, ...edits };
  const tracked = isTracked(edited, org.policy);
  const keepsFix = tracked && edited.deviceId === before.deviceId;
  const set = { ...edits, tracked, ...(keepsFix ? {} : noFix) };
  const after = { ...before, ...set };
  await tx
    .insert(duties)
    .values(after)
    .onConflictDoUpdate({ target: [duties.orgId, duties.userId], set });
  const duty = toDutyState(after);
  append(
    { type: 'duty', duty },
    keepsFix ? undefined : { clearedSlot: after.slot },
  );
  return duty;
}

export type Shift = Pick<DutyRow, 'onDuty' | 'sharing' | 'deviceId'>;

export const isSameShift = (a: Shift, b: Shift): boolean =>
  a.onDuty === b.onDuty && a.sharing === b.sharing && a.deviceId === b.deviceId;

function getAuditAction(before: Shift, after: Shift): AuditAction | null {
  if (before.onDuty !== after.onDuty) {
    return after.onDuty ? 'duty_started' : 'duty_ended';
  }
  return after.onDuty && before.sharing !== after.sharing
    ? 'sharing_changed'
    : null;
}

/** `initiator.deviceId` is null unless the user made the change on one of their own devices. */
export async function changeShift(
  change: OrgChange,
  before: DutyRow,
  shift: Shift,
  initiator: { userId: string | null; deviceId: string | null },
): Promise<DutyState> {
  // Always later than the last change, even if this instance's clock is behind.
  const at = new Date(Math.max(Date.now(), before.changedAt.getTime() + 1));
  const action = getAuditAction(before, shift);
  if (action) {
    await recordAudit(change.tx, {
      orgId: before.orgId,
      action,
      actorId: initiator.userId,
      subjectId: before.userId,
      detail: shift.onDuty ? { sharing: shift.sharing } : {},
    });
  }
  return saveDuty(change, before, {
    ...shift,
    changedAt: at,
    changedBy: initiator.deviceId,
    ...(action === 'duty_started' && {
      status: 'available',
      statusAt: at,
      statusChosenAt: null,
    }),
  });
}

export async function changeStatus(
  change: OrgChange,
  before: DutyRow,
  status: UnitStatus,
  chosenAt: number,
): Promise<DutyState> {
  await recordAudit(change.tx, {
    orgId: before.orgId,
    action: 'status_changed',
    actorId: before.userId,
    subjectId: before.userId,
    detail: { status },
  });
  const at = Math.min(chosenAt, Date.now());
  return saveDuty(change, before, {
    status,
    statusAt: new Date(Math.max(at, before.statusAt.getTime())),
    statusChosenAt: new Date(at),
  });
}
