import type { Cursor, OrgEvent, SyncFrame } from '@turnout/contract';
import { clamp } from 'es-toolkit';
import { eventFor } from '../access/event-access';
import type { Viewer } from '../access/viewer';
import type { Database } from '../database/database';
import type { EventBatch } from '../events/event-batch';
import { readEvents } from '../events/events.queries';
import { headOf, type StoredEvent } from '../events/stored-event';
import { fillPacket, Packet } from './packet';

type EventsFrame = Extract<SyncFrame, { t: 'events' }>;

export interface Visible {
  stored: StoredEvent;
  event: OrgEvent;
}

const leastBytesPerEvent = 20;
const eventsPerRead = { least: 50, most: 500 };

export function visibleTo(viewer: Viewer, events: readonly StoredEvent[]) {
  const visible: Visible[] = [];
  for (const stored of events) {
    const event = eventFor(viewer, stored);
    if (event) {
      visible.push({ stored, event });
    }
  }
  return visible;
}

const frameOf = (
  orgId: string,
  cursor: Cursor,
  visible: Visible[],
): EventsFrame => ({
  t: 'events',
  orgId,
  cursor,
  events: visible.map(({ event }) => event),
});

const packetsByBatch = new WeakMap<
  EventBatch,
  Map<string, Packet<EventsFrame>>
>();

/** Everyone who sees the same part of a batch gets the same packet. */
export function getLivePacket(
  orgId: string,
  batch: EventBatch,
  visible: Visible[],
): Packet<EventsFrame> {
  let key = '';
  for (const { stored, event } of visible) {
    key += `${stored.seq}${event === stored.event ? '=' : '<'}`;
  }
  let packets = packetsByBatch.get(batch);
  if (!packets) {
    packets = new Map();
    packetsByBatch.set(batch, packets);
  }
  const packet =
    packets.get(key) ?? new Packet(frameOf(orgId, batch.head, visible));
  packets.set(key, packet);
  return packet;
}

/**
 * The events that follow the cursor, up to number `upTo` and about `room` bytes.
 * Null if they have been pruned.
 */
export async function readReplayPage(
  db: Database,
  viewer: Viewer,
  cursor: Cursor,
  upTo: number,
  room: number,
): Promise<Packet<EventsFrame> | null> {
  const most = Math.ceil(room / leastBytesPerEvent);
  const count = clamp(most, eventsPerRead.least, eventsPerRead.most);
  const last = Math.min(upTo, cursor.seq + count);
  const read = await readEvents(db, viewer.orgId, cursor.seq + 1, last);
  if (!read) {
    return null;
  }
  const visible = visibleTo(viewer, read);
  return fillPacket(room, visible.slice(0, most), some => {
    const end =
      some.length < visible.length ? some.at(-1)?.stored : read.at(-1);
    return frameOf(viewer.orgId, { ...cursor, ...headOf(end ?? cursor) }, some);
  });
}
