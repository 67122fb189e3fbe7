import type { ReplyOf, Routes, SocketRouteName } from '@turnout/contract';
import { noop } from 'es-toolkit';
import { errorReplyOf, isRefusal } from '../../api/errors';
import { isLinked, type ConnectionState } from '../../stores/connectionStore';
import type { OutboxItem } from '../../stores/outboxStore';
import type { Connection } from '../connection/connection';
import { getMediaHold, type Context, type Runner } from '../context';
import { Timer } from '../timer';
import { deliverItem } from './deliver';
import type { Outbox } from './outbox';
import {
  isInMaydayLane,
  maxAttempts,
  needsUpload,
  findNextDue,
  getRetryDelayMs,
  filterSendable,
} from './queueRules';

/** Both run while the item is still in the outbox, so that nothing flickers. */
interface Outcome<Name extends SocketRouteName> {
  sent?(reply: ReplyOf<Routes[Name]>, item: OutboxItem<Name>): void;
  refused?(item: OutboxItem<Name>): void;
}

/** Drains the outbox: what goes next, when to try again, and when to give up. */
export class Dispatcher implements Runner {
  private readonly outcomes = new Map<
    SocketRouteName,
    Outcome<SocketRouteName>
  >();
  private readonly underWay = new Map<string, AbortController>();
  /** Items whose next try does not count among the twenty. */
  private readonly free = new Set<string>();
  private readonly timer = new Timer();

  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly connection: Connection,
  ) {}

  on<Name extends SocketRouteName>(route: Name, outcome: Outcome<Name>) {
    this.outcomes.set(route, outcome as Outcome<SocketRouteName>);
  }

  run() {
    const { stores } = this.context;
    let isRunning = true;
    const scheduleDrain = () => {
      if (isRunning) {
        this.timer.set(0, () => this.drain());
      }
    };
    scheduleDrain();
    return [
      stores.outbox.subscribe((now, before) => {
        if (now.items.length > before.items.length) {
          this.connection.hurry();
        }
        if (now.items !== before.items) {
          scheduleDrain();
        }
      }),
      stores.settings.subscribe(scheduleDrain),
      stores.connection.subscribe((now, before) => {
        void this.handleConnectionChange(now, before).then(scheduleDrain);
      }),
      () => {
        isRunning = false;
        this.timer.clear();
        this.underWay.forEach(request => request.abort());
        this.underWay.clear();
      },
    ];
  }

  /** After reconnecting or foregrounding, every item gets an immediate attempt that is not counted. */
  private async handleConnectionChange(
    current: ConnectionState,
    previous: ConnectionState,
  ) {
    const hasReconnected = isLinked(current) && !isLinked(previous);
    if (!hasReconnected && !(current.active && !previous.active)) {
      return;
    }
    await this.outbox.load().catch(noop);
    if (hasReconnected) {
      this.outbox.correctFutureTimestamps();
    }
    this.free.clear();
    this.outbox.items.forEach(item => this.free.add(item.clientId));
  }

  private drain() {
    if (this.outbox.isLoading) {
      return;
    }
    const { clock, stores } = this.context;
    const link = stores.connection.getState();
    const mediaHeld = getMediaHold(this.context) !== null;
    this.abortUnwanted(mediaHeld || !link.network.connected);

    const candidates = filterSendable(this.outbox.items, mediaHeld)
      // A mayday does not wait for the socket: HTTPS may work where that does not.
      .filter(
        item =>
          isLinked(link) || (link.network.connected && isInMaydayLane(item)),
      )
      .map(item =>
        this.free.has(item.clientId) ? { ...item, nextTryAt: 0 } : item,
      );
    const now = clock.now();
    const next = findNextDue(candidates, now);
    if (next) {
      this.attempt(next);
    } else if (candidates.length > 0) {
      const dueAt = Math.min(...candidates.map(item => item.nextTryAt));
      this.timer.set(dueAt - now, () => this.drain());
    }
  }

  private abortUnwanted(uploadsMustStop: boolean) {
    this.underWay.forEach((request, clientId) => {
      const item = this.outbox.items.find(i => i.clientId === clientId);
      if (!item || (uploadsMustStop && needsUpload(item) && !item.sendNow)) {
        request.abort();
      }
    });
  }

  private async attempt(item: OutboxItem) {
    const { clientId, route } = item;
    const request = new AbortController();
    const counts = !this.free.delete(clientId);
    const current = () => this.underWay.get(clientId) === request;
    this.underWay.set(clientId, request);
    try {
      await this.outbox.update(clientId, { state: 'sending', tried: true });
      const { context, outbox, connection } = this;
      const reply = await deliverItem(
        { context, outbox, connection, signal: request.signal },
        item,
      );
      if (current()) {
        this.outcomes.get(route)?.sent?.(reply, item);
        this.outbox.remove(clientId);
      }
    } catch (error) {
      if (current()) {
        this.fail(item, error, counts && !request.signal.aborted);
      }
    } finally {
      if (current()) {
        this.underWay.delete(clientId);
      }
    }
  }

  private fail(item: OutboxItem, error: unknown, counts: boolean) {
    const { clock, stores } = this.context;
    const { clientId, route } = item;
    const isMessage = route === 'sendMessage';
    const failure = errorReplyOf(error);
    const attempts = item.attempts + (counts ? 1 : 0);

    if (isMessage && (isRefusal(error) || attempts >= maxAttempts)) {
      this.outbox.update(clientId, { state: 'failed', attempts, failure });
    } else if (isRefusal(error)) {
      const { refused } = this.outcomes.get(route) ?? {};
      refused?.(item);
      this.outbox.remove(clientId);
      if (refused) {
        stores.session.setState({
          notice: { kind: 'refused', error: failure },
        });
      }
    } else {
      const waitMs = getRetryDelayMs(isInMaydayLane(item) ? 1 : attempts);
      const nextTryAt = clock.now() + waitMs;
      this.outbox.update(clientId, {
        state: 'queued',
        attempts,
        failure,
        nextTryAt,
      });
    }
  }
}
