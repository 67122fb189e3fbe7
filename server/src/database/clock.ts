import { sql } from 'drizzle-orm';

export const minute = 60;
export const day = 24 * 60 * minute;

// The database's clock is the one that every instance shares.
export const now = sql`now()`;
export const secondsFromNow = (seconds: number) =>
  sql`now() + make_interval(secs => ${seconds})`;
export const secondsAgo = (seconds: number) => secondsFromNow(-seconds);

/** `now` is when the transaction began. This is read after any lock that it waited for. */
export const clockTimestamp = sql`clock_timestamp()`;
