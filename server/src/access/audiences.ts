import { seesMap, type Audience } from '@turnout/contract';
import { Refusal } from '../http/refusal';
import type { OrgActor } from './actor';

export type OrgAudience = Exclude<Audience, 'anyone' | 'signed_in'>;

type ViewerState = Pick<OrgActor, 'role' | 'policy'>;

interface Rule {
  allows: (standing: ViewerState) => boolean;
  reason: string;
  message: string;
}

const rules: Record<Exclude<OrgAudience, 'participant'>, Rule> = {
  map: {
    allows: ({ role, policy }) => seesMap(role, policy),
    reason: 'forbidden',
    message: 'Guests of this organization do not see the map.',
  },
  staff: {
    allows: ({ role }) => role === 'admin' || role === 'member',
    reason: 'forbidden',
    message: 'Guests cannot do this.',
  },
  admin: {
    allows: ({ role }) => role === 'admin',
    reason: 'admin_only',
    message: 'Only an admin can do this.',
  },
};

export const notAMember = () =>
  new Refusal(
    403,
    'not_a_member',
    'You are not a member of this organization.',
  );

/** Refuses an active member who is not in the audience. */
export function requireAudience(who: OrgAudience, standing: ViewerState): void {
  if (who !== 'participant' && !rules[who].allows(standing)) {
    throw new Refusal(403, rules[who].reason, rules[who].message);
  }
}
