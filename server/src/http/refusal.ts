import type { ErrorReply } from '@turnout/contract';

/** An expected request error, with a stable `reason` and a user-facing `message`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly reason: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }

  get body(): ErrorReply {
    return { reason: this.reason, message: this.message };
  }
}

/** Also used for a record that the caller is not authorized to see. */
export const notFound = (what: string) =>
  new Refusal(404, 'not_found', `There is no such ${what}.`);
