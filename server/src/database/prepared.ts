import type { Queryable } from './database';

/**
 * Runs `prepare` once per Drizzle session: the pool has one, and so does each
 * connection that runs transactions. For a small statement, building and
 * planning cost more than executing.
 */
export function cacheStatement<Statement>(
  prepare: (db: Queryable) => Statement,
) {
  const statementsBySession = new WeakMap<object, Statement>();
  return (db: Queryable): Statement => {
    const statement = statementsBySession.get(db._.session) ?? prepare(db);
    statementsBySession.set(db._.session, statement);
    return statement;
  };
}
