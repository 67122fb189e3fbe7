import type { ReplyOf, Routes, SocketRouteName } from '@turnout/contract';
import { noop } from 'es-toolkit';
import { errorReplyOf, isRefusal } from '../../api/errors';
import {
  hasForegrounded,
  isLinked,
  type ConnectionState,
} from '../../stores/connectionStore';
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

/** Both run before the item is removed from the outbox, so the UI never shows a state with neither. */
interface ResultHandlers<Name extends SocketRouteName> {
  onSent?(reply: ReplyOf<Routes[Name]>, item: OutboxItem<Name>): void;
  /** If set, the user is also shown a notice. A refused message is marked as failed instead. */
  onRefused?(item: OutboxItem<Name>): void;
}

/** Sends outbox items in priority order, and retries or fails them. */
export class Dispatcher implements Runner {
  private readonly handlersByRoute = new Map<
    SocketRouteName,
    ResultHandlers<SocketRouteName>
  >();
  private readonly inFlightRequests = new Map<string, AbortController>();
  /** Items whose next attempt skips the backoff and does not count toward `maxAttempts`. */
  private readonly immediateRetryIds = new Set<string>();
  private readonly drainTimer = new Timer();

  constructor(
    private readonly context: Context,
    private readonly outbox: Outbox,
    private readonly connection: Connection,
  ) {}

  setResultHandlers<Name extends SocketRouteName>(
    route: Name,
    handlers: ResultHandlers<Name>,
  ) {
    this.handlersByRoute.set(
      route,
      handlers as ResultHandlers<SocketRouteName>,
    );
  }

  run() {
    const { stores } = this.context;
    let isRunning = true;
    const scheduleDrain = () => {
      if (isRunning) {
        this.drainTimer.set(0, () => this.drain());
      }
    };
    scheduleDrain();
    return [
      stores.outbox.subscribe((current, previous) => {
        if (current.items.length > previous.items.length) {
          this.connection.hurry();
        }
        if (current.items !== previous.items) {
          scheduleDrain();
        }
      }),
      stores.settings.subscribe(scheduleDrain),
      stores.connection.subscribe((current, previous) => {
        void this.handleConnectionChange(current, previous).then(scheduleDrain);
      }),
      () => {
        isRunning = false;
        this.drainTimer.clear();
        this.inFlightRequests.forEach(request => request.abort());
        this.inFlightRequests.clear();
      },
    ];
  }

  /** After reconnecting or foregrounding, every item gets an immediate attempt that is not counted. */
  private async handleConnectionChange(
    current: ConnectionState,
    previous: ConnectionState,
  ) {
    const hasReconnected = isLinked(current) && !isLinked(previous);
    if (!hasReconnected && !hasForegrounded(current, previous)) {
      return;
    }
    await this.outbox.load().catch(noop);
    if (hasReconnected) {
      this.outbox.correctFutureTimestamps();
      this.requeueInFlightMaydays();
    }
    this.immediateRetryIds.clear();
    this.outbox.items.forEach(item =>
      this.immediateRetryIds.add(item.clientId),
    );
  }

  /**
   * An HTTP request that started while disconnected can hang until `requestTimeoutMs`.
   * Mayday requests are idempotent, so they are sent again on the new connection.
   */
  private requeueInFlightMaydays() {
    for (const { clientId } of this.outbox.items.filter(isInMaydayLane)) {
      if (this.inFlightRequests.delete(clientId)) {
        this.outbox.update(clientId, { state: 'queued' });
      }
    }
  }

  private drain() {
    if (this.outbox.isLoading) {
      return;
    }
    const { clock, stores } = this.context;
    const connectionState = stores.connection.getState();
    const isMediaHeld = getMediaHold(this.context) !== null;
    this.abortObsoleteRequests(
      isMediaHeld || !connectionState.network.connected,
    );

    const candidates = filterSendable(this.outbox.items, isMediaHeld)
      // A mayday does not wait for the socket: HTTPS may work where that does not.
      .filter(
        item =>
          isLinked(connectionState) ||
          (connectionState.network.connected && isInMaydayLane(item)),
      )
      .map(item =>
        this.immediateRetryIds.has(item.clientId)
          ? { ...item, nextTryAt: 0 }
          : item,
      );
    const now = clock.now();
    const next = findNextDue(candidates, now);
    if (next) {
      this.attemptDelivery(next);
    } else if (candidates.length > 0) {
      const dueAt = Math.min(...candidates.map(item => item.nextTryAt));
      this.drainTimer.set(dueAt - now, () => this.drain());
    }
  }

  private abortObsoleteRequests(uploadsMustStop: boolean) {
    this.inFlightRequests.forEach((request, clientId) => {
      const item = this.outbox.findItem(clientId);
      if (!item || (uploadsMustStop && needsUpload(item) && !item.sendNow)) {
        request.abort();
      }
    });
  }

  private async attemptDelivery(item: OutboxItem) {
    const { clientId, route } = item;
    const request = new AbortController();
    const isCounted = !this.immediateRetryIds.delete(clientId);
    const isCurrent = () => this.inFlightRequests.get(clientId) === request;
    this.inFlightRequests.set(clientId, request);
    try {
      await this.outbox.update(clientId, { state: 'sending', tried: true });
      const { context, outbox, connection } = this;
      const reply = await deliverItem(
        { context, outbox, connection, signal: request.signal },
        item,
      );
      if (isCurrent()) {
        this.handlersByRoute.get(route)?.onSent?.(reply, item);
        this.outbox.remove(clientId);
      }
    } catch (error) {
      // An item that was removed while in flight has no failure to report.
      if (isCurrent() && this.outbox.findItem(clientId)) {
        this.handleFailure(item, error, isCounted && !request.signal.aborted);
      }
    } finally {
      if (isCurrent()) {
        this.inFlightRequests.delete(clientId);
      }
    }
  }

  private handleFailure(item: OutboxItem, error: unknown, isCounted: boolean) {
    const { clock, stores } = this.context;
    const { clientId, route } = item;
    const isMessage = route === 'sendMessage';
    const failure = errorReplyOf(error);
    const attempts = item.attempts + (isCounted ? 1 : 0);

    if (isMessage && (isRefusal(error) || attempts >= maxAttempts)) {
      this.outbox.update(clientId, { state: 'failed', attempts, failure });
    } else if (isRefusal(error)) {
      const { onRefused } = this.handlersByRoute.get(route) ?? {};
      onRefused?.(item);
      this.outbox.remove(clientId);
      if (onRefused) {
        stores.session.setState({
          notice: { kind: 'refused', error: failure },
        });
      }
    } else {
      const delayMs = getRetryDelayMs(isInMaydayLane(item) ? 1 : attempts);
      const nextTryAt = clock.now() + delayMs;
      this.outbox.update(clientId, {
        state: 'queued',
        attempts,
        failure,
        nextTryAt,
      });
    }
  }
}
