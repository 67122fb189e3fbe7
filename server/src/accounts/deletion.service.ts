import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { signIns } from '../auth/auth.tables';
import { Database } from '../database/database';
import { DevicesService } from '../devices/devices.service';
import { Refusal } from '../http/refusal';
import { checkDeparture } from '../members/departure';
import { MembersService } from '../members/members.service';
import { readOwnMemberships } from './accounts.queries';
import { users } from './accounts.tables';

@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly members: MembersService,
    private readonly devices: DevicesService,
  ) {}

  /**
   * Leaves every organization, erases the profile, and ends every sign-in.
   * Each organization keeps the user's messages, under the membership's `formerName`.
   */
  async delete(userId: string): Promise<void> {
    const memberships = await readOwnMemberships(this.db, userId);
    // All are checked first, so that a refusal changes nothing.
    for (const { orgId, orgName } of memberships) {
      await checkDeparture(this.db, { id: orgId, name: orgName }, userId);
    }
    for (const membership of memberships) {
      await this.members.leave(membership);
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
      await this.devices.deleteSignIns(tx, eq(signIns.userId, userId));
    });
  }
}
