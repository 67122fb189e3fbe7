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

/** Converts ascending `[1, 2, 5]` to `[[1, 3], [5, 6]]`. */
function toRuns(slots: number[]): SlotRuns {
  const runs: SlotRuns = [];
  for (const slot of slots) {
    const lastRun = runs.at(-1);
    if (lastRun?.[1] === slot) {
      lastRun[1] = slot + 1;
    } else {
      runs.push([slot, slot + 1]);
    }
  }
  return runs;
}

/** Aggregates the selected rows' slots into runs. `range_agg` takes twice as long. */
export const aggregateRuns = (slot: SQLWrapper): SQL<SlotRuns> =>
  sql`coalesce(json_agg(${slot} order by ${slot}), '[]')`.mapWith(toRuns);
