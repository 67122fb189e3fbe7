import type { Tx } from '../database/database';
import { findMembershipRow } from '../members/members.queries';
import type { OrgActor } from './actor';
import { notAMember, requireAudience } from './audiences';

export async function requireActiveMembership(
  tx: Tx,
  orgId: string,
  userId: string,
) {
  const membership = await findMembershipRow(tx, orgId, userId);
  if (membership?.status !== 'active') {
    throw notAMember();
  }
  return membership;
}

/**
 * Checks the role again under the organization's lock, so that an admin who is being
 * removed cannot grant themselves a way back with a request already under way.
 */
export async function requireStillAdmin(
  tx: Tx,
  actor: OrgActor,
): Promise<void> {
  const { role } = await requireActiveMembership(tx, actor.orgId, actor.userId);
  requireAudience('admin', { ...actor, role });
}
