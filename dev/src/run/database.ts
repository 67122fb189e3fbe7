import { createDatabase, query } from '../database';

/** The database at DATABASE_URL, or else `turnout_dev` on the local PostgreSQL. Exits, saying what to do, if there is none. */
export async function openDevDatabase(): Promise<string> {
  const given = process.env.DATABASE_URL;
  try {
    const url = given || (await createDatabase('turnout_dev'));
    await query(url, 'select');
    return url;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      [
        `Turnout could not use PostgreSQL at ${given ? 'DATABASE_URL' : '127.0.0.1:5432'}: ${message || code}`,
        'Start PostgreSQL, or set DATABASE_URL to an existing database that Turnout may fill:',
        '',
        '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/turnout_dev npm run dev',
        '',
      ].join('\n'),
    );
    process.exit(1);
  }
}
