import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { Database } from '../database/database';
import { Log } from '../logging/log';
import { Bus } from './bus';
import type { EventBatch } from './event-batch';
import { readHeads } from './events.queries';
import { OrgChannel, type Follower } from './org-channel';
import { isSameHead, type Head } from './stored-event';

const compareIntervalMs = 3000;

/** The live events of the organizations that someone on this instance follows. */
@Injectable()
export class EventStream implements OnModuleInit, OnModuleDestroy {
  private readonly channels = new Map<string, OrgChannel>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly bus: Bus,
    private readonly log: Log,
  ) {}

  onModuleInit() {
    const compare = () => void this.compareHeads().catch(this.logReadFailure);
    this.timer = setInterval(compare, compareIntervalMs).unref();
    this.bus.onReconnect(compare);
    this.bus.on('events', ({ orgId, seq }) => {
      const channel = this.channels.get(orgId);
      if (channel && channel.head.seq !== seq) {
        channel.catchUp().catch(this.logReadFailure);
      }
    });
  }

  onModuleDestroy() {
    clearInterval(this.timer);
  }

  /**
   * The follower gets every event after the returned channel's head.
   * `recent` is where the channel starts if nobody was following yet.
   */
  follow(orgId: string, recent: Head, follower: Follower): OrgChannel {
    const channel =
      this.channels.get(orgId) ?? new OrgChannel(this.db, orgId, recent);
    this.channels.set(orgId, channel);
    channel.followers.add(follower);
    return channel;
  }

  unfollow(orgId: string, follower: Follower): void {
    const followers = this.channels.get(orgId)?.followers;
    if (followers?.delete(follower) && followers.size === 0) {
      this.channels.delete(orgId);
    }
  }

  /** Takes what this instance has just committed, without reading it back. */
  deliver(orgId: string, batch: EventBatch): void {
    const channel = this.channels.get(orgId);
    if (channel && !channel.offer(batch)) {
      channel.catchUp().catch(this.logReadFailure);
    }
  }

  /** Makes up for missed notifications and failed reads, and notices a restored backup. */
  private async compareHeads() {
    const channels = [...this.channels.values()];
    if (channels.length > 0) {
      const heads = await readHeads(this.db, [...this.channels.keys()]);
      await Promise.all(
        channels
          .filter(({ orgId, head }) => !isSameHead(head, heads.get(orgId)))
          .map(channel => channel.catchUp()),
      );
    }
  }

  private readonly logReadFailure = (err: unknown) =>
    this.log.warn({ err }, 'New events could not be read yet');
}
