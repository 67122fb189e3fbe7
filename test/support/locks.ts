import pg from 'pg';
import { expect } from 'vitest';
import type { TestDatabase } from './database';

/** Holds an organization's row lock, so that a request which changes it stays in flight. */
export async function lockOrganization(database: TestDatabase, orgId: string) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('begin');
  await client.query(
    'select from organizations where id = $1 for no key update',
    [orgId],
  );

  const listBlockedQueries = () =>
    database.query(
      "select from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()",
    );
  return {
    waitForBlockedQuery: () => expect.poll(listBlockedQueries).toHaveLength(1),
    release: () => client.end(),
  };
}
