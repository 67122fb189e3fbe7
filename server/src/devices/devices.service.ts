import { Injectable } from '@nestjs/common';
import type { SignedInDevice } from '@turnout/contract';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { signIns } from '../auth/auth.tables';
import { TokenService } from '../auth/token.service';
import { day, secondsAgo } from '../database/clock';
import { Database, type Tx } from '../database/database';
import { DutyService } from '../duty/duty.service';
import { Bus } from '../events/bus';
import { Housekeeping } from '../housekeeping/housekeeping';
import { notFound } from '../http/refusal';

const idleTimeoutSeconds = 180 * day;

/** Lists and ends sign-ins. */
@Injectable()
export class DevicesService {
  constructor(
    private readonly db: Database,
    private readonly tokens: TokenService,
    private readonly duty: DutyService,
    private readonly bus: Bus,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('sign-ins', () =>
      this.endSignIns(lt(signIns.lastSeenAt, secondsAgo(idleTimeoutSeconds))),
    );
  }

  async list({ userId, deviceId }: Actor): Promise<SignedInDevice[]> {
    const rows = await this.db
      .select()
      .from(signIns)
      .where(eq(signIns.userId, userId))
      .orderBy(desc(eq(signIns.id, deviceId)), desc(signIns.lastSeenAt));
    return rows.map(({ id, name, createdAt, lastSeenAt }) => ({
      id,
      name,
      createdAt: createdAt.toISOString(),
      lastSeenAt: lastSeenAt.toISOString(),
      current: id === deviceId,
    }));
  }

  /**
   * Idempotent. Accepts a refresh token of any generation, so that the owner can sign out
   * even after a stolen copy was rotated.
   */
  async signOut(refreshToken: string): Promise<void> {
    await this.endSignIns(
      eq(signIns.id, this.tokens.verifyRefreshToken(refreshToken).deviceId),
    );
  }

  async signOutRemotely({ userId }: Actor, id: string): Promise<void> {
    const ended = await this.endSignIns(
      and(eq(signIns.id, id), eq(signIns.userId, userId)),
    );
    if (ended === 0) {
      throw notFound('device');
    }
  }

  /** Ends sign-ins and, once the transaction commits, closes their sockets on every instance. */
  async deleteSignIns(tx: Tx, where: SQL): Promise<void> {
    const ended = await tx
      .delete(signIns)
      .where(where)
      .returning({ deviceId: signIns.id });
    for (const signIn of ended) {
      await this.bus.publish('sign_in_ended', signIn, tx);
    }
  }

  private async endSignIns(where: SQL | undefined): Promise<number> {
    const rows = await this.db.select().from(signIns).where(where);
    for (const { id, userId } of rows) {
      // Duty first: if this is interrupted, a repeat still finds the sign-in.
      await this.duty.endForDevice({ userId, deviceId: id });
      await this.db.transaction(tx =>
        this.deleteSignIns(tx, eq(signIns.id, id)),
      );
      // An in-flight request may have started duty between the two steps.
      await this.duty.endForDevice({ userId, deviceId: id });
    }
    return rows.length;
  }
}
