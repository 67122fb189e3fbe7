import type { Tx } from '../database/database';
import { findMembershipRow } from '../members/members.queries';
import type { OrgActor } from './actor';
import { notAMember, requireAudience } from './audiences';

/**
 * Asks again under the organization's lock, so that an admin who is being
 * removed cannot grant themselves a way back with a request already under way.
 */
export async function requireStillAdmin(
  tx: Tx,
  actor: OrgActor,
): Promise<void> {
  const row = await findMembershipRow(tx, actor.orgId, actor.userId);
  if (row?.status !== 'active') {
    throw notAMember();
  }
  requireAudience('admin', { ...actor, role: row.role });
}
