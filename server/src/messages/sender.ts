import { and, eq, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/accounts.tables';
import type { Queryable } from '../database/database';
import { memberColumns } from '../members/members.queries';
import { memberships } from '../members/members.tables';

type Sent = Record<'orgId' | 'senderId', SQLWrapper | string>;

/** Who sent a message or alert, as its organization knows them. Given a table, it can be joined laterally. */
export const selectSender = (db: Queryable, { orgId, senderId }: Sent) =>
  db
    .select({
      senderName: memberColumns.displayName.as('sender_name'),
      senderCallsign: memberColumns.callsign.as('sender_callsign'),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.orgId, orgId), eq(memberships.userId, senderId)));
