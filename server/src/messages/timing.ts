import { laneOf, lanes, type NewMessage } from '@turnout/contract';
import {
  and,
  eq,
  gt,
  lt,
  sql,
  type AnyColumn,
  type GetColumnData,
  type SQL,
} from 'drizzle-orm';
import { only, type Tx } from '../database/database';
import { messages } from './messages.tables';

/** When something arrived, and when it was written, which cannot be later. */
export function getArrivalTimes(claimed: string | undefined) {
  const sentAt = new Date();
  const written = claimed ? new Date(claimed) : sentAt;
  return { sentAt, createdAt: written < sentAt ? written : sentAt };
}

/**
 * An outbox lets urgent messages overtake. One that was overtaken shows ahead of
 * those that passed it: `place` is then theirs, and otherwise null.
 */
export async function timeMessage(tx: Tx, deviceId: string, draft: NewMessage) {
  const { sentAt, createdAt } = getArrivalTimes(draft.createdAt);
  const deviceTime = new Date(draft.createdAt ?? sentAt);
  const lane = laneOf(draft);
  const timing = { deviceId, deviceTime, lane, sentAt, createdAt, place: null };
  if (!draft.createdAt || lane <= lanes.alert) {
    return timing;
  }

  // As a filter, this leaves the planner only the index that holds few rows here.
  const passed = and(
    eq(messages.conversationId, draft.conversationId),
    lt(messages.lane, lane),
    // Once a fast clock has been set right, the times that it gave no longer count.
    deviceTime > sentAt ? undefined : gt(messages.createdAt, createdAt),
  );
  const lowest = <Of extends AnyColumn>(column: Of) =>
    sql`min(${column}) filter (where ${passed})`.mapWith(
      column,
    ) as SQL<GetColumnData<Of> | null>;
  const ahead = only(
    await tx
      .select({
        place: lowest(messages.place),
        createdAt: lowest(messages.createdAt),
      })
      .from(messages)
      .where(
        and(
          eq(messages.deviceId, deviceId),
          gt(messages.deviceTime, deviceTime),
        ),
      ),
  );
  // From a clock that runs fast both times were capped, this one at a later moment.
  const latest = ahead.createdAt ? ahead.createdAt.getTime() - 1 : Infinity;
  return {
    ...timing,
    place: ahead.place,
    createdAt: new Date(Math.min(createdAt.getTime(), latest)),
  };
}
