import pg from 'pg';
import { vi } from 'vitest';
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
      "select pid from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()",
    );
  return {
    /** Resolves with the backend pid of the query that waits for the lock. */
    waitForBlockedQuery: () =>
      vi.waitUntil(async () => (await listBlockedQueries())[0]?.pid, {
        timeout: 30_000,
      }),
    release: () => client.end(),
  };
}
