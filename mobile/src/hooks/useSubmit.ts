import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useExclusiveMutation } from './useExclusiveMutation';

/** Sends a form once it is valid, one request at a time, and keeps the failure for showing. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const { mutate, isPending, error } = useExclusiveMutation({
    mutationFn: () => form.handleSubmit(values => send(values))(),
  });
  return { submit: () => mutate(), busy: isPending, error };
}

export type Submission = ReturnType<typeof useSubmit>;
