import { Injectable } from '@nestjs/common';
import { isCritical, type Message, type NewMessage } from '@turnout/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { requireConversation } from '../access/conversation-access.queries';
import { Database } from '../database/database';
import { readInIndexOrder } from '../database/index-order';
import { cacheStatement } from '../database/prepared';
import { EventLog } from '../events/event-log';
import { notFound } from '../http/refusal';
import { acceptMessage } from './accept-message';
import { compareDisplayOrder, displayOrder, toMessage } from './message-views';
import { messages } from './messages.tables';

const getDuplicateStatement = cacheStatement(db =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.clientId, sql.placeholder('clientId')),
        eq(messages.senderId, sql.placeholder('userId')),
        eq(messages.orgId, sql.placeholder('orgId')),
      ),
    )
    .prepare('duplicate_message'),
);

@Injectable()
export class MessagesService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
  ) {}

  /** The organization's lock makes copies that arrive together find each other. */
  send(actor: OrgActor, draft: NewMessage): Promise<Message> {
    return this.log.transact(
      actor.orgId,
      async change => {
        const [stored] = await getDuplicateStatement(change.tx).execute({
          ...actor,
          clientId: draft.clientId,
        });
        return stored ? toMessage(stored) : acceptMessage(change, actor, draft);
      },
      {
        priority:
          isCritical(draft) && actor.role === 'admin' ? 'urgent' : 'normal',
      },
    );
  }

  async page(
    actor: OrgActor,
    conversationId: string,
    { before, limit }: { before?: string; limit: number },
  ) {
    const { visible } = await requireConversation(
      this.db,
      actor,
      conversationId,
    );
    const [edge] = before
      ? await this.db
          .select()
          .from(messages)
          .where(and(eq(messages.id, before), visible))
      : [];
    if (before && !edge) {
      throw notFound('message');
    }
    const rows = await readInIndexOrder(this.db, tx =>
      tx
        .select()
        .from(messages)
        .where(and(visible, edge && compareDisplayOrder('<', edge)))
        .orderBy(...displayOrder.map(column => desc(column)))
        .limit(limit + 1),
    );
    return {
      messages: rows.slice(0, limit).reverse().map(toMessage),
      hasMore: rows.length > limit,
    };
  }
}
