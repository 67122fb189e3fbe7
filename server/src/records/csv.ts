import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';

type Cell = string | number | null | undefined;

/** By heading, how to read each cell of a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

export type Pages<Row> = AsyncIterable<Row[]> | Row[][];

async function* generateCsv<Row>(columns: Columns<Row>, pages: Pages<Row>) {
  const cells = Object.values(columns);
  const options = {
    record_delimiter: 'windows',
    escape_formulas: true,
  } as const;
  // Without the byte order mark, Excel reads accents as another encoding.
  yield stringify([Object.keys(columns)], { ...options, bom: true });
  for await (const rows of pages) {
    yield stringify(
      rows.map(row => cells.map(cell => cell(row))),
      {
        ...options,
        // Quoted, text also stays one cell where a spreadsheet splits on semicolons or bare line feeds.
        quoted_string: true,
        cast: {
          number: value => ({ value: String(value), escape_formulas: false }),
        },
      },
    );
  }
}

/** A CSV file in which no text is taken for a formula. It reads a page only when the last has been sent. */
export const createCsvStream = <Row>(
  columns: Columns<Row>,
  pages: Pages<Row>,
) => Readable.from(generateCsv(columns, pages), { objectMode: false });
