import type { z } from 'zod';
import { i18n } from '../i18n';

/** Returns the user-facing error text for a field's validation issue. */
export function issueText(issue: z.core.$ZodIssue): string {
  if (issue.code === 'custom' && issue.params?.reason === 'required') {
    return i18n.t('common.field.required');
  }
  if (issue.code === 'custom' && issue.params?.reason === 'too_long') {
    return i18n.t('common.field.tooLong', { max: Number(issue.params.max) });
  }
  if (issue.code === 'too_small' && isNumeric(issue.origin)) {
    return i18n.t('common.field.atLeast', { min: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && isNumeric(issue.origin)) {
    return i18n.t('common.field.atMost', { max: Number(issue.maximum) });
  }
  if (issue.code === 'invalid_type' && isNumeric(issue.expected)) {
    return i18n.t('common.field.wholeNumber');
  }
  return issue.message;
}

const isNumeric = (type: string) => type === 'number' || type === 'int';
