import { z } from 'zod';
import type { OrgEvent } from '../events';
import { id, seq } from '../fields';
import type { Alert } from '../records/alert';
import type { Conversation } from '../records/conversation';
import type { DutyState } from '../records/duty';
import type {
  Agency,
  Member,
  Membership,
  Organization,
} from '../records/organization';

const token = z.string().regex(/^[\w.:-]{1,100}$/);

/** How far a client has followed one organization. */
export const Cursor = z.object({
  seq,
  /** That event's random id, which tells a restored backup's event of the same number apart. */
  id: token,
  /** While a snapshot is under way, where its next page starts. */
  page: token.optional(),
});
export type Cursor = z.infer<typeof Cursor>;

/** What a client already holds. */
export const Resume = z.object({
  /** By organization id. Null, or no entry, asks for a snapshot. */
  cursors: z.record(id, Cursor.nullable()),
  alertIds: z.array(id).max(1000),
  lowBandwidth: z.boolean(),
});
export type Resume = z.infer<typeof Resume>;

/** `west` is greater than `east` where the view crosses the antimeridian. */
export const Bounds = z.object({
  south: z.number(),
  west: z.number(),
  north: z.number(),
  east: z.number(),
});
export type Bounds = z.infer<typeof Bounds>;

/** The map that a client is showing. */
export const Watch = z.object({
  /** Echoed in each batch. A new number asks for every unit's fix again. */
  watchId: z.int().min(0).max(127),
  orgId: id,
  selectedSlot: z.int().min(0).nullable(),
  bounds: Bounds.nullable(),
});
export type Watch = z.infer<typeof Watch>;

export interface SnapshotPage {
  t: 'snapshot';
  orgId: string;
  /** Has no `page` on the last one. Events then follow from this cursor. */
  cursor: Cursor;
  /** On the first page, which replaces all that the client held and lists the person themselves. */
  head?: { org: Organization; agencies: Agency[]; membership: Membership };
  conversations?: Conversation[];
  /** Former members too, so that their messages keep a name. */
  members?: Member[];
  /** Everyone on duty, and the person's own state even when off. */
  duties?: DutyState[];
}

/** What both the socket and the long poll deliver. */
export type SyncFrame =
  /** An open alert. It comes first and outside cursor order, and may come twice. */
  | { t: 'alert'; alert: Alert }
  /** Follows the alerts that wait for an answer. Names those of `alertIds` that are no longer open. */
  | { t: 'welcome'; now: number; closedAlertIds: string[] }
  | SnapshotPage
  | { t: 'events'; orgId: string; cursor: Cursor; events: OrgEvent[] }
  /** Every organization has caught up, after connecting or after a snapshot. */
  | { t: 'synced' }
  | { t: 'removed'; orgId: string };
