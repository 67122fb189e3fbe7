import type { Database } from '../database/database';
import { EventBatch } from './event-batch';
import { isInHistory, readEvents, readHeads } from './events.queries';
import { isSameHead, type Head } from './stored-event';

export interface Follower {
  /** A follower is not given a batch in which every event is private to another user. */
  readonly userId?: string;
  /** What cannot wait. Every follower's turn comes before anyone's `onEvents`. */
  onUrgent?(batch: EventBatch): void;
  onEvents(batch: EventBatch): void;
  /** The stored history no longer leads on from what was delivered: a backup was restored. */
  onReset(): void;
}

const eventsPerRead = 500;

/** Hands one organization's events to this instance's followers: each once, in order. */
export class OrgChannel {
  readonly followers = new Set<Follower>();
  private reading: Promise<unknown> = Promise.resolve();
  private nextRead: Promise<void> | null = null;

  constructor(
    private readonly db: Database,
    readonly orgId: string,
    /** The last event that was handed on. */
    public head: Head,
  ) {}

  /** Hands the batch on, if it is the very next. */
  offer(batch: EventBatch): boolean {
    if (!isSameHead(this.head, batch.after)) {
      return false;
    }
    this.head = batch.head;
    const followers = [...this.followers].filter(({ userId }) =>
      batch.hasEventsFor(userId),
    );
    followers.forEach(follower => follower.onUrgent?.(batch));
    followers.forEach(follower => follower.onEvents(batch));
    return true;
  }

  /** Hands on all that was committed before this call. Waiting calls share one read. */
  catchUp(): Promise<void> {
    if (!this.nextRead) {
      this.nextRead = this.reading.then(() => {
        this.nextRead = null;
        return this.read();
      });
      this.reading = Promise.allSettled([this.nextRead]);
    }
    return this.nextRead;
  }

  private async read() {
    const { db, orgId, head: known } = this;
    const stored = (await readHeads(db, [orgId])).get(orgId);
    if (isSameHead(known, stored)) {
      return;
    }
    if (!stored || !(await isInHistory(db, orgId, known))) {
      return this.reset(stored);
    }
    while (this.head.seq < stored.seq) {
      const after = this.head;
      const last = Math.min(stored.seq, after.seq + eventsPerRead);
      const events = await readEvents(db, orgId, after.seq + 1, last);
      if (!events) {
        return this.reset(stored);
      }
      // A local commit may have moved the head meanwhile. Then the loop reads on from there.
      this.offer(new EventBatch(after, events));
    }
  }

  private reset(stored: Head | undefined) {
    this.head = stored ?? this.head;
    for (const follower of [...this.followers]) {
      follower.onReset();
    }
  }
}
