import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import type { Resume, ServerFrame } from '@turnout/contract';
import type { Actor } from '../access/actor';
import { signedOut } from '../auth/token.service';
import { Database } from '../database/database';
import { Bus } from '../events/bus';
import { EventStream } from '../events/event-stream';
import { Refusal } from '../http/refusal';
import { Log } from '../logging/log';
import { PositionPublisher } from '../positions/position-publisher';
import type { Outlet } from './outlet';
import { Packet } from './packet';
import { findChangedSignIns } from './realtime.queries';
import { Session } from './session';
import { TimeSlicedQueue } from './time-sliced-queue';

type Hint = Extract<ServerFrame, { t: 'typing' | 'receipt' }>;

/** Browser tabs share a sign-in, and a dead link lingers until its heartbeat is missed. */
const sessionsPerSignIn = 16;
const recheckIntervalMs = 30_000;

const createSessionLimitError = () =>
  new Refusal(429, 'rate_limited', 'This device has too many connections.');

/** This instance's open sockets and polls, and what other instances have to tell them. */
@Injectable()
export class Sessions implements OnModuleInit, OnModuleDestroy {
  private readonly byDevice = new Map<string, Session[]>();
  private readonly positionQueue = new TimeSlicedQueue();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly bus: Bus,
    private readonly stream: EventStream,
    private readonly publisher: PositionPublisher,
    private readonly log: Log,
  ) {}

  onModuleInit() {
    const { bus } = this;
    bus.on('sign_in_ended', ({ deviceId }) =>
      this.byDevice.get(deviceId)?.forEach(one => one.fail(signedOut())),
    );
    bus.on('rights_changed', ({ userIds }) => {
      const changed = new Set(userIds);
      this.refresh(({ userId }) => changed.has(userId));
    });
    bus.on('typing', ({ orgId, ...hint }) =>
      this.sendToConversation(orgId, { t: 'typing', ...hint }),
    );
    bus.on('receipt', ({ orgId, ...hint }) =>
      this.sendToConversation(orgId, { t: 'receipt', ...hint }),
    );

    const recheck = () =>
      void this.recheck().catch((err: unknown) =>
        this.log.warn({ err }, 'Open sign-ins could not be checked yet'),
      );
    bus.onReconnect(recheck);
    this.timer = setInterval(recheck, recheckIntervalMs).unref();
  }

  onModuleDestroy() {
    clearInterval(this.timer);
  }

  /** The session sends nothing until its first `refresh`. */
  open(actor: Actor, resume: Resume, outlet: Outlet): Session {
    const { db, stream, publisher, positionQueue, byDevice } = this;
    const session = new Session(
      db,
      stream,
      publisher,
      positionQueue,
      actor,
      resume,
      outlet,
    );
    const siblings = byDevice.get(actor.deviceId) ?? [];
    byDevice.set(actor.deviceId, [...siblings, session]);
    siblings.at(-sessionsPerSignIn)?.fail(createSessionLimitError());
    return session;
  }

  close(session: Session): void {
    const { deviceId } = session.actor;
    const others = this.byDevice.get(deviceId)?.filter(one => one !== session);
    if (others?.length) {
      this.byDevice.set(deviceId, others);
    } else {
      this.byDevice.delete(deviceId);
    }
    session.close();
  }

  private *all() {
    for (const sessions of this.byDevice.values()) {
      yield* sessions;
    }
  }

  private refresh(concerns: (actor: Actor) => boolean) {
    for (const session of this.all()) {
      if (concerns(session.actor)) {
        void session.refresh();
      }
    }
  }

  /** Finds the sign-outs and joinings whose notification never came. */
  private async recheck() {
    const known = [...this.all()].map(({ actor, feeds }) => ({
      deviceId: actor.deviceId,
      orgs: feeds.size,
    }));
    if (known.length > 0) {
      const changed = await findChangedSignIns(this.db, known);
      this.refresh(({ deviceId }) => changed.has(deviceId));
    }
  }

  /** Hints are worthless once late, so a link with no room goes without. */
  private sendToConversation(orgId: string, hint: Hint) {
    let packet: Packet | undefined;
    for (const { userId, lowBandwidth, feeds, outlet } of this.all()) {
      if (
        feeds.get(orgId)?.viewer?.conversations.has(hint.conversationId) &&
        userId !== hint.userId &&
        !lowBandwidth &&
        outlet.room() > 0
      ) {
        outlet.send((packet ??= new Packet(hint)));
      }
    }
  }
}
