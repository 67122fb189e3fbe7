import { useMutation } from '@tanstack/react-query';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Sends a form once it is valid, one request at a time, and keeps the failure for showing. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => form.handleSubmit(values => send(values))(),
  });
  const submit = () => {
    if (!isPending) {
      mutate();
    }
  };
  return { submit, busy: isPending, error };
}

export type Submission = ReturnType<typeof useSubmit>;
