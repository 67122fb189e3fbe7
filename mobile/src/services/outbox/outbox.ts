import type { SocketRouteName } from '@turnout/contract';
import { noop, omit } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { localError } from '../../api/errors';
import type { OutboxItem, PayloadOf } from '../../stores/outboxStore';
import { getOwnUserId, type Context } from '../context';
import { getOrdering } from './queueRules';

type Extras = Partial<Pick<OutboxItem, 'clientId' | 'opens' | 'file'>>;

const getStorageKey = (clientId: string) => `outbox:${clientId}`;

const sortByWrittenAt = (items: OutboxItem[]) =>
  items.sort((a, b) => a.writtenAt - b.writtenAt);

const collectClientIds = (items: OutboxItem[]) =>
  new Set(items.map(item => item.clientId));

const resetSendingState = (item: OutboxItem): OutboxItem =>
  item.state === 'sending' ? { ...item, state: 'queued' } : item;

/** The persistent queue of outgoing requests, with one storage key per item. */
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

  findItem(clientId: string) {
    return this.items.find(item => item.clientId === clientId);
  }

  /** Includes other users' items, which are kept when the server ends their sign-in. */
  readStoredItems() {
    return this.context.storage.readAll<OutboxItem>(getStorageKey(''));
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

    const items = sortByWrittenAt([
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
   * Persists an item and queues it. If the write fails, a message is rejected so that its
   * draft is kept. Any other item, such as a mayday, is sent from memory.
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
      writtenAt: this.allocateTimestamp(),
      state: 'queued',
      attempts: 0,
      nextTryAt: 0,
      tried: false,
      ...extras,
    };
    const persisting = this.persistItem(item);
    if (route === 'sendMessage') {
      await persisting.catch(() => Promise.reject(localError('device_full')));
    } else {
      persisting.catch(() => this.memoryOnlyIds.add(item.clientId));
    }
    if (item.userId === getOwnUserId(this.context)) {
      this.context.stores.outbox.setState(({ items }) => ({
        items: sortByWrittenAt([...items, item]),
      }));
    }
    return item;
  }

  /** Applies `change` in memory even if the storage write fails. */
  async update(clientId: string, change: Partial<OutboxItem>) {
    const existing = this.findItem(clientId);
    if (existing) {
      const next = { ...existing, ...change };
      const persisting = this.persistItem(next).catch(noop);
      this.context.stores.outbox.setState(({ items }) => ({
        items: sortByWrittenAt(
          items.map(item => (item === existing ? next : item)),
        ),
      }));
      await persisting;
    }
  }

  /** Sends a failed message again, as if it were written now. */
  retry(clientId: string) {
    return this.update(clientId, {
      state: 'queued',
      attempts: 0,
      nextTryAt: 0,
      failure: undefined,
      writtenAt: this.allocateTimestamp(),
    });
  }

  /** Allows one upload on a constrained or metered network. */
  sendNow(clientId: string) {
    return this.update(clientId, { sendNow: true, nextTryAt: 0 });
  }

  /** Deletes a failed message, cancels an upload, or withdraws what is still queued. */
  remove(clientId: string) {
    return this.removeWhere(item => item.clientId === clientId);
  }

  async removeWhere(predicate: (item: OutboxItem) => boolean) {
    const { stores, storage } = this.context;
    const ids = this.items.filter(predicate).map(item => item.clientId);
    if (ids.length > 0) {
      const removals = ids.map(id => storage.remove(getStorageKey(id)));
      stores.outbox.setState(({ items, progress }) => ({
        items: items.filter(item => !ids.includes(item.clientId)),
        progress: omit(progress, ids),
      }));
      await Promise.allSettled(removals);
    }
  }

  /**
   * Shifts all `writtenAt` values back so that none is in the future. The server would clamp
   * each to its arrival time, which loses their order.
   */
  correctFutureTimestamps() {
    const now = this.context.clock.now();
    const excessMs = (this.items.at(-1)?.writtenAt ?? 0) - now;
    if (excessMs > 0) {
      for (const { clientId, writtenAt } of this.items) {
        this.update(clientId, { writtenAt: writtenAt - excessMs });
      }
    }
    this.lastWrittenAt = Math.min(this.lastWrittenAt, now);
  }

  private persistItem(item: OutboxItem) {
    return this.context.storage.write(getStorageKey(item.clientId), item);
  }

  private allocateTimestamp() {
    const now = this.context.clock.now();
    return (this.lastWrittenAt = Math.max(now, this.lastWrittenAt + 1));
  }
}
