import { createBatchLoader } from '@turnout/server/src/database/batch-loader';
import { expect, test, vi } from 'vitest';

const rows = [
  { key: 'b', value: 1 },
  { key: 'a', value: 2 },
  { key: 'b', value: 3 },
];

function createLoader() {
  const readRows = vi.fn(async () => rows);
  return { readRows, loader: createBatchLoader(readRows, row => row.key) };
}

test('merges concurrent lookups into one query', async () => {
  const { loader, readRows } = createLoader();
  await loader.loadMany(['a', 'b', 'a']);

  expect(readRows).toHaveBeenCalledExactlyOnceWith(['a', 'b']);
});

test("returns only each key's own rows", async () => {
  const { loader } = createLoader();

  expect(await loader.loadMany(['a', 'b', 'unknown'])).toEqual([
    [rows[1]],
    [rows[0], rows[2]],
    [],
  ]);
});

test('reads again for a later lookup of the same key', async () => {
  const { loader, readRows } = createLoader();
  await loader.load('a');
  await loader.load('a');

  expect(readRows).toHaveBeenCalledTimes(2);
});
