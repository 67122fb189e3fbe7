import { z } from 'zod';
import { id } from '../fields';
import { limits } from '../limits';

/**
 * Who may call a route, before any check on the record that it names.
 * `participant` is any active membership, `map` one that sees the map, and
 * `staff` an admin or member. From `participant` on, a route acts in one organization.
 */
export type Audience =
  'anyone' | 'signed_in' | 'participant' | 'map' | 'staff' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  who: Audience;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply?: z.ZodType;
  /** The request or the reply is a file, not JSON. */
  file?: 'upload' | 'download';
}

type Part = 'params' | 'query' | 'body';

/** What a caller supplies. */
export type RequestOf<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What the server has once that is validated. */
export type InputOf<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type ReplyOf<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : void;

export const byId = z.object({ id });

export const pageLimit = z.coerce
  .number<number>()
  .int()
  .min(1)
  .max(limits.maxPageSize)
  .default(limits.pageSize);
