import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  decodeServerFrame,
  encodeServerFrame,
  maxFixBytes,
} from '@turnout/contract';
import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { Database } from '../database/database';
import { Bus } from '../events/bus';
import { EventStream } from '../events/event-stream';
import type { OrgChannel } from '../events/org-channel';
import { Log } from '../logging/log';
import { PositionCache, type PositionWatcher } from './position-cache';
import { readAllFixes, type StoredFixes } from './positions.queries';

// After base64 encoding, 5,500 bytes fit within NOTIFY's limit of 8,000.
const fixesPerNotification = Math.floor(5500 / maxFixBytes);
const retryDelayMs = 1000;

/** Publishes stored fixes to the watchers on every instance. */
@Injectable()
export class PositionPublisher implements OnModuleInit {
  private readonly watchedOrgs = new Map<
    string,
    { cache: PositionCache; channel: OrgChannel }
  >();

  constructor(
    private readonly db: Database,
    private readonly bus: Bus,
    private readonly stream: EventStream,
    private readonly log: Log,
  ) {}

  onModuleInit() {
    this.bus.on('positions', ({ orgId, seq, frame: text }) => {
      const { frame } = decodeServerFrame(Buffer.from(text, 'base64'));
      if (frame.t === 'positions') {
        this.publishLocally(orgId, { seq, fixes: frame.fixes }).catch(
          this.logFailure,
        );
      }
    });
    this.bus.onReconnect(() =>
      this.watchedOrgs.forEach(
        ({ cache }, orgId) => void this.loadCache(orgId, cache),
      ),
    );
  }

  watch({ orgId, head }: OrgChannel, watcher: PositionWatcher): PositionCache {
    let cache = this.watchedOrgs.get(orgId)?.cache;
    if (!cache) {
      cache = new PositionCache();
      const channel = this.stream.follow(orgId, head, cache);
      this.watchedOrgs.set(orgId, { cache, channel });
      void this.loadCache(orgId, cache);
    }
    cache.watchers.add(watcher);
    return cache;
  }

  unwatch(orgId: string, watcher: PositionWatcher): void {
    const cache = this.watchedOrgs.get(orgId)?.cache;
    if (cache?.watchers.delete(watcher) && cache.watchers.size === 0) {
      this.stream.unfollow(orgId, cache);
      this.watchedOrgs.delete(orgId);
    }
  }

  publish(orgId: string, stored: StoredFixes): void {
    this.notifyOtherInstances(orgId, stored).catch(this.logFailure);
    this.publishLocally(orgId, stored).catch(this.logFailure);
  }

  private async notifyOtherInstances(
    orgId: string,
    { seq, fixes }: StoredFixes,
  ) {
    const notifications = chunk(fixes, fixesPerNotification).map(fixChunk => {
      const frame = Buffer.from(
        encodeServerFrame({ t: 'positions', watchId: 0, fixes: fixChunk }),
      ).toString('base64');
      return this.bus.buildNotifyExpression('positions', { orgId, seq, frame });
    });
    await this.db.execute(sql`select ${sql.join(notifications, sql`, `)}`);
  }

  private async publishLocally(orgId: string, stored: StoredFixes) {
    const watched = this.watchedOrgs.get(orgId);
    if (watched && watched.channel.head.seq < stored.seq) {
      // Applies earlier events first, so that a removed member does not receive these fixes.
      await watched.channel.catchUp();
    }
    watched?.cache.applyFixes(stored);
  }

  private async loadCache(orgId: string, cache: PositionCache): Promise<void> {
    try {
      cache.load(await readAllFixes(this.db, orgId));
    } catch (error) {
      if (cache.watchers.size > 0) {
        this.logFailure(error);
        setTimeout(
          () => void this.loadCache(orgId, cache),
          retryDelayMs,
        ).unref();
      }
    }
  }

  private readonly logFailure = (err: unknown) =>
    this.log.warn({ err }, 'Failed to publish fixes');
}
