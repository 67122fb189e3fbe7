import { Injectable } from '@nestjs/common';
import type { Conversation } from '@turnout/contract';
import { eq } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { requireGroup } from '../access/conversation-access.queries';
import { EventLog } from '../events/event-log';
import { conversationEvent, viewConversation } from './conversation-views';
import { conversations } from './conversations.tables';
import { idsOf, leaveGroups, readPeopleIn } from './group-members';
import { bringIn } from './invitees';

@Injectable()
export class GroupsService {
  constructor(private readonly log: EventLog) {}

  rename(actor: OrgActor, id: string, title: string): Promise<Conversation> {
    return this.log.transact(actor.orgId, async ({ tx, append }) => {
      await requireGroup(tx, actor, id);
      await tx
        .update(conversations)
        .set({ title })
        .where(eq(conversations.id, id));
      const memberIds = idsOf(await readPeopleIn(tx, [id]));
      append(await conversationEvent(tx, id, memberIds));
      return viewConversation(tx, actor, id);
    });
  }

  add(actor: OrgActor, id: string, userIds: string[]): Promise<Conversation> {
    return this.log.transact(actor.orgId, async change => {
      await requireGroup(change.tx, actor, id);
      await bringIn(change, actor, id, userIds);
      return viewConversation(change.tx, actor, id);
    });
  }

  leave(actor: OrgActor, id: string): Promise<void> {
    return this.log.transact(actor.orgId, async change => {
      await requireGroup(change.tx, actor, id);
      await leaveGroups(change, actor.userId, eq(conversations.id, id));
    });
  }
}
