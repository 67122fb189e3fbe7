import { isInAudience, type ConversationInfo } from '@turnout/contract';
import type { Directory } from '../../stores/directoryStore';

export interface Audience {
  /** Its members, guests too. Otherwise the staff of `agencyIds`, or with none of every agency. */
  group: ConversationInfo | undefined;
  agencyIds: string[];
  onDutyOnly: boolean;
}

export interface Reach {
  recipients: number;
  guestsLeftOut: number;
}

/** How many people the server would address right now. */
export function reachOf(
  { members, duties }: Pick<Directory, 'members' | 'duties'>,
  senderId: string,
  { group, agencyIds, onDutyOnly }: Audience,
): Reach {
  const people = group
    ? group.memberIds.flatMap(id => members[id] ?? [])
    : Object.values(members);
  const others = people.filter(
    ({ userId, status }) =>
      userId !== senderId &&
      status === 'active' &&
      (!onDutyOnly || duties[userId]?.onDuty),
  );
  return group
    ? { recipients: others.length, guestsLeftOut: 0 }
    : {
        recipients: others.filter(member => isInAudience(member, agencyIds))
          .length,
        guestsLeftOut: others.filter(({ role }) => role === 'guest').length,
      };
}
