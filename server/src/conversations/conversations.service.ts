import { Injectable } from '@nestjs/common';
import {
  broadcastConversationId,
  directConversationId,
  isInAudience,
  type Conversation,
  type NewConversation,
} from '@turnout/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { orderBy, uniq, without } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { OrgActor } from '../access/actor';
import { requireAudience } from '../access/audiences';
import { requireConversation } from '../access/conversation-access.queries';
import { Database, type Tx } from '../database/database';
import { EventLog, type OrgChange } from '../events/event-log';
import { Refusal } from '../http/refusal';
import { agencies } from '../orgs/orgs.tables';
import {
  conversationEvent,
  pageConversations,
  viewConversation,
} from './conversation-views';
import { conversations } from './conversations.tables';
import { bringIn } from './invitees';
import { readmitSuspendedGuest } from './suspension';

type Draft = Omit<typeof conversations.$inferInsert, 'orgId' | 'createdBy'>;

/** Returns false if a conversation with `draft.id` already exists. */
async function insertConversation(
  { tx }: OrgChange,
  actor: OrgActor,
  draft: Draft,
) {
  const [created] = await tx
    .insert(conversations)
    .values({ ...draft, orgId: actor.orgId, createdBy: actor.userId })
    .onConflictDoNothing()
    .returning({ id: conversations.id });
  return created !== undefined;
}

type Opener = (
  change: OrgChange,
  actor: OrgActor,
  request: NewConversation,
) => Promise<string>;

const openDirect: Opener = async (change, actor, { memberIds = [] }) => {
  const [otherId, ...more] = without(uniq(memberIds), actor.userId);
  if (!otherId || more.length > 0) {
    throw new Refusal(
      400,
      'invalid_request',
      'memberIds: A direct conversation is with exactly one other person.',
    );
  }
  const id = directConversationId(actor.orgId, actor.userId, otherId);
  if (await insertConversation(change, actor, { id, type: 'direct' })) {
    await bringIn(change, actor, id, [actor.userId, otherId]);
  } else if (actor.role === 'admin') {
    await readmitSuspendedGuest(change, actor, id);
  }
  return id;
};

/** The id of the group that an earlier request with this `clientId` created. */
async function findGroupId(tx: Tx, actor: OrgActor, clientId: string) {
  const [group] = await tx
    .select({ id: conversations.id })
    .from(conversations)
    .where(
      and(
        eq(conversations.clientId, clientId),
        eq(conversations.createdBy, actor.userId),
        eq(conversations.orgId, actor.orgId),
      ),
    );
  return group?.id;
}

const openGroup: Opener = async (change, actor, request) => {
  const { title, clientId, memberIds = [] } = request;
  // The organization's lock serializes concurrent requests with the same clientId.
  const existingId =
    clientId && (await findGroupId(change.tx, actor, clientId));
  if (existingId) {
    // The reply holds the latest message, and the creator may have left since.
    await requireConversation(change.tx, actor, existingId);
    return existingId;
  }
  const id = randomUUID();
  await insertConversation(change, actor, {
    id,
    type: 'group',
    title: title ?? 'Unnamed group',
    clientId,
  });
  await bringIn(change, actor, id, [actor.userId, ...memberIds]);
  return id;
};

const openBroadcast: Opener = async (change, actor, request) => {
  requireAudience('admin', actor);
  const agencyIds = uniq(request.agencyIds ?? []).sort();
  const known = await change.tx.$count(
    agencies,
    and(eq(agencies.orgId, actor.orgId), inArray(agencies.id, agencyIds)),
  );
  if (known < agencyIds.length) {
    throw new Refusal(
      400,
      'agency_unknown',
      'agencyIds: One of these agencies does not exist.',
    );
  }
  const id = broadcastConversationId(actor.orgId, agencyIds);
  const draft: Draft = { id, type: 'broadcast', agencyIds };
  if (await insertConversation(change, actor, draft)) {
    change.append(await conversationEvent(change.tx, id, []));
  }
  return id;
};

const openers = {
  direct: openDirect,
  group: openGroup,
  broadcast: openBroadcast,
};

/** A member's list omits a broadcast to other agencies, unless they once received a message in it. */
const isListedFor = (actor: OrgActor, conversation: Conversation) =>
  conversation.type !== 'broadcast' ||
  conversation.lastMessage !== null ||
  actor.role === 'admin' ||
  isInAudience({ ...actor, status: 'active' }, conversation.agencyIds);

@Injectable()
export class ConversationsService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
  ) {}

  open(actor: OrgActor, request: NewConversation): Promise<Conversation> {
    return this.log.transact(
      actor.orgId,
      async change => {
        const id = await openers[request.type](change, actor, request);
        return viewConversation(change.tx, actor, id);
      },
      // A critical alert may be waiting for it.
      {
        priority:
          request.type === 'broadcast' && actor.role === 'admin'
            ? 'urgent'
            : 'normal',
      },
    );
  }

  async list(actor: OrgActor): Promise<Conversation[]> {
    const all = await pageConversations(this.db, actor);
    const listed = all.filter(conversation => isListedFor(actor, conversation));
    return orderBy(listed, ['lastMessageAt', 'lastSeq'], ['desc', 'desc']);
  }
}
