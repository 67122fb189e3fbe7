import { Injectable } from '@nestjs/common';
import type { Membership, ReplyOf, Routes } from '@turnout/contract';
import { pick } from 'es-toolkit';
import { lockUser } from '../accounts/accounts.queries';
import { addMembers } from '../conversations/group-members';
import { day, minute } from '../database/clock';
import { Database } from '../database/database';
import { EventLog, type OrgChange } from '../events/event-log';
import { AttemptLimiter, type RateLimit } from '../limits/attempt-limiter';
import { changeRole, addMember } from '../members/member-changes';
import { readMembership } from '../members/members.queries';
import { recordAudit } from '../records/audit';
import { Settings } from '../settings/settings';
import { InvitesService } from './invites.service';
import { inviteUses } from './invites.tables';
import { readInvite, evaluateInvite } from './invite-rules';

interface JoinRequest {
  userId: string;
  code: string;
  network: string;
}

/** Previews and accepts invites. */
@Injectable()
export class JoinService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly log: EventLog,
    private readonly limiter: AttemptLimiter,
    private readonly invites: InvitesService,
  ) {}

  async preview(
    request: JoinRequest,
  ): Promise<ReplyOf<Routes['previewInvite']>> {
    const invite = await this.lookUpInvite(request);
    const { member, raisesRole } = await evaluateInvite(
      this.db,
      invite,
      request.userId,
    );
    return {
      ...pick(invite, [
        'code',
        'orgId',
        'orgName',
        'role',
        'conversationTitle',
      ]),
      alreadyMember: member !== null && !raisesRole,
    };
  }

  async accept(request: JoinRequest): Promise<Membership> {
    const { orgId } = await this.lookUpInvite(request);
    return this.log.transact(
      orgId,
      change => this.applyInvite(change, request),
      {
        prepare: tx => lockUser(tx, request.userId),
      },
    );
  }

  private async applyInvite(change: OrgChange, { userId, code }: JoinRequest) {
    const { tx } = change;
    const invite = await readInvite(tx, code);
    const { orgId, role } = invite;
    const { member, raisesRole, groupId, consumesUse } = await evaluateInvite(
      tx,
      invite,
      userId,
    );

    if (!member) {
      await addMember(change, userId, role);
      await recordAudit(tx, {
        orgId,
        action: 'member_joined',
        actorId: userId,
        detail: { code, role },
      });
    } else if (raisesRole) {
      await changeRole(change, member, role, userId);
    }
    if (groupId) {
      await addMembers(change, groupId, [userId]);
    }
    if (consumesUse) {
      await tx.insert(inviteUses).values({ code, userId });
      await this.invites.save(change, invite, { uses: invite.uses + 1 });
    }
    return readMembership(tx, orgId, userId);
  }

  /** Only a code that does not exist counts as a guess. */
  private async lookUpInvite({ userId, code, network }: JoinRequest) {
    const guessLimits: RateLimit[] = [
      {
        description: 'wrong invite codes',
        subject: userId,
        maxAttempts: 10,
        windowSeconds: 10 * minute,
      },
      {
        description: 'wrong invite codes',
        subject: userId,
        maxAttempts: 30,
        windowSeconds: day,
      },
      {
        description: 'wrong invite codes from this network',
        subject: network,
        maxAttempts: this.settings.SIGN_INS_PER_ADDRESS,
        windowSeconds: day,
      },
    ];
    await this.limiter.consume(guessLimits);
    const invite = await readInvite(this.db, code);
    await this.limiter.refund(guessLimits);
    return invite;
  }
}
