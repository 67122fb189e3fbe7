import { DrizzleQueryError } from 'drizzle-orm';

const driverError = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** PostgreSQL's SQLSTATE, or the system's code for a network error. */
export function errorCode(error: unknown): string {
  const cause = driverError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export const isUniqueViolation = (error: unknown) =>
  errorCode(error) === '23505';

// Connection faults, rollbacks, exhausted resources and shutdowns, then the network's own codes.
const transientCodes =
  /^(08|40|53|57|25006|25P03|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;

// The driver gives these no code.
const transientMessages =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable|Cannot use a pool)/;

/** Whether the same request may well work once the database is back. */
export function isDatabaseOutage(error: unknown): boolean {
  const cause = driverError(error);
  return (
    transientCodes.test(errorCode(cause)) ||
    (cause instanceof Error && transientMessages.test(cause.message))
  );
}
