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
  /** Completes the error message "Too many ...". It is also part of the counter's key. */
  description: string;
  /** The user, identifier or network whose attempts are counted. */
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
   * Counts one attempt against every limit, or throws and counts none. Call it before the
   * attempt, so that concurrent attempts cannot exceed a limit.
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

  /** Reverses `consume`, for an attempt that should not count. */
  async refund(rateLimits: RateLimit[]): Promise<void> {
    // One row per statement, which cannot deadlock with `consume`.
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
