import { eq, getTableColumns } from 'drizzle-orm';
import { conversations } from '../conversations/conversations.tables';
import type { Queryable } from '../database/database';
import { organizations } from '../orgs/orgs.tables';
import { invites } from './invites.tables';

/** Selects invites with their organization's name and conversation's title. */
export const selectInvites = (db: Queryable) =>
  db
    .select({
      ...getTableColumns(invites),
      orgName: organizations.name,
      conversationTitle: conversations.title,
    })
    .from(invites)
    .innerJoin(organizations, eq(organizations.id, invites.orgId))
    .leftJoin(conversations, eq(conversations.id, invites.conversationId));
