import { Injectable } from '@nestjs/common';
import { limits } from '@turnout/contract';
import { desc, eq, getTableColumns, inArray, lt, sql } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import {
  day,
  minute,
  now,
  secondsAgo,
  secondsFromNow,
} from '../database/clock';
import { Database, type Tx } from '../database/database';
import { DeliveryService } from '../delivery/delivery.service';
import { Housekeeping } from '../housekeeping/housekeeping';
import { Refusal } from '../http/refusal';
import { AttemptLimiter, type RateLimit } from '../limits/attempt-limiter';
import { Settings } from '../settings/settings';
import { codes } from './auth.tables';
import { codeLifetimeSeconds, matchCode } from './code-rules';
import { keyedHash } from './secrets';

/** What a code verifies. A code is valid only for the claim that it was sent for. */
export interface Claim {
  purpose: 'sign-in' | 'confirmation';
  /** The address or number that it goes to. */
  to: string;
  userId?: string;
}

export interface UsedCode {
  id: string;
  /** The same attempt has used it before. */
  isRepeat: boolean;
}

const getRecipientLimits = (to: string): RateLimit[] => [
  {
    description: 'codes were asked for',
    subject: to,
    maxAttempts: 5,
    windowSeconds: 10 * minute,
  },
  {
    description: 'codes were asked for',
    subject: to,
    maxAttempts: 20,
    windowSeconds: day,
  },
];

const generateCode = () =>
  String(randomInt(10 ** limits.codeLength)).padStart(limits.codeLength, '0');

/** Sends and verifies one-time codes, which prove control of an e-mail address or phone number. */
@Injectable()
export class CodeService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly delivery: DeliveryService,
    private readonly limiter: AttemptLimiter,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('codes', () =>
      db.delete(codes).where(lt(codes.expiresAt, secondsAgo(day))),
    );
  }

  async send(claim: Claim, network: string): Promise<void> {
    const recipientLimits = getRecipientLimits(claim.to);
    await this.limiter.consume([
      ...recipientLimits,
      {
        description: 'codes were asked for from this network',
        subject: network,
        maxAttempts: this.settings.SIGN_INS_PER_ADDRESS,
        windowSeconds: 10 * minute,
      },
    ]);

    const code = generateCode();
    const headline = `${code} is your Turnout ${claim.purpose} code`;
    const notice = {
      subject: headline,
      text: `${headline}. It works once, for ten minutes. Give it to nobody.`,
    };
    try {
      await this.delivery.send(claim.to, notice, 'code');
    } catch (error) {
      await this.limiter.refund(recipientLimits);
      throw error;
    }

    // Stored after delivery, because the limits are refunded on failure and would allow unlimited
    // guesses.
    const subject = this.hashClaim(claim);
    await this.db.insert(codes).values({
      subject,
      hash: this.hashCode(subject, code),
      expiresAt: secondsFromNow(codeLifetimeSeconds),
    });
  }

  /** Marks the code as used and runs `grant` in one transaction, or counts a wrong attempt and throws. */
  async redeem<Granted>(
    claim: Claim,
    { code, attemptId = randomUUID() }: { code: string; attemptId?: string },
    grant: (tx: Tx, used: UsedCode) => Promise<Granted>,
  ): Promise<Granted> {
    const subject = this.hashClaim(claim);
    const outcome = await this.db.transaction(async tx => {
      const sentCodes = await tx
        .select({
          ...getTableColumns(codes),
          isExpired: lt(codes.expiresAt, now).mapWith(Boolean),
        })
        .from(codes)
        .where(eq(codes.subject, subject))
        .orderBy(desc(codes.expiresAt), codes.id)
        .for('update');

      const match = matchCode(
        sentCodes,
        this.hashCode(subject, code),
        attemptId,
      );
      if (match instanceof Refusal) {
        await tx
          .update(codes)
          .set({ wrongTries: sql`${codes.wrongTries} + 1` })
          .where(
            inArray(
              codes.id,
              sentCodes.map(({ id }) => id),
            ),
          );
        // Returned, since throwing would roll the count back.
        return match;
      }
      await tx
        .update(codes)
        .set({ usedBy: attemptId })
        .where(eq(codes.id, match.id));
      const used = { id: match.id, isRepeat: match.usedBy !== null };
      return { used, granted: await grant(tx, used) };
    });

    if (outcome instanceof Refusal) {
      throw outcome;
    }
    if (!outcome.used.isRepeat) {
      await this.limiter.refund(getRecipientLimits(claim.to));
    }
    return outcome.granted;
  }

  private hashClaim({ purpose, to, userId = '' }: Claim): string {
    return keyedHash(this.settings, 'claim', purpose, to, userId);
  }

  private hashCode(subject: string, code: string): string {
    return keyedHash(this.settings, 'code', subject, code);
  }
}
