import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { migrationsDir } from '../paths';
import { only } from './database';

const migrationConfig = { migrationsFolder: migrationsDir };

/** Any other encoding fails at run time, on the first text that it cannot represent. */
async function requireUtf8Encoding(client: pg.Client) {
  const { rows } = await client.query<{ server_encoding: string }>(
    'show server_encoding',
  );
  const encoding = only(rows).server_encoding;
  if (encoding !== 'UTF8') {
    throw new Error(
      `The database at DATABASE_URL has encoding ${encoding}. It must be UTF8.`,
    );
  }
}

/** Drizzle ignores applied migrations for which it has no file. */
async function rejectNewerSchema(client: pg.Client) {
  const latestTimestamp = Math.max(
    ...readMigrationFiles(migrationConfig).map(
      migration => migration.folderMillis,
    ),
  );
  const { rowCount } = await client.query(
    'select from drizzle.__drizzle_migrations where created_at > $1',
    [latestTimestamp],
  );
  if (rowCount) {
    throw new Error(
      'The database at DATABASE_URL was migrated by a newer version of Turnout. Upgrade this instance, or restore a backup.',
    );
  }
}

/** Applies pending migrations under an advisory lock, which closing `client` releases. */
export async function migrateDatabase(client: pg.Client): Promise<void> {
  await client.connect().catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL cannot be reached.', {
      cause,
    });
  });
  try {
    await requireUtf8Encoding(client);
    await client.query("select pg_advisory_lock(hashtext('turnout.migrate'))");
    await migrate(drizzle(client), migrationConfig);
    await rejectNewerSchema(client);
  } finally {
    await client.end();
  }
}
