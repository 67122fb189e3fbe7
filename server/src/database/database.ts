import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';
import { injectable } from '../injectable';

export abstract class Database extends injectable<
  NodePgDatabase & { $client: Pool }
>() {}

export type Tx = Parameters<Parameters<Database['transaction']>[0]>[0];

/** What a query can run on, inside a transaction or outside one. */
export type Queryable = Database | Tx;

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('The statement returned no row.');
  }
  return row;
}
