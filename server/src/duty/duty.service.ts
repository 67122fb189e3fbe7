import { Injectable } from '@nestjs/common';
import type { DutyState, InputOf, OrgPolicy, Routes } from '@turnout/contract';
import { and, eq, ne } from 'drizzle-orm';
import type { Actor, OrgActor } from '../access/actor';
import { notAMember } from '../access/audiences';
import { lockSignIn } from '../auth/auth.queries';
import { Database } from '../database/database';
import { isUniqueViolation } from '../database/errors';
import { EventLog, type OrgChange } from '../events/event-log';
import { notFound } from '../http/refusal';
import {
  changeShift,
  changeStatus,
  isSameShift,
  saveDuty,
} from './duty-changes';
import { readDuty, readOwnDuties } from './duty.queries';
import { dutyChanged, maydayOpen, offDuty } from './duty.refusals';
import { duties, type DutyRow } from './duty.tables';
import { toDutyState, noFix } from './duty.views';

type DutyRequest = InputOf<Routes['setDuty']>['body'];
type StatusRequest = InputOf<Routes['setStatus']>['body'];
type Initiator = Parameters<typeof changeShift>[3];

/** Throws `duty_changed` if another device or an admin changed the duty after `seenAt`. */
function requireUpToDate(
  ownDuties: DutyRow[],
  { deviceId }: Actor,
  { seenAt }: DutyRequest,
) {
  const isUnseen = ({ changedBy, changedAt }: DutyRow) =>
    changedBy !== deviceId && changedAt > new Date(seenAt ?? 0);
  if (seenAt !== undefined && ownDuties.some(isUnseen)) {
    throw dutyChanged();
  }
}

async function endShift(change: OrgChange, row: DutyRow, initiator: Initiator) {
  if (row.onDuty) {
    const shift = { onDuty: false, sharing: row.sharing, deviceId: null };
    await changeShift(change, row, shift, initiator);
  }
}

@Injectable()
export class DutyService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
  ) {}

  /** Going on duty first ends a shift in any other organization. */
  async set(actor: OrgActor, request: DutyRequest): Promise<DutyState> {
    for (;;) {
      const outcome = await this.log
        .transact(actor.orgId, change =>
          this.applyRequest(change, actor, request),
        )
        .catch((error: unknown) => {
          // Another device concurrently went on duty in another organization.
          throw isUniqueViolation(error) ? dutyChanged() : error;
        });
      if (!('busyIn' in outcome)) {
        return outcome;
      }
      await this.log.transact(outcome.busyIn, async change => {
        const { tx, org } = change;
        requireUpToDate(await readOwnDuties(tx, actor.userId), actor, request);
        await endShift(change, await readDuty(tx, org.id, actor.userId), actor);
      });
    }
  }

  setStatus(actor: OrgActor, request: StatusRequest): Promise<DutyState> {
    return this.log.transact(actor.orgId, async change => {
      const row = await readDuty(change.tx, actor.orgId, actor.userId);
      if (!row.onDuty) {
        throw offDuty();
      }

      const chosenAt = request.at ? Date.parse(request.at) : Infinity;
      // A phone that went on duty offline chose its status before the shift's recorded start.
      const since =
        row.statusChosenAt ??
        (row.deviceId === actor.deviceId ? 0 : row.statusAt);
      if (row.status === request.status || chosenAt < Number(since)) {
        return toDutyState(row);
      }
      return changeStatus(change, row, request.status, chosenAt);
    });
  }

  /** An admin sets a member off duty. */
  endForMember(admin: OrgActor, userId: string): Promise<void> {
    return this.log.transact(admin.orgId, async change => {
      const ownDuties = await readOwnDuties(change.tx, userId);
      const row = ownDuties.find(({ orgId }) => orgId === admin.orgId);
      if (!row) {
        throw notFound('member');
      }
      if (row.onDuty && row.maydayId && userId !== admin.userId) {
        throw maydayOpen();
      }
      await endShift(change, row, { userId: admin.userId, deviceId: null });
    });
  }

  /** Ends the shift that this device reports, if any. */
  async endForDevice({ userId, deviceId }: Actor): Promise<void> {
    const ownDuties = await readOwnDuties(this.db, userId);
    const orgId = ownDuties.find(row => row.deviceId === deviceId)?.orgId;
    if (orgId) {
      await this.log.transact(orgId, async change => {
        const row = await readDuty(change.tx, orgId, userId);
        if (row.deviceId === deviceId) {
          await endShift(change, row, { userId, deviceId });
        }
      });
    }
  }

  /** Ends the user's shift, if any, within the caller's transaction. */
  async end(change: OrgChange, userId: string, actorId: string | null) {
    const row = await readDuty(change.tx, change.org.id, userId);
    await endShift(change, row, { userId: actorId, deviceId: null });
  }

  async markMayday(change: OrgChange, userId: string, maydayId: string | null) {
    const row = await readDuty(change.tx, change.org.id, userId);
    if (row.maydayId !== maydayId) {
      await saveDuty(change, row, { maydayId });
    }
  }

  /** Starts or stops tracking those who are on duty with sharing off. */
  async applyPolicy({ tx, org, append }: OrgChange, policy: OrgPolicy) {
    const tracked = policy.forceSharingOnDuty;
    const affected = and(
      eq(duties.orgId, org.id),
      eq(duties.onDuty, true),
      eq(duties.sharing, false),
      ne(duties.tracked, tracked),
    );
    // Locked in the order in which a batch of fixes locks them, so that the two cannot deadlock.
    const rows = await tx
      .select()
      .from(duties)
      .where(affected)
      .orderBy(duties.userId)
      .for('no key update');
    await tx
      .update(duties)
      .set({ tracked, ...noFix })
      .where(affected);
    for (const row of tracked ? [] : rows) {
      append(
        { type: 'duty', duty: toDutyState(row) },
        { clearedSlot: row.slot },
      );
    }
  }

  private async applyRequest(
    change: OrgChange,
    actor: OrgActor,
    request: DutyRequest,
  ): Promise<DutyState | { busyIn: string }> {
    const { onDuty, sharing } = request;
    if (onDuty) {
      await lockSignIn(change.tx, actor.deviceId);
    }
    const shift = { onDuty, sharing, deviceId: onDuty ? actor.deviceId : null };
    const ownDuties = await readOwnDuties(change.tx, actor.userId);
    const current = ownDuties.find(({ orgId }) => orgId === actor.orgId);
    if (!current) {
      throw notAMember();
    }
    if (isSameShift(current, shift)) {
      return toDutyState(current);
    }
    requireUpToDate(ownDuties, actor, request);
    const otherShift =
      onDuty && ownDuties.find(row => row.onDuty && row !== current);
    return otherShift
      ? { busyIn: otherShift.orgId }
      : changeShift(change, current, shift, actor);
  }
}
