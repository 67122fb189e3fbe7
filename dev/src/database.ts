import { userInfo } from 'node:os';
import pg from 'pg';

/** DATABASE_URL, or else the local PostgreSQL. The driver needs a user name even where USER is unset. */
export const postgresUrl = (): string =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

/** The address of the database with this name, on that PostgreSQL. */
export const databaseUrl = (name: string): string =>
  postgresUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Runs one statement on a connection of its own. */
export async function query<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function createDatabase(name: string): Promise<string> {
  const found = await query(
    postgresUrl(),
    'select from pg_database where datname = $1',
    [name],
  );
  if (found.length === 0) {
    await query(
      postgresUrl(),
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await query(
    postgresUrl(),
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}
