import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Ascending runs of whole numbers, each `[first, last + 1]`. */
export type SlotRuns = [number, number][];

/** Converts PostgreSQL's `{[1,3),[5,6)}` to `[[1,3],[5,6]]`. */
const parseRuns = (text: string) =>
  JSON.parse(`[${text.slice(1, -1).replaceAll(')', ']')}]`) as SlotRuns;

const print = (runs: SlotRuns) =>
  `{${runs.map(([first, end]) => `[${first},${end})`).join()}}`;

export const slotRuns = customType<{ data: SlotRuns; driverData: string }>({
  dataType: () => 'int4multirange',
  fromDriver: parseRuns,
  toDriver: print,
});

export const runsValue = (runs: SlotRuns): SQL =>
  sql`${print(runs)}::int4multirange`;

export const holdsSlot = (runs: SQLWrapper, slot: SQLWrapper | number): SQL =>
  sql`${runs} @> ${slot}::int`;

/** An aggregate: the runs of the selected rows' slots. */
export const runsOf = (slot: SQLWrapper): SQL<SlotRuns> =>
  sql`coalesce(range_agg(int4range(${slot}, ${slot} + 1)), '{}')`.mapWith(
    parseRuns,
  );
