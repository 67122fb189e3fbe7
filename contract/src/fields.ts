import { z } from 'zod';

export const countChars = (value: string): number => [...value].length;

/** Options for a zod check whose failure has a reason of its own in the error reply. */
export const because = (reason: string, message: string) => ({
  message,
  params: { reason },
});

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/u;

const bounded = (base: z.ZodString, min: number, max: number) =>
  base
    .refine(
      value => value.length >= min,
      because('required', 'Must not be empty.'),
    )
    .refine(
      value => !unstorable.test(value),
      because('invalid_text', 'Holds a character that is not text.'),
    )
    .refine(value => countChars(value) <= max, {
      message: `Must be at most ${max} characters.`,
      params: { reason: 'too_long', max },
    })
    .meta({ minLength: min, maxLength: max });

/** Text that is kept as typed, less the space around it. */
export const prose = (max: number, min = 1) =>
  bounded(z.string().trim(), min, max);

// Zero-width spaces and bidi overrides make two equal-looking names differ, or reorder their characters.
const invisibleControls = /[\u200b\u202a-\u202e\u2066-\u2069]/g;

/** A name or label: one line, with runs of white space folded. */
export const line = (max: number, min = 1) =>
  bounded(
    z
      .string()
      .overwrite(value =>
        value
          .replace(invisibleControls, '')
          .normalize()
          .replace(/\s+/g, ' ')
          .trim(),
      ),
    min,
    max,
  );

export const id = z.guid().toLowerCase();

export const instant = z.iso
  .datetime({ offset: true })
  .refine(
    value => Date.parse(value) >= 0 && Date.parse(value) < Date.UTC(9999, 0),
    because('invalid_time', 'Must be between the years 1970 and 9998.'),
  );

/** A number in an organization's sequence of events. */
export const seq = z.int().min(0);

export const ErrorReply = z.object({ reason: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof ErrorReply>;
