import DataLoader from 'dataloader';
import { groupBy, uniq } from 'es-toolkit';

const maxBatchSize = 500;

/**
 * Merges the lookups of one event loop iteration into one query. Nothing is
 * cached, so each lookup sees everything that was committed before it.
 */
export function createBatchLoader<Row>(
  readRows: (keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
) {
  return new DataLoader<string, Row[]>(
    async keys => {
      const rowsByKey = groupBy(await readRows(uniq(keys)), getKey);
      return keys.map(key => rowsByKey[key] ?? []);
    },
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: callback => setImmediate(callback),
    },
  );
}
