import { Injectable } from '@nestjs/common';
import {
  inviteAlphabet,
  invitePath,
  limits,
  type InputOf,
  type Invite,
  type ReplyOf,
  type Routes,
} from '@turnout/contract';
import { and, desc, eq, gt, lt, not } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { randomInt } from 'node:crypto';
import type { OrgActor } from '../access/actor';
import { requireGroup } from '../access/conversation-access.queries';
import { requireStillAdmin } from '../access/current-membership';
import { day, now, secondsAgo, clockTimestamp } from '../database/clock';
import { Database, type Tx } from '../database/database';
import { EventLog, type OrgChange } from '../events/event-log';
import { Housekeeping } from '../housekeeping/housekeeping';
import { notFound, Refusal } from '../http/refusal';
import { recordAudit } from '../records/audit';
import { Settings } from '../settings/settings';
import { selectInvites } from './invites.queries';
import { invites, type InviteRow } from './invites.tables';

const defaultExpiryDays = 7;
const defaultMaxUses = 50;
/** While the row exists, its code is reported as expired instead of unknown, and is not reissued. */
const expiredRetentionSeconds = 90 * day;

const usableIn = (orgId: string) =>
  and(
    eq(invites.orgId, orgId),
    not(invites.revoked),
    gt(invites.expiresAt, now),
  );

const generateCode = () =>
  Array.from(
    { length: limits.codeLength },
    () => inviteAlphabet[randomInt(inviteAlphabet.length)],
  ).join('');

function resolveExpiry(requested: string | undefined): Date {
  const inDays = (days: number) => new Date(Date.now() + days * day * 1000);
  const expiry = requested ? new Date(requested) : inDays(defaultExpiryDays);
  // The extra day allows for a device whose clock is ahead.
  if (expiry <= inDays(0) || expiry > inDays(limits.inviteDays + 1)) {
    throw new Refusal(
      400,
      'invalid_expiry',
      `An invite must expire in the future, and within ${limits.inviteDays} days.`,
    );
  }
  return expiry;
}

async function insertWithNewCode(
  tx: Tx,
  values: Omit<typeof invites.$inferInsert, 'code' | 'createdAt'>,
): Promise<InviteRow> {
  const [row] = await tx
    .insert(invites)
    .values({ ...values, code: generateCode(), createdAt: clockTimestamp })
    .onConflictDoNothing()
    .returning();
  return row ?? insertWithNewCode(tx, values);
}

/** Creates, lists and revokes invites. */
@Injectable()
export class InvitesService {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly log: EventLog,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('invites', () =>
      db
        .delete(invites)
        .where(lt(invites.expiresAt, secondsAgo(expiredRetentionSeconds))),
    );
  }

  create(
    admin: OrgActor,
    requested: InputOf<Routes['createInvite']>['body'],
  ): Promise<Invite> {
    const { orgId } = admin;
    const { role, conversationId, maxUses = defaultMaxUses } = requested;
    const expiresAt = resolveExpiry(requested.expiresAt);
    return this.log.transact(orgId, async change => {
      const { tx } = change;
      await requireStillAdmin(tx, admin);
      if (conversationId) {
        await requireGroup(tx, admin, conversationId);
      }
      const row = await insertWithNewCode(tx, {
        orgId,
        role,
        conversationId,
        expiresAt,
        maxUses,
      });
      await recordAudit(tx, {
        orgId,
        action: 'invite_created',
        actorId: admin.userId,
        detail: {
          code: row.code,
          role,
          maxUses,
          expiresAt: expiresAt.toISOString(),
        },
      });
      return this.appendInviteEvent(change, row);
    });
  }

  async list(orgId: string): Promise<ReplyOf<Routes['listInvites']>> {
    const rows = await selectInvites(this.db)
      .where(and(usableIn(orgId), lt(invites.uses, invites.maxUses)))
      .orderBy(desc(invites.createdAt));
    return {
      invites: rows.map(row => ({
        ...this.toInvite(row),
        conversationTitle: row.conversationTitle,
      })),
    };
  }

  revoke({ orgId, userId }: OrgActor, code: string): Promise<void> {
    return this.log.transact(orgId, async change => {
      const [row] = await change.tx
        .select()
        .from(invites)
        .where(eq(invites.code, code));
      if (row?.orgId !== orgId) {
        throw notFound('invite');
      }
      if (!row.revoked) {
        await this.revokeInvite(change, row, userId);
      }
    });
  }

  /** Called when an organization's last member leaves. */
  async revokeAll(change: OrgChange, actorId: string): Promise<void> {
    for (const row of await change.tx
      .select()
      .from(invites)
      .where(usableIn(change.org.id))) {
      await this.revokeInvite(change, row, actorId);
    }
  }

  async save(
    change: OrgChange,
    row: InviteRow,
    values: Partial<InviteRow>,
  ): Promise<void> {
    await change.tx
      .update(invites)
      .set(values)
      .where(eq(invites.code, row.code));
    this.appendInviteEvent(change, { ...row, ...values });
  }

  private async revokeInvite(
    change: OrgChange,
    row: InviteRow,
    actorId: string,
  ) {
    await this.save(change, row, { revoked: true });
    await recordAudit(change.tx, {
      orgId: row.orgId,
      action: 'invite_revoked',
      actorId,
      detail: { code: row.code, role: row.role },
    });
  }

  private appendInviteEvent(change: OrgChange, row: InviteRow): Invite {
    const invite = this.toInvite(row);
    change.append({ type: 'invite', invite });
    return invite;
  }

  private toInvite(row: InviteRow): Invite {
    return {
      ...pick(row, [
        'code',
        'orgId',
        'role',
        'conversationId',
        'maxUses',
        'uses',
        'revoked',
      ]),
      expiresAt: row.expiresAt.toISOString(),
      link: this.settings.PUBLIC_URL + invitePath(row.code),
    };
  }
}
