import type { Cursor, SnapshotPage } from '@turnout/contract';
import { and, eq, gt, inArray, isNotNull, or } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import { dutyFor } from '../access/event-access';
import type { Viewer } from '../access/viewer';
import { users } from '../accounts/accounts.tables';
import { pageConversations } from '../conversations/conversation-views';
import type { Database } from '../database/database';
import { readDuty } from '../duty/duty.queries';
import { duties, dutyOfMembership } from '../duty/duty.tables';
import { dutyStateOf } from '../duty/duty.views';
import { headOf } from '../events/stored-event';
import {
  memberColumns,
  readMember,
  readMembership,
} from '../members/members.queries';
import { memberships } from '../members/members.tables';
import { readAgencies, readOrganization } from '../orgs/orgs.queries';
import { fill, Packet } from './packet';

/** A cursor's `page` is one of these letters, then the key of the last record sent. */
export const parts = { head: 'h', conversations: 'c', members: 'm' } as const;

const pageToken = /^(c([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?|m(\d{1,9})?)$/;

export const canResume = ({ page }: Cursor): boolean =>
  page === undefined || pageToken.test(page);

const leastBytesPerRecord = 30;
const mostRecordsPerPage = 250;

type Content = Omit<SnapshotPage, 't' | 'orgId' | 'cursor'>;
type PageOf = (next: string | undefined, content: Content) => SnapshotPage;

async function readHead(db: Database, { orgId, userId }: Viewer) {
  const [org, agencies, membership, member, duty] = await Promise.all([
    readOrganization(db, orgId),
    readAgencies(db, orgId),
    readMembership(db, orgId, userId),
    readMember(db, orgId, userId),
    readDuty(db, orgId, userId),
  ]);
  return {
    head: { org, agencies, membership },
    members: [member],
    duties: [dutyStateOf(duty)],
  } satisfies Content;
}

const readMembers = (
  db: Database,
  { orgId, peers }: Viewer,
  afterSlot: number,
  limit: number,
) =>
  db
    .select({ member: memberColumns, duty: duties })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(
      duties,
      and(
        dutyOfMembership,
        or(eq(duties.onDuty, true), isNotNull(duties.maydayId)),
      ),
    )
    .where(
      and(
        eq(memberships.orgId, orgId),
        gt(memberships.slot, afterSlot),
        peers ? inArray(memberships.userId, [...peers]) : undefined,
      ),
    )
    .orderBy(memberships.slot)
    .limit(limit);

/** The page at which the cursor points, cut to about `room` bytes. */
export async function readSnapshotPage(
  db: Database,
  viewer: Viewer,
  { page = parts.head, ...at }: Cursor,
  room: number,
): Promise<Packet<SnapshotPage>> {
  const after = page.slice(1);
  const limit = clamp(
    Math.ceil(room / leastBytesPerRecord),
    2,
    mostRecordsPerPage,
  );
  const pageOf: PageOf = (next, content) => ({
    t: 'snapshot',
    orgId: viewer.orgId,
    cursor: { ...headOf(at), page: next },
    ...content,
  });
  const isLast = (sent: unknown[], read: unknown[]) =>
    sent.length === read.length && read.length < limit;

  if (page === parts.head) {
    return new Packet(pageOf(parts.conversations, await readHead(db, viewer)));
  }
  if (page.startsWith(parts.conversations)) {
    const read = await pageConversations(db, viewer, after || null, limit);
    if (read.length === 0) {
      return readSnapshotPage(db, viewer, { ...at, page: parts.members }, room);
    }
    return fill(room, read, conversations =>
      pageOf(
        isLast(conversations, read)
          ? parts.members
          : parts.conversations + conversations.at(-1)?.id,
        { conversations },
      ),
    );
  }
  const read = await readMembers(db, viewer, Number(after || -1), limit);
  return fill(room, read, rows =>
    pageOf(
      isLast(rows, read) ? undefined : parts.members + rows.at(-1)?.member.slot,
      {
        members: rows.map(({ member }) => member),
        duties: rows.flatMap(
          ({ duty }) => (duty && dutyFor(viewer, dutyStateOf(duty))) ?? [],
        ),
      },
    ),
  );
}
