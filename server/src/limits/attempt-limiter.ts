import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { keyedHash } from '../auth/secrets';
import { now, secondsFromNow } from '../database/clock';
import { Database, only } from '../database/database';
import { Housekeeping } from '../housekeeping/housekeeping';
import { Settings } from '../settings/settings';
import { attempts } from './limits.tables';
import { rateLimited } from './rate-limited';

export interface RateLimit {
  /** What is counted, in the words of the refusal: "Too many ...". */
  description: string;
  /** Whom it is counted against. */
  subject: string;
  maxAttempts: number;
  windowSeconds: number;
}

const hasReset = lte(attempts.resetsAt, now);

/** Limits that must hold across instances and restarts, counted in PostgreSQL. */
@Injectable()
export class AttemptLimiter {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('attempts', () => db.delete(attempts).where(hasReset));
  }

  /**
   * Counts one attempt against every allowance, or refuses and counts none.
   * Spend before trying, so that attempts made at once cannot outrun the count.
   */
  async consume(rateLimits: RateLimit[]): Promise<void> {
    await this.db.transaction(async tx => {
      for (const rateLimit of rateLimits) {
        const { count, resetsAt } = only(
          await tx
            .insert(attempts)
            .values({
              key: this.getKey(rateLimit),
              count: 1,
              resetsAt: secondsFromNow(rateLimit.windowSeconds),
            })
            .onConflictDoUpdate({
              target: attempts.key,
              set: {
                count: sql`case when ${hasReset} then 1 else ${attempts.count} + 1 end`,
                resetsAt: sql`case when ${hasReset} then excluded.resets_at else ${attempts.resetsAt} end`,
              },
            })
            .returning(),
        );
        if (count > rateLimit.maxAttempts) {
          throw rateLimited(
            rateLimit.description,
            resetsAt.getTime() - Date.now(),
          );
        }
      }
    });
  }

  /** Gives back an attempt that turned out to be honest. */
  async refund(rateLimits: RateLimit[]): Promise<void> {
    // One row at a time, which cannot deadlock with a spend.
    for (const rateLimit of rateLimits) {
      await this.db
        .update(attempts)
        .set({ count: sql`${attempts.count} - 1` })
        .where(
          and(eq(attempts.key, this.getKey(rateLimit)), gt(attempts.count, 0)),
        );
    }
  }

  private getKey({ description, subject, windowSeconds }: RateLimit): string {
    return keyedHash(
      this.settings,
      'attempts',
      description,
      windowSeconds,
      subject,
    );
  }
}
