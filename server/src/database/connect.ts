import { drizzle } from 'drizzle-orm/node-postgres';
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
});

/** Instances that start together take turns. Closing the connection releases the lock. */
async function migrateInTurn(client: pg.Client) {
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('turnout.migrate'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDir });
  } finally {
    await client.end();
  }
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
  return drizzle(pool, { casing: 'snake_case' });
}
