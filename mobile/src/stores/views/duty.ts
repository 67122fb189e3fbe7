import type { DutyState, UnitStatus } from '@turnout/contract';
import type { Directory } from '../directoryStore';
import type { Shift } from '../dutyStore';
import { itemsFor, type OutboxItem } from '../outboxStore';

/** The user's duty state, with queued changes applied optimistically. */
export interface OwnDuty {
  /** Where they are on duty; null when they are off. */
  orgId: string | null;
  onDuty: boolean;
  sharing: boolean;
  /** False on duty when another device reports. */
  reportsHere: boolean;
  /** The server has yet to confirm the latest change. */
  unconfirmed: boolean;
  status: UnitStatus;
  statusAt: string | null;
  statusUnconfirmed: boolean;
}

export const ownDutyStates = (
  byOrg: Record<string, Directory>,
  userId: string | undefined,
): DutyState[] =>
  Object.values(byOrg).flatMap(({ duties }) => duties[userId ?? ''] ?? []);

export function ownDutyOf(
  states: DutyState[],
  shift: Shift | null,
  outbox: OutboxItem[],
): OwnDuty {
  const unconfirmed = itemsFor(outbox, 'setDuty').length > 0;
  const confirmed = states.find(
    state =>
      state.onDuty && (shift ? state.orgId === shift.orgId : !unconfirmed),
  );
  const current = shift ?? confirmed;
  const queuedStatus = itemsFor(outbox, 'setStatus').at(-1);
  return {
    orgId: current?.orgId ?? null,
    onDuty: current !== undefined,
    sharing: current?.sharing ?? false,
    reportsHere: shift !== null,
    unconfirmed,
    status: queuedStatus?.payload.status ?? confirmed?.status ?? 'available',
    statusAt: queuedStatus?.payload.at ?? confirmed?.statusAt ?? null,
    statusUnconfirmed: queuedStatus !== undefined,
  };
}
