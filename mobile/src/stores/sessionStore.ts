import type { ErrorReply, Membership, User } from '@turnout/contract';
import { createStore } from 'zustand/vanilla';

/** A background event that the UI shows once. */
export type Notice =
  | { kind: 'signedOut' }
  | { kind: 'joined' }
  | { kind: 'removed'; orgName: string; unsentCount: number }
  | { kind: 'refused'; error: ErrorReply };

export interface SessionState {
  phase: 'loading' | 'signedOut' | 'signedIn';
  user: User | null;
  deviceId: string | null;
  memberships: Membership[];
  activeOrgId: string | null;
  notice: Notice | null;
}

export const createSessionStore = () =>
  createStore<SessionState>(() => ({
    phase: 'loading',
    user: null,
    deviceId: null,
    memberships: [],
    activeOrgId: null,
    notice: null,
  }));

/** Keeps the active organization among the memberships. */
export const withMemberships = (
  memberships: Membership[],
  preferredOrgId: string | null,
) => ({
  memberships,
  activeOrgId:
    (memberships.find(m => m.orgId === preferredOrgId) ?? memberships[0])
      ?.orgId ?? null,
});
