import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { chunk, Semaphore } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import { Database, type Tx } from '../database/database';
import { cacheStatement } from '../database/prepared';
import { notFound } from '../http/refusal';
import { memberships } from '../members/members.tables';
import { organizations } from '../orgs/orgs.tables';
import { Bus } from './bus';
import { EventBatch } from './event-batch';
import { EventStream } from './event-stream';
import { events } from './events.tables';
import type { EventScope, ServerEvent, StoredEvent } from './stored-event';

/** A transaction that holds one organization's lock. */
export interface OrgChange {
  tx: Tx;
  /** The organization's row, as it was when the lock was taken. */
  org: typeof organizations.$inferSelect;
  /** Returns the event's number. */
  append: (event: ServerEvent, scope?: EventScope) => number;
  /** The number that the next event will get. */
  nextSeq: () => number;
  /** What these people may see has changed: each of their devices gets a snapshot. */
  resetRights: (userIds: readonly string[]) => Promise<void>;
}

export interface ChangeOptions {
  /**
   * In this process, `normal` and `low` changes wait in separate queues, so a burst
   * of `low` ones delays no other. An `urgent` change skips both.
   */
  priority?: 'urgent' | 'normal' | 'low';
  /** Runs before the lock is taken, so that it can create the organization. */
  prepare?: (tx: Tx) => PromiseLike<unknown>;
}

type Work<Result> = (change: OrgChange) => Promise<Result>;

/** Per organization. One connection holds the lock, so more would only empty the pool. */
const connectionsByPriority = { normal: 2, low: 1 };
const userIdsPerNotification = 150;

// FOR UPDATE would deadlock with inserts that refer to this row.
const getLockStatement = cacheStatement(db =>
  db
    .select()
    .from(organizations)
    .where(eq(organizations.id, sql.placeholder('orgId')))
    .for('no key update')
    .prepare('lock_organization'),
);

/**
 * Commits a change together with its events. An organization's changes run one
 * at a time on all instances, so commit order is number order.
 */
@Injectable()
export class EventLog {
  private readonly semaphores = new Map<string, Semaphore>();

  constructor(
    private readonly db: Database,
    private readonly bus: Bus,
    private readonly stream: EventStream,
  ) {}

  async transact<Result>(
    orgId: string,
    work: Work<Result>,
    { priority = 'normal', prepare }: ChangeOptions = {},
  ): Promise<Result> {
    const release =
      priority === 'urgent'
        ? undefined
        : await this.acquirePermit(orgId, priority);
    const { result, batch } = await this.db
      .transaction(async tx => {
        await prepare?.(tx);
        return this.runWithLock(tx, orgId, work);
      })
      .finally(release);
    if (batch.events.length > 0) {
      this.stream.deliver(orgId, batch);
    }
    return result;
  }

  private async acquirePermit(orgId: string, priority: 'normal' | 'low') {
    const key = `${orgId} ${priority}`;
    const semaphore =
      this.semaphores.get(key) ??
      new Semaphore(connectionsByPriority[priority]);
    this.semaphores.set(key, semaphore);
    await semaphore.acquire();
    return () => {
      semaphore.release();
      if (semaphore.available === semaphore.capacity) {
        this.semaphores.delete(key);
      }
    };
  }

  private async runWithLock<Result>(tx: Tx, orgId: string, work: Work<Result>) {
    const [org] = await getLockStatement(tx).execute({ orgId });
    if (!org) {
      throw notFound('organization');
    }

    const appended: StoredEvent[] = [];
    const nextSeq = () => org.eventSeq + appended.length + 1;
    const append: OrgChange['append'] = (event, scope) => {
      const seq = nextSeq();
      const id = randomBytes(6).toString('base64url');
      appended.push({ seq, id, event, scope: scope ?? null });
      return seq;
    };
    const resetRights: OrgChange['resetRights'] = async ([...userIds]) => {
      if (userIds.length > 0) {
        const seq = append({ type: 'rights_reset', userIds });
        await this.storeRights(tx, orgId, userIds, seq);
      }
    };

    const result = await work({ tx, org, append, nextSeq, resetRights });
    const after = { seq: org.eventSeq, id: org.eventId };
    const batch = new EventBatch(after, appended);
    if (appended.length > 0) {
      await this.store(tx, orgId, batch);
    }
    return { result, batch };
  }

  private async storeRights(
    tx: Tx,
    orgId: string,
    userIds: string[],
    rightsSeq: number,
  ) {
    await tx
      .update(memberships)
      .set({ rightsSeq })
      .where(
        and(
          eq(memberships.orgId, orgId),
          sql`${memberships.userId} = any(${sql.param(userIds)})`,
        ),
      );
    // Someone who has just joined follows no events yet, and hears of it this way.
    for (const some of chunk(userIds, userIdsPerNotification)) {
      await this.bus.publish('rights_changed', { userIds: some }, tx);
    }
  }

  /** One statement, since every round trip here is spent holding the lock. */
  private async store(tx: Tx, orgId: string, batch: EventBatch) {
    const { seq, id } = batch.head;
    const rows = JSON.stringify(batch.events);
    await tx.execute(sql`
      with stored as (
        insert into ${events} (org_id, seq, id, event, scope)
        select ${orgId}::uuid, * from json_to_recordset(${rows})
          as appended(seq bigint, id text, event json, scope json)
      )
      update ${organizations} set event_seq = ${seq}, event_id = ${id}
      where id = ${orgId}
      returning ${this.bus.buildNotifyExpression('events', { orgId, seq })}`);
  }
}
