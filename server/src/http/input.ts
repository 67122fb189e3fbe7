import type { InputOf, Route } from '@turnout/contract';
import type { z } from 'zod';
import { Refusal } from './refusal';

const parts = ['params', 'query', 'body'] as const;

type RawInput = Partial<Record<(typeof parts)[number], unknown>>;

function toValidationRefusal(
  [issue]: z.core.$ZodIssue[],
  part: string,
): Refusal {
  const reason: unknown = issue?.code === 'custom' && issue.params?.reason;
  const field = issue?.path.join('.').slice(0, 100) || part;
  return new Refusal(
    400,
    typeof reason === 'string' ? reason : 'invalid_request',
    `${field}: ${issue?.message}`,
  );
}

/** Validates and normalizes a request with its route's schemas. */
export function parseInput<R extends Route>(
  route: R,
  raw: RawInput,
): InputOf<R> {
  const input: RawInput = {};
  for (const part of parts) {
    const result = route[part]?.safeParse(raw[part]);
    if (result?.error) {
      throw toValidationRefusal(result.error.issues, part);
    }
    input[part] = result?.data;
  }
  return input as InputOf<R>;
}
