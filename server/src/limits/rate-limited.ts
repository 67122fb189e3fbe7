import { Refusal } from '../http/refusal';

const inWords = new Intl.RelativeTimeFormat('en');

export function rateLimited(what: string, waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const minutes = Math.ceil(seconds / 60);
  const when =
    minutes > 90
      ? inWords.format(Math.ceil(minutes / 60), 'hour')
      : inWords.format(minutes, 'minute');
  return new Refusal(
    429,
    'rate_limited',
    `Too many ${what}. Try again ${when}.`,
    seconds,
  );
}
