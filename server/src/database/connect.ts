import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Log } from '../logging/log';
import type { Settings } from '../settings/settings';
import type { Database } from './database';
import { isDatabaseOutage } from './errors';
import { migrateDatabase } from './migrate';

/** Without it, a query to a host that stopped responding holds its connection until TCP gives up. */
const queryTimeoutMs = 30_000;

export const connectionOptions = (settings: Settings): pg.ClientConfig => ({
  connectionString: settings.DATABASE_URL,
  application_name: 'turnout',
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // An instance that freezes or is cut off must not keep an organization's lock.
  idle_in_transaction_session_timeout: 20_000,
});

/**
 * Drizzle leaks a pooled connection whose BEGIN failed, so each PostgreSQL restart would
 * shrink the pool. `transaction` is overridden to acquire and release the connection here.
 */
function createDatabase(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  const db = drizzle(pool, options);
  db.transaction = async (callback, config) => {
    const client = await pool.connect();
    const clientDb = databasesByClient.get(client) ?? drizzle(client, options);
    databasesByClient.set(client, clientDb);
    let shouldDestroy = false;
    try {
      return await clientDb.transaction(callback, config);
    } catch (error) {
      // After a timeout the connection may still be inside the transaction.
      shouldDestroy = isDatabaseOutage(error);
      throw error;
    } finally {
      client.release(shouldDestroy);
    }
  };
  return db;
}

export async function connect(settings: Settings, log: Log): Promise<Database> {
  const options = connectionOptions(settings);
  const logConnectionError = (err: Error) =>
    log.warn({ err }, 'A database connection was lost');

  await migrateDatabase(new pg.Client(options).on('error', logConnectionError));

  const pool = new pg.Pool({
    ...options,
    max: settings.DATABASE_POOL_SIZE,
    query_timeout: queryTimeoutMs,
    // Statements that a transaction runs concurrently share one round trip.
    pipeline: true,
  });
  // An unhandled error event crashes the process. The pool listens only to idle
  // connections, and re-emits errors that the per-connection listener has logged.
  pool.on('connect', client => client.on('error', logConnectionError));
  pool.on('error', () => {});
  return createDatabase(pool);
}
