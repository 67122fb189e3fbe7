import type { Cursor, SnapshotPage } from '@turnout/contract';
import { and, gt, inArray, notInArray } from 'drizzle-orm';
import { clamp, sortBy } from 'es-toolkit';
import type { Viewer } from '../access/viewer';
import { pageConversations } from '../conversations/conversation-views';
import type { Database } from '../database/database';
import { memberships } from '../members/members.tables';
import { fillPacket, Packet } from './packet';
import {
  readSnapshotHead,
  readSnapshotMembers,
  type SnapshotMember,
} from './snapshot.queries';

/** A cursor's `page` is one of these letters, then the key of the last record sent. */
export const parts = { head: 'h', conversations: 'c', members: 'm' } as const;

const pageToken = /^(c([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?|m(\d{1,9})?)$/;

export const canResume = ({ page }: Cursor): boolean =>
  page === undefined || pageToken.test(page);

const minBytesPerRecord = 30;
const maxRecordsPerPage = 250;
/** A page of one member is half overhead. Two take 0.7 s at 2.4 kbit/s. */
const minMembersPerPage = 2;
/** Bounds what is sent twice if the connection drops, since the cursor does not record it. */
const maxEarlyMembers = 250;

const getRecordLimit = (room: number) =>
  clamp(
    Math.ceil(room / minBytesPerRecord),
    minMembersPerPage,
    maxRecordsPerPage,
  );

/** Returns -1 if the cursor has passed no member. */
const getLastSlot = ({ page }: Cursor) =>
  page?.startsWith(parts.members) ? Number(page.slice(1) || -1) : -1;

const isLastPage = (sent: unknown[], read: unknown[], limit: number) =>
  sent.length === read.length && read.length < limit;

/** Reads the pages of one snapshot for one connection. */
export class SnapshotReader {
  /** The members that were sent before the cursor reached them. */
  private readonly earlySlots = new Set<number>();

  constructor(
    private readonly db: Database,
    private readonly viewer: Viewer,
    /** The members to send first, most important first. */
    private readonly listPrioritySlots: () => number[],
  ) {}

  hasSentMember(cursor: Cursor, slot: number): boolean {
    return (
      !cursor.page || slot <= getLastSlot(cursor) || this.earlySlots.has(slot)
    );
  }

  /** Reads the page at which the cursor points, cut to about `room` bytes. */
  async readPage(cursor: Cursor, room: number): Promise<Packet<SnapshotPage>> {
    const { page = parts.head } = cursor;
    if (page === parts.head) {
      const content = await readSnapshotHead(this.db, this.viewer);
      return new Packet({
        ...this.startPage(cursor, parts.conversations),
        ...content,
      });
    }
    return page.startsWith(parts.conversations)
      ? this.readConversations(cursor, page.slice(1) || null, room)
      : this.readMembers(cursor, room);
  }

  private async readConversations(
    cursor: Cursor,
    afterId: string | null,
    room: number,
  ) {
    const limit = getRecordLimit(room);
    const read = await pageConversations(this.db, this.viewer, afterId, limit);
    if (read.length === 0) {
      return this.readMembers({ ...cursor, page: parts.members }, room);
    }
    return fillPacket(room, read, conversations => {
      const nextPage = isLastPage(conversations, read, limit)
        ? parts.members
        : parts.conversations + conversations.at(-1)?.id;
      return { ...this.startPage(cursor, nextPage), conversations };
    });
  }

  private readMembers(cursor: Cursor, room: number) {
    const prioritySlots = this.listPrioritySlots()
      .filter(slot => !this.hasSentMember(cursor, slot))
      .slice(
        0,
        Math.min(getRecordLimit(room), maxEarlyMembers - this.earlySlots.size),
      );
    return prioritySlots.length > 0
      ? this.readEarlyMembers(cursor, prioritySlots, room)
      : this.readNextMembers(cursor, room);
  }

  private async readEarlyMembers(
    cursor: Cursor,
    slots: number[],
    room: number,
  ) {
    const condition = inArray(memberships.slot, slots);
    const read = await readSnapshotMembers(
      this.db,
      this.viewer,
      condition,
      slots.length,
    );
    if (read.length === 0) {
      return this.readNextMembers(cursor, room);
    }
    const ordered = sortBy(read, [({ member }) => slots.indexOf(member.slot)]);
    const packet = fillPacket(
      room,
      ordered,
      rows => this.createMemberPage(cursor, cursor.page, rows),
      minMembersPerPage,
    );
    packet.frame.members.forEach(({ slot }) => this.earlySlots.add(slot));
    return packet;
  }

  private async readNextMembers(cursor: Cursor, room: number) {
    const limit = getRecordLimit(room);
    const condition = and(
      gt(memberships.slot, getLastSlot(cursor)),
      notInArray(memberships.slot, [...this.earlySlots]),
    );
    const read = await readSnapshotMembers(
      this.db,
      this.viewer,
      condition,
      limit,
    );
    const createPage = (rows: SnapshotMember[]) => {
      const nextPage = isLastPage(rows, read, limit)
        ? undefined
        : parts.members + rows.at(-1)?.member.slot;
      return this.createMemberPage(cursor, nextPage, rows);
    };
    return fillPacket(room, read, createPage, minMembersPerPage);
  }

  private createMemberPage(
    cursor: Cursor,
    nextPage: string | undefined,
    rows: SnapshotMember[],
  ) {
    return {
      ...this.startPage(cursor, nextPage),
      members: rows.map(({ member }) => member),
      duties: rows.flatMap(({ duty }) => duty ?? []),
    };
  }

  private startPage(
    { seq, id }: Cursor,
    nextPage: string | undefined,
  ): SnapshotPage {
    const { orgId } = this.viewer;
    return { t: 'snapshot', orgId, cursor: { seq, id, page: nextPage } };
  }
}
