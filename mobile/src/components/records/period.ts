import { addDays, format, isExists, startOfDay } from 'date-fns';
import { z } from 'zod';
import { i18n } from '../../i18n';

/** As the server takes it: from `from` up to, but not including, `to`. */
export interface Span {
  from?: string;
  to?: string;
}

export interface Period {
  label: string;
  span: Span;
}

/** How many days each reaches back, today among them. */
export const presets = { all: null, today: 1, week: 7, month: 30 } as const;

export function presetPeriod(name: keyof typeof presets, now: number): Period {
  const days = presets[name];
  return {
    label: i18n.t(`records.period.${name}`),
    span: days
      ? { from: addDays(startOfDay(now), 1 - days).toISOString() }
      : {},
  };
}

/** Only with the year first, because 03/04 is a different day in different countries. */
function parseDay(typed: string): Date | null {
  const parts =
    /^(20\d\d)\D+(\d\d?)\D+(\d\d?)$/.exec(typed) ??
    /^(20\d\d)(\d\d)(\d\d)$/.exec(typed);
  const [year = 0, month = 0, day = 0] = parts?.slice(1).map(Number) ?? [];
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : null;
}

const typedDay = z
  .string()
  .trim()
  .transform((typed, { addIssue }) => {
    const day = parseDay(typed);
    if (!day) {
      addIssue(i18n.t('records.period.badDate'));
    }
    return day ?? z.NEVER;
  });

/** Two typed days, both included, in the device's time zone. */
export const TypedDays = z
  .object({ first: typedDay, last: typedDay })
  .refine(({ first, last }) => first <= last, {
    path: ['last'],
    message: i18n.t('records.period.backwards'),
  })
  .transform(({ first, last }): Period => ({
    label: i18n.t('records.period.between', {
      first: format(first, 'PP'),
      last: format(last, 'PP'),
    }),
    span: { from: first.toISOString(), to: addDays(last, 1).toISOString() },
  }));
