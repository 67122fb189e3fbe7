import type {
  Agency,
  Cursor,
  DutyState,
  Member,
  Organization,
  OrgEvent,
  SnapshotPage,
} from '@turnout/contract';
import { keyBy, mapValues, omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

/** One organization and its people, as of `cursor`. */
export interface Directory {
  cursor: Cursor;
  org: Organization;
  agencies: Record<string, Agency>;
  /** By user id, former members included. */
  members: Record<string, Member>;
  /** By user id: those on duty, and always the user themselves. */
  duties: Record<string, DutyState>;
}

export const createDirectoryStore = () =>
  createStore<{ byOrg: Record<string, Directory> }>(() => ({ byOrg: {} }));

function mergeByUserId<Row extends { userId: string }>(
  current: Record<string, Row>,
  rows: Row[] = [],
) {
  return rows.length
    ? { ...current, ...keyBy(rows, row => row.userId) }
    : current;
}

export function withPage(
  current: Directory | undefined,
  { head, cursor, members, duties }: SnapshotPage,
): Directory | undefined {
  const base = head
    ? {
        org: head.org,
        agencies: keyBy(head.agencies, agency => agency.id),
        members: {},
        duties: {},
      }
    : current;
  return (
    base && {
      ...base,
      cursor,
      members: mergeByUserId(base.members, members),
      duties: mergeByUserId(base.duties, duties),
    }
  );
}

/** Copies each large table once for a whole batch, and only if the batch changes it. */
export function withEvents(
  current: Directory,
  cursor: Cursor,
  events: OrgEvent[],
  ownId: string,
): Directory {
  const next = { ...current, cursor };
  const getMutableCopy = <Key extends 'members' | 'duties'>(key: Key) => {
    if (next[key] === current[key]) {
      next[key] = { ...current[key] };
    }
    return next[key];
  };

  for (const event of events) {
    switch (event.type) {
      case 'org':
        next.org = event.org;
        break;
      case 'agency':
        next.agencies = { ...next.agencies, [event.agency.id]: event.agency };
        break;
      case 'agency_deleted':
        next.agencies = omit(next.agencies, [event.agencyId]);
        next.members = mapValues(next.members, member =>
          member.agencyId === event.agencyId
            ? { ...member, agencyId: null }
            : member,
        );
        break;
      case 'member':
        getMutableCopy('members')[event.member.userId] = event.member;
        break;
      case 'duty': {
        const { duty } = event;
        // A reply can bring the user's own state ahead of the events before it.
        if (duty.changedAt < (next.duties[duty.userId]?.changedAt ?? '')) {
          break;
        }
        if (duty.onDuty || duty.maydayId || duty.userId === ownId) {
          getMutableCopy('duties')[duty.userId] = duty;
        } else {
          delete getMutableCopy('duties')[duty.userId];
        }
        break;
      }
    }
  }
  return next;
}
