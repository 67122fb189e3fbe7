import type { Cursor } from '@turnout/contract';
import { invalidatesViewer, updateViewer, type Viewer } from '../access/viewer';
import { readViewerState, type ViewerState } from '../access/viewer.queries';
import type { Database } from '../database/database';
import type { EventBatch } from '../events/event-batch';
import type { EventStream } from '../events/event-stream';
import { isInHistory } from '../events/events.queries';
import type { Follower, OrgChannel } from '../events/org-channel';
import { isSameHead, type Head } from '../events/stored-event';
import { getAlertPacket, type AlertPacket } from './alert-packet';
import type { Outlet } from './outlet';
import { getLivePacket, readReplayPage, filterVisibleEvents } from './replay';
import { canResume, parts, SnapshotReader } from './snapshot';

export interface FeedHost {
  readonly db: Database;
  readonly stream: EventStream;
  readonly userId: string;
  readonly outlet: Outlet;
  sendAlert(packet: AlertPacket): void;
  /** The units that the client's map is waiting for, those in view first. */
  listMapSlots(orgId: string): number[];
  /** The feed has fallen behind, and needs `advance` to be called when there is room. */
  onBehind(): void;
  /** The feed has stopped, because what it was sending no longer holds. */
  onOutdated(feed: Feed): void;
}

/** A client that sees none of this many events is told the cursor anyway, to keep its next replay short. */
const maxUnseenEvents = 500;

/**
 * One organization on its way to one client. It is `live` while the client keeps
 * up. Otherwise it holds only a cursor, and reads on from the tables.
 */
export class Feed implements Follower {
  state: 'opening' | 'behind' | 'live' | 'stopped' = 'opening';
  readonly channel: OrgChannel;
  private viewerState: ViewerState | null = null;
  private snapshot: SnapshotReader | null = null;
  /** The batches that arrived while `viewerState` was being read. */
  private readonly earlyBatches: EventBatch[] = [];
  /** Not advanced while `live`, when it equals the channel's head. */
  private cursor: Cursor;
  private sentSeq = 0;

  constructor(
    private readonly host: FeedHost,
    readonly orgId: string,
    recent: Head,
  ) {
    this.channel = host.stream.follow(orgId, recent, this);
    this.cursor = { ...recent, page: parts.head };
  }

  get userId(): string {
    return this.host.userId;
  }

  get viewer(): Viewer | undefined {
    return this.viewerState?.viewer;
  }

  /** Whether all that the client holds of the organization is about to be replaced. */
  get startsOver(): boolean {
    return this.cursor.page === parts.head;
  }

  /** Reads the person's rights, and chooses between replay and a snapshot. */
  async open(held: Cursor | null | undefined): Promise<void> {
    const { db, userId } = this.host;
    const viewerState = await readViewerState(db, this.orgId, userId);
    if (!viewerState || this.state === 'stopped') {
      return this.expire();
    }
    this.viewerState = viewerState;
    this.earlyBatches.splice(0).forEach(batch => this.onUrgent(batch));

    const { asOf, rightsSeq } = viewerState;
    const resumes =
      held &&
      canResume(held) &&
      held.seq >= rightsSeq &&
      held.seq <= asOf.seq &&
      (isSameHead(held, asOf) || (await isInHistory(db, this.orgId, held)));
    this.cursor = resumes ? held : { ...asOf, page: parts.head };
    this.sentSeq = this.cursor.seq;
    // A resumed snapshot keeps to slot order, so that it finishes on a link that keeps dropping.
    this.snapshot = new SnapshotReader(db, viewerState.viewer, () =>
      resumes ? [] : this.host.listMapSlots(this.orgId),
    );
    if (!isSameHead(asOf, this.channel.head)) {
      await this.channel.catchUp();
    }
  }

  start(): void {
    if (this.state === 'opening') {
      this.moveTo(this.cursor);
    }
  }

  /** Whether the client has been sent this member and every event since. */
  hasSentUnit(slot: number): boolean {
    const { state, snapshot, cursor, channel } = this;
    return (
      state === 'live' ||
      (snapshot !== null &&
        cursor.seq >= channel.head.seq &&
        snapshot.hasSentMember(cursor, slot))
    );
  }

  /** Sends the next page of the snapshot or of the missed events. */
  async advance(room: number): Promise<void> {
    const { viewer, snapshot, cursor, channel, host } = this;
    if (!viewer || !snapshot) {
      return;
    }
    // Events go ahead of the unit list, which can take minutes on a slow link.
    const replays =
      cursor.seq < channel.head.seq &&
      (cursor.page ?? parts.members).startsWith(parts.members);
    const packet = await (replays
      ? readReplayPage(host.db, viewer, cursor, channel.head.seq, room)
      : snapshot.readPage(cursor, room));
    if (!packet || this.state === 'stopped') {
      return this.expire();
    }
    const { frame } = packet;
    const count = frame.t === 'events' ? frame.events.length : 1;
    this.moveTo(frame.cursor);
    if (this.shouldSend(count, frame.cursor)) {
      this.sentSeq = frame.cursor.seq;
      host.outlet.send(packet);
    }
  }

  stop(): void {
    this.state = 'stopped';
    this.viewerState = null;
    this.host.stream.unfollow(this.orgId, this);
  }

  /** Rights change and alerts go out at once, however far behind the cursor is. */
  onUrgent(batch: EventBatch): void {
    if (!this.viewerState) {
      this.earlyBatches.push(batch);
      return;
    }
    const { viewer, asOf } = this.viewerState;
    for (const stored of batch.getEventsFor(viewer.userId)) {
      if (stored.seq > asOf.seq) {
        if (invalidatesViewer(viewer, stored)) {
          return this.expire();
        }
        updateViewer(viewer, stored);
        const alertPacket = getAlertPacket(viewer, stored);
        if (alertPacket) {
          this.host.sendAlert(alertPacket);
        }
      }
    }
  }

  onEvents(batch: EventBatch): void {
    const { viewer, host } = this;
    if (this.state !== 'live' || !viewer) {
      return;
    }
    const visible = filterVisibleEvents(
      viewer,
      batch.getEventsFor(viewer.userId),
    );
    if (this.shouldSend(visible.length, batch.head)) {
      const room = host.outlet.roomForEvents();
      const packet = room > 0 && getLivePacket(this.orgId, batch, visible);
      if (!packet || (packet.bytes.length > room && visible.length > 1)) {
        this.moveTo(batch.after);
        return host.onBehind();
      }
      this.sentSeq = batch.head.seq;
      host.outlet.send(packet);
    }
  }

  onReset(): void {
    this.expire();
  }

  private shouldSend(count: number, { seq }: Head) {
    return count > 0 || seq - this.sentSeq >= maxUnseenEvents;
  }

  private moveTo(cursor: Cursor) {
    this.cursor = cursor;
    this.state =
      cursor.page || cursor.seq < this.channel.head.seq ? 'behind' : 'live';
  }

  private expire() {
    if (this.state !== 'stopped') {
      this.stop();
      this.host.onOutdated(this);
    }
  }
}
