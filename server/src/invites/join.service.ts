import { Injectable } from '@nestjs/common';
import type { Membership, ReplyOf, Routes } from '@turnout/contract';
import { pick } from 'es-toolkit';
import { holdUser } from '../accounts/accounts.queries';
import { addMembers } from '../conversations/group-members';
import { day, minute } from '../database/clock';
import { Database } from '../database/database';
import { EventLog, type OrgChange } from '../events/event-log';
import { AttemptLimiter, type Allowance } from '../limits/attempt-limiter';
import { changeRole, enrol } from '../members/member-changes';
import { readMembership } from '../members/members.queries';
import { recordAudit } from '../records/audit';
import { Settings } from '../settings/settings';
import { InvitesService } from './invites.service';
import { inviteUses } from './invites.tables';
import { readInvite, readOffer } from './offer';

/** A person who presents a code, and where from. */
interface Applicant {
  userId: string;
  code: string;
  network: string;
}

/** Invites as the invited person meets them. */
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
    applicant: Applicant,
  ): Promise<ReplyOf<Routes['previewInvite']>> {
    const invite = await this.lookUp(applicant);
    const { member, raisesRole } = await readOffer(
      this.db,
      invite,
      applicant.userId,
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

  async accept(applicant: Applicant): Promise<Membership> {
    const { orgId } = await this.lookUp(applicant);
    return this.log.transact(orgId, change => this.admit(change, applicant), {
      prepare: tx => holdUser(tx, applicant.userId),
    });
  }

  private async admit(change: OrgChange, { userId, code }: Applicant) {
    const { tx } = change;
    const invite = await readInvite(tx, code);
    const { orgId, role } = invite;
    const { member, raisesRole, groupId, takesAUse } = await readOffer(
      tx,
      invite,
      userId,
    );

    if (!member) {
      await enrol(change, userId, role);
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
    if (takesAUse) {
      await tx.insert(inviteUses).values({ code, userId });
      await this.invites.save(change, invite, { uses: invite.uses + 1 });
    }
    return readMembership(tx, orgId, userId);
  }

  /** Only a code that does not exist counts as a guess. */
  private async lookUp({ userId, code, network }: Applicant) {
    const guesses: Allowance[] = [
      {
        what: 'wrong invite codes',
        per: userId,
        most: 10,
        seconds: 10 * minute,
      },
      { what: 'wrong invite codes', per: userId, most: 30, seconds: day },
      {
        what: 'wrong invite codes from this network',
        per: network,
        most: this.settings.SIGN_INS_PER_ADDRESS,
        seconds: day,
      },
    ];
    await this.limiter.spend(guesses);
    const invite = await readInvite(this.db, code);
    await this.limiter.refund(guesses);
    return invite;
  }
}
