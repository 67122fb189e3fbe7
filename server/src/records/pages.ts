import type { Database, Tx } from '../database/database';
import { readInIndexOrder } from '../database/index-order';

const pageSize = 500;

/** Runs a keyset query page by page, and holds no connection between pages. */
export async function* readPages<Row>(
  db: Database,
  readPage: (
    tx: Tx,
    lastRow: Row | undefined,
    limit: number,
  ) => PromiseLike<Row[]>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    const lastRow = rows.at(-1);
    rows = await readInIndexOrder(db, tx => readPage(tx, lastRow, pageSize));
    yield rows;
  } while (rows.length === pageSize);
}
