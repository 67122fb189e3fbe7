import { Refusal } from '../http/refusal';

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

export function rateLimited(
  description: string,
  retryAfterMs: number,
): Refusal {
  const seconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const minutes = Math.ceil(seconds / 60);
  const when =
    minutes > 90
      ? relativeTimeFormat.format(Math.ceil(minutes / 60), 'hour')
      : relativeTimeFormat.format(minutes, 'minute');
  return new Refusal(
    429,
    'rate_limited',
    `Too many ${description}. Try again ${when}.`,
    seconds,
  );
}
