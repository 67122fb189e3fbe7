import { z } from 'zod';

const wholeNumber = /^(\d+|\d{1,3}([, ]\d{3})+)$/;

/** A field in which a whole number is typed, with or without thousands separators. */
export const typedNumber = (rule: z.ZodType<number, number>) =>
  z
    .string()
    .transform(typed => {
      const text = typed.normalize('NFKC').trim();
      return wholeNumber.test(text)
        ? Math.min(Number(text.replace(/\D/g, '')), Number.MAX_SAFE_INTEGER)
        : NaN;
    })
    .pipe(rule);
