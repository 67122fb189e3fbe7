import { ne } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { requireAnotherAdmin } from './member-changes';
import { activeIn } from './members.queries';
import { memberships } from './members.tables';

/** Refuses if other members would remain with no admin. The only member may leave. */
export async function checkDeparture(
  db: Queryable,
  org: { id: string; name: string },
  userId: string,
) {
  const otherMemberCount = await db.$count(
    memberships,
    activeIn(org.id, ne(memberships.userId, userId)),
  );
  if (otherMemberCount > 0) {
    await requireAnotherAdmin(db, org, userId);
  }
  return { isOnlyMember: otherMemberCount === 0 };
}
