import { Injectable } from '@nestjs/common';
import type { InputOf, Membership, ReplyOf, Routes } from '@turnout/contract';
import { eq } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { requireStillAdmin } from '../access/current-membership';
import { users } from '../accounts/accounts.tables';
import { dropFromOpenAlerts } from '../alerts/alert-changes';
import { leaveGroups } from '../conversations/group-members';
import { clockTimestamp } from '../database/clock';
import { Database } from '../database/database';
import { DutyService } from '../duty/duty.service';
import { EventLog, type OrgChange } from '../events/event-log';
import { notFound } from '../http/refusal';
import { InvitesService } from '../invites/invites.service';
import { recordAudit } from '../records/audit';
import { checkDeparture } from './departure';
import {
  changeAgency,
  changeRole,
  requireAnotherAdmin,
  saveMember,
} from './member-changes';
import {
  activeIn,
  findMembershipRow,
  memberColumns,
  readMember,
  readMembership,
} from './members.queries';
import { membershipOf, memberships } from './members.tables';

@Injectable()
export class MembersService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
    private readonly duty: DutyService,
    private readonly invites: InvitesService,
  ) {}

  async list(orgId: string): Promise<ReplyOf<Routes['listMembers']>> {
    const rows = await this.db
      .select({
        ...memberColumns,
        phoneOrEmail: users.phoneOrEmail,
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(activeIn(orgId))
      .orderBy(users.displayName, memberships.slot);
    return {
      members: rows.map(row => ({
        ...row,
        phoneOrEmail: row.phoneOrEmail ?? '',
        joinedAt: row.joinedAt.toISOString(),
      })),
    };
  }

  update(
    actor: OrgActor,
    userId: string,
    { role, agencyId }: InputOf<Routes['updateMember']>['body'],
  ): Promise<Membership> {
    return this.log.transact(actor.orgId, async change => {
      const member = await findMembershipRow(change.tx, actor.orgId, userId);
      if (member?.status !== 'active') {
        throw notFound('member');
      }
      if (agencyId !== undefined) {
        await changeAgency(change, member, agencyId, actor.userId);
      }
      if (role) {
        await requireStillAdmin(change.tx, actor);
        await changeRole(change, member, role, actor.userId);
      }
      return readMembership(change.tx, actor.orgId, userId);
    });
  }

  /** Also invalidates existing invites for that user, even if they have already left. */
  remove(admin: OrgActor, userId: string): Promise<void> {
    return this.log.transact(admin.orgId, async change => {
      const { tx, org } = change;
      await requireStillAdmin(tx, admin);
      await requireAnotherAdmin(tx, org, userId);
      const { rowCount } = await tx
        .update(memberships)
        .set({ restrictedAt: clockTimestamp })
        .where(membershipOf(org.id, userId));
      if (!rowCount) {
        throw notFound('member');
      }
      await this.endMembership(change, userId, admin.userId);
    });
  }

  leave({ orgId, userId }: Pick<OrgActor, 'orgId' | 'userId'>): Promise<void> {
    return this.log.transact(orgId, async change => {
      const { isOnlyMember } = await checkDeparture(
        change.tx,
        change.org,
        userId,
      );
      if (isOnlyMember) {
        // Anyone who joined later would have no admin.
        await this.invites.revokeAll(change, userId);
      }
      await this.endMembership(change, userId, userId);
    });
  }

  /** Shared by removal, leaving and account deletion. */
  private async endMembership(
    change: OrgChange,
    userId: string,
    actorId: string,
  ): Promise<void> {
    const { tx } = change;
    const orgId = change.org.id;
    const { status, slot, role, displayName, callsign } = await readMember(
      tx,
      orgId,
      userId,
    );
    if (status !== 'active') {
      return;
    }
    await this.duty.end(change, userId, actorId);
    await saveMember(change, userId, {
      status: 'removed',
      formerName: displayName,
      formerCallsign: callsign,
    });
    await leaveGroups(change, userId);
    await dropFromOpenAlerts(change, { userId, slot });
    await recordAudit(tx, {
      orgId,
      actorId,
      detail: { role },
      ...(actorId === userId
        ? { action: 'member_left' }
        : { action: 'member_removed', subjectId: userId }),
    });
  }
}
