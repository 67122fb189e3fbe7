import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { CodeService, type Claim } from '../auth/code.service';
import { Database, type Queryable } from '../database/database';
import { readPhoneNumber } from '../delivery/identifier';
import { Settings } from '../settings/settings';
import { readAccount, type Account } from './accounts.queries';
import { users } from './accounts.tables';

async function savePhone(
  db: Queryable,
  userId: string,
  alertPhone: string | null,
) {
  await db.update(users).set({ alertPhone }).where(eq(users.id, userId));
  return readAccount(db, userId);
}

/** The number that gets a text for a missed alert. It is never a way to sign in. */
@Injectable()
export class AlertPhoneService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly codes: CodeService,
  ) {}

  requestCode(
    { userId }: Actor,
    phone: string,
    network: string,
  ): Promise<void> {
    return this.codes.send(this.buildClaim(userId, phone), network);
  }

  confirm(
    { userId, deviceId }: Actor,
    phone: string,
    code: string,
  ): Promise<Account> {
    const claim = this.buildClaim(userId, phone);
    return this.codes.redeem(claim, { code, attemptId: deviceId }, tx =>
      savePhone(tx, userId, claim.to),
    );
  }

  remove({ userId }: Actor): Promise<Account> {
    return savePhone(this.db, userId, null);
  }

  private buildClaim(userId: string, phone: string): Claim {
    return {
      purpose: 'confirmation',
      to: readPhoneNumber(phone, this.settings.PHONE_REGION),
      userId,
    };
  }
}
