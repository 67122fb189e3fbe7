/** What `attempt` gives for a refusal, to use with `toMatchObject`. */
export const refused = (status: number, reason: string) => ({
  status,
  body: { reason },
});

/** An attempt in a word: `ok`, or the reason that it was refused. */
export const outcomeOf = ({
  status,
  body,
}: {
  status: number;
  body?: { reason?: string };
}) => (status < 400 ? 'ok' : String(body?.reason));
