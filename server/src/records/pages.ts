const pageSize = 500;

/** Reads a long list a page at a time, holding no connection in between. */
export async function* pagesOf<Row>(
  read: (last: Row | undefined, limit: number) => PromiseLike<Row[]>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await read(rows.at(-1), pageSize);
    yield rows;
  } while (rows.length === pageSize);
}
