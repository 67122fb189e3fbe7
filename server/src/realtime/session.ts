import type { Resume, Watch } from '@turnout/contract';
import type { Actor } from '../access/actor';
import { readOpenAlerts } from '../alerts/alert-views';
import type { Database } from '../database/database';
import type { EventStream } from '../events/event-stream';
import type { PositionPublisher } from '../positions/position-publisher';
import type { AlertPacket } from './alert-packet';
import { Feed, type FeedHost } from './feed';
import { HeldAlerts } from './held-alerts';
import { MapWatcher, type MapHost } from './map-watcher';
import type { Outlet } from './outlet';
import { Packet } from './packet';
import { readOwnHeads } from './realtime.queries';
import type { TimeSlicedQueue } from './time-sliced-queue';

const synced = new Packet({ t: 'synced' });

/**
 * Brings one client up to date and keeps it there, over a socket or for the
 * length of one poll. It decides what goes next whenever the outlet has room.
 */
export class Session implements FeedHost, MapHost {
  readonly feeds = new Map<string, Feed>();
  readonly userId: string;
  lowBandwidth: boolean;
  private readonly alerts: HeldAlerts;
  private readonly heldOrgIds: Set<string>;
  /** What goes before any feed's pages, and what goes once all have caught up. */
  private readonly first: Packet[] = [];
  private last: Packet[] = [];
  private watch: Watch | null = null;
  private watcher: MapWatcher | null = null;
  private refreshed: Promise<void> = Promise.resolve();
  private refreshes = 0;
  private reading = false;
  private closed = false;

  constructor(
    readonly db: Database,
    readonly stream: EventStream,
    readonly publisher: PositionPublisher,
    readonly positionQueue: TimeSlicedQueue,
    readonly actor: Actor,
    /** Null once it has been answered. */
    private resume: Resume | null,
    readonly outlet: Outlet,
  ) {
    this.userId = actor.userId;
    this.lowBandwidth = resume?.lowBandwidth ?? false;
    this.alerts = new HeldAlerts(resume?.alertIds ?? []);
    this.heldOrgIds = new Set(Object.keys(resume?.cursors ?? {}));
  }

  /** Starts a feed for each membership that has none. A failure goes to the outlet. */
  refresh(): Promise<void> {
    this.refreshes++;
    this.refreshed = this.refreshed
      .then(() => this.openFeeds())
      .catch((error: unknown) => this.fail(error))
      .finally(() => {
        this.refreshes--;
        this.pump();
      });
    return this.refreshed;
  }

  setWatch(watch: Watch | null): void {
    this.watch = watch;
    if (watch && watch.orgId === this.watcher?.watch.orgId) {
      this.watcher.update(watch);
    } else {
      this.stopWatching();
    }
    this.pump();
  }

  /** Sends what is waiting, for as long as there is room. */
  pump(): void {
    this.startWatching();
    while (!this.closed && this.sendNext(this.outlet.room())) {}
    this.watcher?.scheduleSend();
  }

  fail(error: unknown): void {
    if (!this.closed) {
      this.close();
      this.outlet.fail(error);
    }
  }

  close(): void {
    this.closed = true;
    this.stopWatching();
    this.feeds.forEach(feed => feed.stop());
    this.feeds.clear();
  }

  isSynced(): boolean {
    return (
      this.first.length + this.last.length === 0 && !this.findLaggingFeed()
    );
  }

  hasSentUnit(orgId: string, slot: number): boolean {
    return this.feeds.get(orgId)?.hasSentUnit(slot) ?? false;
  }

  listMapSlots(orgId: string): number[] {
    return this.watcher?.watch.orgId === orgId
      ? this.watcher.listPendingSlots()
      : [];
  }

  sendAlert(packet: AlertPacket): void {
    this.alerts.add(packet.frame.alert.id);
    this.outlet.send(packet);
  }

  onBehind(): void {
    this.pump();
  }

  onOutdated({ orgId }: Feed): void {
    this.feeds.delete(orgId);
    if (orgId === this.watch?.orgId) {
      this.stopWatching();
    }
    void this.refresh();
  }

  private async openFeeds() {
    const { db, resume } = this;
    const heads = await readOwnHeads(db, this.actor.deviceId);
    const added = [...heads].filter(([orgId]) => !this.feeds.has(orgId));
    const lost = [...this.heldOrgIds].filter(
      orgId => !heads.has(orgId) && !this.feeds.has(orgId),
    );
    if (this.closed || (!resume && added.length + lost.length === 0)) {
      return;
    }
    this.resume = null;
    const feeds = added.map(([orgId, head]) => new Feed(this, orgId, head));
    for (const feed of feeds) {
      this.feeds.set(feed.orgId, feed);
      this.heldOrgIds.add(feed.orgId);
    }
    await Promise.all(feeds.map(f => f.open(resume?.cursors[f.orgId])));
    // Read after the cursors are fixed, so that every later change reaches the client as an event.
    await this.sendOpenAlerts(feeds, resume !== null);

    lost.forEach(orgId => this.heldOrgIds.delete(orgId));
    this.last = [
      ...this.last.filter(
        ({ frame }) => frame.t === 'removed' && !heads.has(frame.orgId),
      ),
      ...lost.map(orgId => new Packet({ t: 'removed', orgId })),
      synced,
    ];
    feeds.forEach(feed => feed.start());
  }

  private async sendOpenAlerts(opened: Feed[], isFirstSync: boolean) {
    const feedOf = (orgId: string) =>
      opened.find(feed => feed.orgId === orgId && feed.state !== 'stopped');
    const { urgent, others, closedAlertIds } = await this.alerts.reconcile(
      () => readOpenAlerts(this.db, this.userId),
      orgId => feedOf(orgId)?.startsOver ?? false,
    );
    if (this.closed) {
      return;
    }
    urgent.forEach(packet => this.outlet.send(packet));
    if (isFirstSync || closedAlertIds.length > 0) {
      const now = Date.now();
      this.outlet.send(new Packet({ t: 'welcome', now, closedAlertIds }));
    }
    this.first.push(...others);
  }

  /** False if nothing more can go until there is room, or a read has finished. */
  private sendNext(room: number): boolean {
    if (room === 0 || this.isSynced()) {
      return false;
    }
    const feed = this.findLaggingFeed();
    if (feed && this.watcher?.sendAheadOfSync(room)) {
      return true;
    }
    const isSettled = !feed && this.refreshes === 0;
    const packet = this.first.shift() ?? (isSettled && this.last.shift());
    if (packet) {
      this.outlet.send(packet);
    } else if (feed && !this.reading) {
      void this.advance(feed, room);
    }
    return Boolean(packet);
  }

  private async advance(feed: Feed, room: number) {
    // To the back of the line, so that a long snapshot does not hold up another organization.
    this.feeds.delete(feed.orgId);
    this.feeds.set(feed.orgId, feed);
    this.reading = true;
    await feed.advance(room).catch((error: unknown) => this.fail(error));
    this.reading = false;
    this.pump();
  }

  private findLaggingFeed(): Feed | undefined {
    for (const feed of this.feeds.values()) {
      if (feed.state === 'behind') {
        return feed;
      }
    }
  }

  private startWatching() {
    const { watch } = this;
    const feed = watch && !this.watcher && this.feeds.get(watch.orgId);
    if (feed && feed.state !== 'opening' && !feed.startsOver) {
      this.watcher = feed.viewer?.seesMap
        ? new MapWatcher(this, feed.channel, watch)
        : null;
    }
  }

  private stopWatching() {
    this.watcher?.stop();
    this.watcher = null;
  }
}
