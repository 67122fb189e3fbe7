import { v5 as namedUuid } from 'uuid';
import type { Member } from '../records/organization';

const namespace = '6b0f3c1e-52a7-4d0b-9c55-3f8e7a41d2b6';

const idFor = (type: string, orgId: string, ids: readonly string[]) =>
  namedUuid([type, orgId, ...[...new Set(ids)].sort()].join(), namespace);

/**
 * The id follows from the pair, so two people who open it at once get one
 * conversation, and a phone knows it with no network.
 */
export const directConversationId = (orgId: string, a: string, b: string) =>
  idFor('direct', orgId, [a, b]);

/** One per audience. No agencies means the whole organization. */
export const broadcastConversationId = (
  orgId: string,
  agencyIds: readonly string[],
) => idFor('broadcast', orgId, agencyIds);

/** Whether a broadcast to these agencies, sent by someone else, goes to this person. */
export const isInAudience = (
  member: Pick<Member, 'role' | 'status' | 'agencyId'>,
  agencyIds: readonly string[],
): boolean =>
  member.status === 'active' &&
  member.role !== 'guest' &&
  (agencyIds.length === 0 ||
    (member.agencyId !== null && agencyIds.includes(member.agencyId)));
