import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { issueText } from '../utils/issueText';

/**
 * A form that a schema checks. The stock zod resolver drops an issue's `params`, which the
 * translated messages need.
 */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver(values, _context, options) {
      const result = schema.safeParse(values);
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const errors: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errors[issue.path.join('.')] ??= {
          type: issue.code,
          message: issueText(issue),
        };
      }
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}
