import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import type { InputOf, ReplyOf, Routes } from '@turnout/contract';
import type { Actor } from '../access/actor';
import { Database } from '../database/database';
import { readPollPositions } from './poll-positions';
import { PollReply } from './poll-reply';
import type { Session } from './session';
import { Sessions } from './sessions';

type PollRequest = InputOf<Routes['poll']>['body'];
type Answer = ReplyOf<Routes['poll']>;

/** A map that is polled moves at most this often. */
const fixIntervalMs = 1000;
const catchUpTimeoutMs = 20_000;

const isSynced = (reply: PollReply) => reply.has(({ t }) => t === 'synced');

/** Runs the socket's own session for the length of one request. */
@Injectable()
export class PollService implements OnModuleDestroy {
  private readonly waiting = new Map<AbortController, Promise<Answer>>();

  constructor(
    private readonly db: Database,
    private readonly sessions: Sessions,
  ) {}

  /** Aborting `abortController` makes it answer with what it has. */
  poll(actor: Actor, request: PollRequest, abortController: AbortController) {
    const reply = new PollReply(request.budgetBytes);
    const session = this.sessions.open(actor, request, reply);
    const answer = this.gather(session, reply, request, abortController.signal);
    this.waiting.set(abortController, answer);
    return answer.finally(() => {
      this.waiting.delete(abortController);
      this.sessions.close(session);
    });
  }

  async onModuleDestroy() {
    this.waiting.forEach((_, abortController) => abortController.abort());
    await Promise.allSettled(this.waiting.values());
  }

  private async gather(
    session: Session,
    reply: PollReply,
    { waitMs, watch }: PollRequest,
    signal: AbortSignal,
  ): Promise<Answer> {
    const deadline = performance.now() + waitMs;
    await session.refresh();
    await reply.waitUntil(
      () => isSynced(reply) || reply.budget === 0,
      catchUpTimeoutMs,
      signal,
    );

    let positionsUpTo = 0;
    let pauseMs = watch?.since === 0 ? 0 : fixIntervalMs;
    do {
      const leftMs = Math.max(0, deadline - performance.now());
      await reply.waitUntil(
        () => reply.hasNewData,
        watch ? Math.min(pauseMs, leftMs) : leftMs,
        signal,
      );
      if (watch) {
        positionsUpTo = await this.addPositions(session, reply, watch);
      }
      pauseMs = fixIntervalMs;
    } while (
      !reply.hasNewData &&
      !signal.aborted &&
      performance.now() < deadline
    );
    return { frames: reply.frames(), positionsUpTo };
  }

  private async addPositions(
    session: Session,
    reply: PollReply,
    watch: NonNullable<PollRequest['watch']>,
  ): Promise<number> {
    const feed = session.feeds.get(watch.orgId);
    if (!feed?.viewer?.seesMap || feed.startsOver) {
      return 0;
    }
    const startedOver = reply.has(
      frame =>
        frame.t === 'snapshot' && frame.orgId === watch.orgId && !!frame.head,
    );
    const since = startedOver ? 0 : watch.since;
    const room = isSynced(reply) ? reply.budget : 0;

    // The end of a duty must not slip in ahead of a fix that was read before it.
    reply.paused = true;
    const found = await readPollPositions(this.db, watch, since, room);
    if (found) {
      // Nor may a fix that was stored after a removal reach the person removed.
      await feed.channel.catchUp();
    }
    const allowed = feed.state === 'stopped' ? null : found;
    if (allowed) {
      reply.send(allowed.packet);
    }
    reply.paused = false;
    session.pump();
    return allowed?.upTo ?? since;
  }
}
