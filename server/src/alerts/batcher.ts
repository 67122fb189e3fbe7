import { delay } from 'es-toolkit';

interface Waiting<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/** Bounds how long one batch keeps a new alert waiting for the organization's lock. */
const maxBatchSize = 1000;
const batchDelayMs = 50;

/**
 * Handles the items of one key together. A lone item goes at once; those that
 * come while a batch is running gather into the next.
 */
export class Batcher<Item, Result> {
  private readonly queues = new Map<string, Waiting<Item, Result>[]>();

  constructor(private readonly handle: (items: Item[]) => Promise<Result>) {}

  /** Resolves with the result of the batch that took the item. */
  add(key: string, item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiting = { item, resolve, reject };
      const queue = this.queues.get(key);
      if (queue) {
        queue.push(waiting);
      } else {
        this.drain(key, [waiting]).catch(reject);
      }
    });
  }

  private async drain(key: string, queue: Waiting<Item, Result>[]) {
    this.queues.set(key, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      await this.handle(batch.map(({ item }) => item)).then(
        result => batch.forEach(({ resolve }) => resolve(result)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
      if (queue.length > 0 && queue.length < maxBatchSize) {
        await delay(batchDelayMs);
      }
    }
    this.queues.delete(key);
  }
}
