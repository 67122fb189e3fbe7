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

const minBytesPerEvent = 20;
const eventsPerRead = { min: 50, max: 500 };

export function filterVisibleEvents(
  viewer: Viewer,
  events: readonly StoredEvent[],
) {
  const visible: Visible[] = [];
  for (const stored of events) {
    const event = eventFor(viewer, stored);
    if (event) {
      visible.push({ stored, event });
    }
  }
  return visible;
}

const createFrame = (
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
    packets.get(key) ?? new Packet(createFrame(orgId, batch.head, visible));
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
  const maxCount = Math.ceil(room / minBytesPerEvent);
  const count = clamp(maxCount, eventsPerRead.min, eventsPerRead.max);
  const last = Math.min(upTo, cursor.seq + count);
  const read = await readEvents(db, viewer.orgId, cursor.seq + 1, last);
  if (!read) {
    return null;
  }
  const visible = filterVisibleEvents(viewer, read);
  return fillPacket(room, visible.slice(0, maxCount), some => {
    const end =
      some.length < visible.length ? some.at(-1)?.stored : read.at(-1);
    return createFrame(
      viewer.orgId,
      { ...cursor, ...headOf(end ?? cursor) },
      some,
    );
  });
}
