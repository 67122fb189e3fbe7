import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { keyedHash } from '../auth/secrets';
import { now, secondsFromNow } from '../database/clock';
import { Database, only } from '../database/database';
import { Housekeeping } from '../housekeeping/housekeeping';
import { Settings } from '../settings/settings';
import { attempts } from './limits.tables';
import { rateLimited } from './rate-limited';

export interface Allowance {
  /** What is counted, in the words of the refusal: "Too many ...". */
  what: string;
  /** Whom it is counted against. */
  per: string;
  most: number;
  seconds: number;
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
  async spend(allowances: Allowance[]): Promise<void> {
    await this.db.transaction(async tx => {
      for (const allowance of allowances) {
        const { count, resetsAt } = only(
          await tx
            .insert(attempts)
            .values({
              key: this.keyOf(allowance),
              count: 1,
              resetsAt: secondsFromNow(allowance.seconds),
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
        if (count > allowance.most) {
          throw rateLimited(allowance.what, resetsAt.getTime() - Date.now());
        }
      }
    });
  }

  /** Gives back an attempt that turned out to be honest. */
  async refund(allowances: Allowance[]): Promise<void> {
    // One row at a time, which cannot deadlock with a spend.
    for (const allowance of allowances) {
      await this.db
        .update(attempts)
        .set({ count: sql`${attempts.count} - 1` })
        .where(
          and(eq(attempts.key, this.keyOf(allowance)), gt(attempts.count, 0)),
        );
    }
  }

  private keyOf({ what, per, seconds }: Allowance): string {
    return keyedHash(this.settings, 'attempts', what, seconds, per);
  }
}
