import { and, gte, lt, type Column } from 'drizzle-orm';

export interface Period {
  from?: string;
  to?: string;
}

export const within = (time: Column, { from, to }: Period) =>
  and(
    from ? gte(time, new Date(from)) : undefined,
    to ? lt(time, new Date(to)) : undefined,
  );
