import { Injectable } from '@nestjs/common';
import type { InputOf, ReplyOf, Routes, Tokens } from '@turnout/contract';
import { eq, sql } from 'drizzle-orm';
import { readAccount } from '../accounts/accounts.queries';
import { users } from '../accounts/accounts.tables';
import { now } from '../database/clock';
import { Database, only, type Tx } from '../database/database';
import { readIdentifier } from '../delivery/identifier';
import { Settings } from '../settings/settings';
import { signIns } from './auth.tables';
import { codeRefusal } from './code-rules';
import { CodeService, type Claim } from './code.service';
import { invalidToken, signedOut, TokenService } from './token.service';

type Verify = Routes['verifyCode'];

async function createSignIn(
  tx: Tx,
  id: string,
  phoneOrEmail: string,
  name: string,
) {
  const user = only(
    await tx
      .insert(users)
      .values({ phoneOrEmail })
      .onConflictDoUpdate({ target: users.phoneOrEmail, set: { phoneOrEmail } })
      .returning({ id: users.id }),
  );
  return tx.insert(signIns).values({ id, userId: user.id, name }).returning();
}

@Injectable()
export class SignInService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly codes: CodeService,
    private readonly tokens: TokenService,
  ) {}

  /** Never looks at accounts, so neither its answer nor its timing shows whether one exists. */
  requestCode(identifier: string, network: string): Promise<void> {
    return this.codes.send(this.buildClaim(identifier), network);
  }

  verify({
    identifier,
    deviceName = 'Unnamed device',
    ...attempt
  }: InputOf<Verify>['body']): Promise<ReplyOf<Verify>> {
    const claim = this.buildClaim(identifier);
    // A sign-in takes its code's id, by which a repeated verify finds it.
    return this.codes.redeem(claim, attempt, async (tx, { id, isRepeat }) => {
      const [signIn] = isRepeat
        ? await tx.select().from(signIns).where(eq(signIns.id, id))
        : await createSignIn(tx, id, claim.to, deviceName);
      if (signIn?.generation !== 0) {
        throw codeRefusal('code_expired');
      }
      return {
        deviceId: id,
        ...(await this.tokens.issue(id, 1)),
        ...(await readAccount(tx, signIn.userId)),
      };
    });
  }

  /**
   * Accepts any generation at or above the highest one used, so that a device can retry a
   * refresh whose reply was lost, or be ahead of a restored backup.
   */
  async refresh(refreshToken: string): Promise<Tokens> {
    const { deviceId, generation } =
      this.tokens.verifyRefreshToken(refreshToken);
    const [highest] = await this.db
      .update(signIns)
      .set({
        generation: sql`greatest(${signIns.generation}, ${generation})`,
        lastSeenAt: now,
      })
      .where(eq(signIns.id, deviceId))
      .returning({ generation: signIns.generation });
    if (!highest) {
      throw signedOut();
    }
    if (generation < highest.generation) {
      throw invalidToken();
    }
    return this.tokens.issue(deviceId, generation + 1);
  }

  private buildClaim(identifier: string): Claim {
    return {
      purpose: 'sign-in',
      to: readIdentifier(identifier, this.settings.PHONE_REGION),
    };
  }
}
