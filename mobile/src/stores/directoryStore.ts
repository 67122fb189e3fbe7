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

function merged<Row extends { userId: string }>(
  held: Record<string, Row>,
  rows: Row[] = [],
) {
  return rows.length ? { ...held, ...keyBy(rows, row => row.userId) } : held;
}

export function withPage(
  held: Directory | undefined,
  { head, cursor, members, duties }: SnapshotPage,
): Directory | undefined {
  const base = head
    ? {
        org: head.org,
        agencies: keyBy(head.agencies, agency => agency.id),
        members: {},
        duties: {},
      }
    : held;
  return (
    base && {
      ...base,
      cursor,
      members: merged(base.members, members),
      duties: merged(base.duties, duties),
    }
  );
}

/** Copies each large table once for a whole batch, and only if the batch changes it. */
export function withEvents(
  held: Directory,
  cursor: Cursor,
  events: OrgEvent[],
  ownId: string,
): Directory {
  const next = { ...held, cursor };
  const writable = <Key extends 'members' | 'duties'>(key: Key) => {
    if (next[key] === held[key]) {
      next[key] = { ...held[key] };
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
        writable('members')[event.member.userId] = event.member;
        break;
      case 'duty': {
        const { duty } = event;
        // A reply can bring the user's own state ahead of the events before it.
        if (duty.changedAt < (next.duties[duty.userId]?.changedAt ?? '')) {
          break;
        }
        if (duty.onDuty || duty.maydayId || duty.userId === ownId) {
          writable('duties')[duty.userId] = duty;
        } else {
          delete writable('duties')[duty.userId];
        }
        break;
      }
    }
  }
  return next;
}
