import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../logging/log';
import { migrationsDir } from '../paths';
import type { Settings } from '../settings/settings';
import type { Database } from './database';

export const connectionOptions = (settings: Settings): pg.ClientConfig => ({
  connectionString: settings.DATABASE_URL,
  application_name: 'turnout',
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // An instance that freezes or is cut off must not keep an organization's lock.
  idle_in_transaction_session_timeout: 20_000,
});

/** Instances that start together take turns. Closing the connection releases the lock. */
async function migrateInTurn(client: pg.Client) {
  await client.connect().catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL cannot be reached.', {
      cause,
    });
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('turnout.migrate'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDir });
  } finally {
    await client.end();
  }
}

/**
 * Drizzle never returns a connection whose BEGIN failed, so each restart of
 * PostgreSQL would shrink the pool. Here the connection is lent to it instead.
 */
function onPool(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const lent = new WeakMap<pg.PoolClient, NodePgDatabase>();
  const db = drizzle(pool, options);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const onClient = lent.get(client) ?? drizzle(client, options);
    lent.set(client, onClient);
    try {
      return await onClient.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function connect(settings: Settings, log: Log): Promise<Database> {
  const options = connectionOptions(settings);
  const noteLoss = (err: Error) =>
    log.warn({ err }, 'A database connection was lost');

  await migrateInTurn(new pg.Client(options).on('error', noteLoss));

  const pool = new pg.Pool({ ...options, max: settings.DATABASE_POOL_SIZE });
  // An unheard error event ends the process. The pool listens only to idle
  // connections, and repeats what the listener on each one has already logged.
  pool.on('connect', client => client.on('error', noteLoss));
  pool.on('error', () => {});
  return onPool(pool);
}
