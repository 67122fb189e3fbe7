import { createDatabase, dropDatabase, query } from '@turnout/dev/src/database';
import { randomBytes } from 'node:crypto';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** An empty database that no other test uses. */
export async function createTestDatabase() {
  const name = `turnout_test_${randomBytes(6).toString('hex')}`;
  const url = await createDatabase(name);
  return {
    name,
    url,
    query: (text: string, values?: unknown[]) => query(url, text, values),
    drop: () => dropDatabase(name),
  };
}
