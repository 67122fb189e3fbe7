import type { SocketRouteName } from '@turnout/contract';
import { noop, omit } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { localError } from '../../api/errors';
import type { OutboxItem, PayloadOf } from '../../stores/outboxStore';
import { getOwnUserId, type Context } from '../context';
import { getOrdering } from './queueRules';

type Extras = Partial<Pick<OutboxItem, 'clientId' | 'opens' | 'file'>>;

const keyOf = (clientId: string) => `outbox:${clientId}`;

const inOrderWritten = (items: OutboxItem[]) =>
  items.sort((a, b) => a.writtenAt - b.writtenAt);

const collectClientIds = (items: OutboxItem[]) =>
  new Set(items.map(item => item.clientId));

const resetSendingState = (item: OutboxItem): OutboxItem =>
  item.state === 'sending' ? { ...item, state: 'queued' } : item;

/** What waits to be sent, one storage key an item. */
export class Outbox {
  private lastWrittenAt = 0;
  private pendingLoadCount = 0;
  /** Items whose storage write failed, so their absence from storage is not a removal. */
  private readonly memoryOnlyIds = new Set<string>();

  constructor(private readonly context: Context) {}

  get items() {
    return this.context.stores.outbox.getState().items;
  }

  get isLoading() {
    return this.pendingLoadCount > 0;
  }

  /** Everyone's, since an outbox waits for a user whom the server signed out. */
  readStoredItems() {
    return this.context.storage.readAll<OutboxItem>(keyOf(''));
  }

  /**
   * Reconciles memory with storage. Browser tabs share storage, so another tab
   * may have queued an item and closed, or have sent or withdrawn one.
   */
  async load() {
    const previousIds = collectClientIds(this.items);
    this.pendingLoadCount++;
    const storedItems = await this.readStoredItems().finally(
      () => this.pendingLoadCount--,
    );
    const storedIds = collectClientIds(storedItems);
    const currentIds = collectClientIds(this.items);

    const isRemovedElsewhere = ({ clientId }: OutboxItem) =>
      previousIds.has(clientId) &&
      !storedIds.has(clientId) &&
      !this.memoryOnlyIds.has(clientId);
    const isAddedElsewhere = ({ clientId, userId }: OutboxItem) =>
      userId === getOwnUserId(this.context) &&
      !previousIds.has(clientId) &&
      !currentIds.has(clientId);

    const items = inOrderWritten([
      ...this.items.filter(item => !isRemovedElsewhere(item)),
      ...storedItems.filter(isAddedElsewhere).map(resetSendingState),
    ]);
    this.context.stores.outbox.setState({ items });
    this.lastWrittenAt = Math.max(
      this.lastWrittenAt,
      items.at(-1)?.writtenAt ?? 0,
    );
  }

  /**
   * Stores an item and then queues it. A message that cannot be stored is refused, so
   * that its draft stays; anything else, a mayday above all, is sent from memory.
   */
  async add<Name extends SocketRouteName>(
    route: Name,
    orgId: string,
    payload: PayloadOf<Name>,
    extras: Extras = {},
  ) {
    const item: OutboxItem = {
      clientId: uuid(),
      userId: getOwnUserId(this.context),
      orgId,
      route,
      payload,
      priority: getOrdering({ route, payload }).lane,
      writtenAt: this.stamp(),
      state: 'queued',
      attempts: 0,
      nextTryAt: 0,
      tried: false,
      ...extras,
    };
    const storing = this.store(item);
    if (route === 'sendMessage') {
      await storing.catch(() => Promise.reject(localError('device_full')));
    } else {
      storing.catch(() => this.memoryOnlyIds.add(item.clientId));
    }
    if (item.userId === getOwnUserId(this.context)) {
      this.context.stores.outbox.setState(({ items }) => ({
        items: inOrderWritten([...items, item]),
      }));
    }
    return item;
  }

  /** The change holds in memory even if it cannot be stored. */
  async update(clientId: string, change: Partial<OutboxItem>) {
    const held = this.items.find(item => item.clientId === clientId);
    if (held) {
      const next = { ...held, ...change };
      const storing = this.store(next).catch(noop);
      this.context.stores.outbox.setState(({ items }) => ({
        items: inOrderWritten(items.map(item => (item === held ? next : item))),
      }));
      await storing;
    }
  }

  /** Sends a failed message again, as if it were written now. */
  retry(clientId: string) {
    return this.update(clientId, {
      state: 'queued',
      attempts: 0,
      nextTryAt: 0,
      failure: undefined,
      writtenAt: this.stamp(),
    });
  }

  /** Lets one photo or file go on a constrained or metered network. */
  sendNow(clientId: string) {
    return this.update(clientId, { sendNow: true, nextTryAt: 0 });
  }

  /** Deletes a failed message, cancels an upload, or withdraws what is still queued. */
  remove(clientId: string) {
    return this.removeWhere(item => item.clientId === clientId);
  }

  async removeWhere(matches: (item: OutboxItem) => boolean) {
    const { stores, storage } = this.context;
    const ids = this.items.filter(matches).map(item => item.clientId);
    if (ids.length > 0) {
      const removals = ids.map(id => storage.remove(keyOf(id)));
      stores.outbox.setState(({ items, progress }) => ({
        items: items.filter(item => !ids.includes(item.clientId)),
        progress: omit(progress, ids),
      }));
      await Promise.allSettled(removals);
    }
  }

  /**
   * Moves items that a wrong clock dated in the future back to the present, in order.
   * The server would cap each at its arrival, and so lose the order they were written in.
   */
  correctFutureTimestamps() {
    const now = this.context.clock.now();
    const excess = (this.items.at(-1)?.writtenAt ?? 0) - now;
    if (excess > 0) {
      for (const { clientId, writtenAt } of this.items) {
        this.update(clientId, { writtenAt: writtenAt - excess });
      }
    }
    this.lastWrittenAt = Math.min(this.lastWrittenAt, now);
  }

  private store(item: OutboxItem) {
    return this.context.storage.write(keyOf(item.clientId), item);
  }

  private stamp() {
    const now = this.context.clock.now();
    return (this.lastWrittenAt = Math.max(now, this.lastWrittenAt + 1));
  }
}
