/** The whole chain of causes. Before the server listens, an error holds nobody's data. */
export function describeStartFailure(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  const causes: unknown[] =
    error instanceof AggregateError ? error.errors : [error.cause];
  return [error.message, ...causes.filter(Boolean).map(describeStartFailure)]
    .filter(Boolean)
    .join('\n');
}
