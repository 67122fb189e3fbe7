import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lte, ne } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import {
  memberOf,
  requireConversation,
} from '../access/conversation-access.queries';
import { Database, type Tx } from '../database/database';
import { Bus } from '../events/bus';
import { EventLog, type OrgChange } from '../events/event-log';
import { messages } from '../messages/messages.tables';
import { marksOf, unreadBy } from './conversation-views';
import { conversationMarks, conversationMembers } from './conversations.tables';

type Marks = typeof conversationMarks.$inferInsert;

const saveMarks = (tx: Tx, marks: Marks) =>
  tx
    .insert(conversationMarks)
    .values(marks)
    .onConflictDoUpdate({
      target: [conversationMarks.conversationId, conversationMarks.userId],
      set: marks,
    });

interface Reading {
  conversationId: string;
  seq: number;
  receipt: boolean;
}

/** How far each person has read, and what they have muted. */
@Injectable()
export class MarksService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
    private readonly bus: Bus,
  ) {}

  /** Low priority, because every recipient of a broadcast calls this at once. */
  markRead(actor: OrgActor, reading: Reading): Promise<void> {
    return this.log.transact(
      actor.orgId,
      change => this.advanceMarks(change, actor, reading),
      { priority: 'low' },
    );
  }

  setMuted(actor: OrgActor, conversationId: string, muted: boolean) {
    const mute = { conversationId, userId: actor.userId, muted };
    return this.log.transact(actor.orgId, async ({ tx, append }) => {
      await requireConversation(tx, actor, conversationId);
      await saveMarks(tx, mute);
      append({ type: 'mute', ...mute });
    });
  }

  async listReceipts(actor: OrgActor, conversationId: string) {
    await requireConversation(this.db, actor, conversationId);
    const rows = await this.db
      .select()
      .from(conversationMarks)
      .where(
        and(
          eq(conversationMarks.conversationId, conversationId),
          ne(conversationMarks.userId, actor.userId),
          gt(conversationMarks.receiptSeq, 0),
        ),
      );
    return {
      receipts: Object.fromEntries(
        rows.map(row => [row.userId, row.receiptSeq]),
      ),
      joinedSeqs: await this.readLaterJoinedSeqs(conversationId, actor.userId),
    };
  }

  /** Marks only move forward, and never past the newest message. */
  private async advanceMarks(
    { tx, append }: OrgChange,
    actor: OrgActor,
    reading: Reading,
  ) {
    const { orgId, userId } = actor;
    const { conversationId } = reading;
    const markKey = { conversationId, userId };
    const { conversation, visible } = await requireConversation(
      tx,
      actor,
      conversationId,
    );
    const [read] = await tx
      .select({ seq: messages.seq, marks: conversationMarks })
      .from(messages)
      .leftJoin(conversationMarks, marksOf(conversationId, userId))
      .where(and(visible, lte(messages.seq, reading.seq)))
      .orderBy(desc(messages.seq))
      .limit(1);
    const { seq = 0, marks } = read ?? {};

    if (seq > (marks?.readSeq ?? 0)) {
      await saveMarks(tx, { ...markKey, readSeq: seq });
      const unreadCount = await tx.$count(
        messages,
        and(visible, unreadBy(userId, seq)),
      );
      append({ type: 'read', ...markKey, readSeq: seq, unreadCount });
    }
    const sendsReceipt = reading.receipt && conversation.type !== 'broadcast';
    if (sendsReceipt && seq > (marks?.receiptSeq ?? 0)) {
      await saveMarks(tx, { ...markKey, receiptSeq: seq });
      await this.bus.publish('receipt', { orgId, ...markKey, seq }, tx);
    }
  }

  /** The `joinedSeq`, by user id, of each member who joined after `userId`. */
  private async readLaterJoinedSeqs(conversationId: string, userId: string) {
    const ownJoinedSeq = this.db
      .select({ joinedSeq: conversationMembers.joinedSeq })
      .from(conversationMembers)
      .where(memberOf(conversationId, userId));
    const rows = await this.db
      .select()
      .from(conversationMembers)
      .where(
        and(
          eq(conversationMembers.conversationId, conversationId),
          gt(conversationMembers.joinedSeq, ownJoinedSeq),
        ),
      );
    return Object.fromEntries(rows.map(row => [row.userId, row.joinedSeq]));
  }
}
