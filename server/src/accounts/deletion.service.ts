import { Injectable } from '@nestjs/common';
import type { Membership } from '@turnout/contract';
import { eq, ne } from 'drizzle-orm';
import { signIns } from '../auth/auth.tables';
import { Database, type Queryable } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import { EventLog } from '../events/event-log';
import { Refusal } from '../http/refusal';
import { InvitesService } from '../invites/invites.service';
import { requireAnotherAdmin } from '../members/member-changes';
import { activeIn } from '../members/members.queries';
import { MembersService } from '../members/members.service';
import { memberships } from '../members/members.tables';
import { readOwnMemberships } from './accounts.queries';
import { users } from './accounts.tables';

/** Nobody may leave others without an admin. Someone who is alone may go. */
async function checkExit(
  db: Queryable,
  { orgId, orgName, userId }: Membership,
) {
  const others = await db.$count(
    memberships,
    activeIn(orgId, ne(memberships.userId, userId)),
  );
  if (others > 0) {
    await requireAnotherAdmin(db, { id: orgId, name: orgName }, userId);
  }
  return { isAlone: others === 0 };
}

@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
    private readonly members: MembersService,
    private readonly invites: InvitesService,
    private readonly devices: DevicesService,
  ) {}

  /**
   * Leaves every organization, erases the profile, and ends every sign-in.
   * Each organization keeps the user's messages, under the membership's `formerName`.
   */
  async delete(userId: string): Promise<void> {
    const held = await readOwnMemberships(this.db, userId);
    // All are checked first, so that a refusal changes nothing.
    for (const membership of held) {
      await checkExit(this.db, membership);
    }
    for (const membership of held) {
      await this.log.transact(membership.orgId, async change => {
        const { isAlone } = await checkExit(change.tx, membership);
        if (isAlone) {
          await this.invites.revokeAll(change, userId);
        }
        await this.members.depart(change, userId, userId);
      });
    }
    await this.erase(userId);
  }

  private erase(userId: string) {
    return this.db.transaction(async tx => {
      await tx
        .update(users)
        .set({
          phoneOrEmail: null,
          alertPhone: null,
          displayName: '',
          callsign: '',
        })
        .where(eq(users.id, userId));
      if ((await readOwnMemberships(tx, userId)).length > 0) {
        throw new Refusal(
          409,
          'account_changed',
          'You joined an organization just now. Try again.',
        );
      }
      await this.devices.end(tx, eq(signIns.userId, userId));
    });
  }
}
