import type { ErrorReply } from '@turnout/contract';

/** A request that the server declines, with a stable reason and a sentence for people. */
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

/** Also the answer for a record that exists and that the caller may not see. */
export const notFound = (what: string) =>
  new Refusal(404, 'not_found', `There is no such ${what}.`);
