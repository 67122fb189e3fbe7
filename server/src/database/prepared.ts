import type { Database } from './database';

/**
 * Runs `prepare` once per database. For statements that run thousands of times
 * a second, building and planning cost more than executing.
 */
export function cacheStatement<Statement>(
  prepare: (db: Database) => Statement,
) {
  const statements = new WeakMap<Database, Statement>();
  return (db: Database): Statement => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}
