import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import { i18n } from '../i18n';

/** An ISO 8601 time, or milliseconds since 1970. */
type Timestamp = string | number;

const units = [
  ['days', 86_400_000],
  ['hours', 3_600_000],
  ['minutes', 60_000],
] as const;

const justNowMs = 5000;

/** "now", "12 s", "5 min", "2 h" or "3 d", rounded down. */
export function formatAge(ageMs: number): string {
  if (ageMs < justNowMs) {
    return i18n.t('common.time.now');
  }
  const [unit, unitMs] =
    units.find(([, ms]) => ageMs >= ms) ?? (['seconds', 1000] as const);
  return i18n.t(`common.time.${unit}`, { count: Math.floor(ageMs / unitMs) });
}

/** "just now" or "5 min ago". */
export function formatAgo(at: Timestamp, now: number): string {
  const ageMs = now - new Date(at).getTime();
  return ageMs < justNowMs
    ? i18n.t('common.time.justNow')
    : i18n.t('common.time.ago', { age: formatAge(ageMs) });
}

/** "14:05": the emergency services keep 24-hour time. */
export const formatTime = (at: Timestamp): string => format(at, 'HH:mm');

/** "Jan 7, 2027, 14:05". */
export const formatDateTime = (at: Timestamp): string =>
  format(at, 'PP, HH:mm');

/** "Today", "Yesterday", "Tue, Jan 5" or, in another year, "Dec 30, 2026". */
export function formatDay(at: Timestamp, now: number): string {
  switch (differenceInCalendarDays(now, at)) {
    case 0:
      return i18n.t('common.time.today');
    case 1:
      return i18n.t('common.time.yesterday');
    default:
      return format(at, isSameYear(at, now) ? 'EEE, MMM d' : 'PP');
  }
}

/** The time if it was today, otherwise the day. */
export const formatWhen = (at: Timestamp, now: number): string =>
  differenceInCalendarDays(now, at) === 0 ? formatTime(at) : formatDay(at, now);
