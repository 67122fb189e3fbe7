import { routes } from '@turnout/contract';
import { useState } from 'react';
import { errorText } from '../api/errors';
import { useSubmit } from './useSubmit';
import { useZodForm } from './useZodForm';

/** The step before a one-time code: where to send it. What was typed outlives a refusal and going back. */
export function useCodeRequest(send: (identifier: string) => Promise<unknown>) {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useZodForm(routes.requestCode.body, { identifier: '' });
  const { submit, busy, error } = useSubmit(form, async ({ identifier }) => {
    await send(identifier);
    setSentTo(identifier);
  });

  const field = {
    control: form.control,
    name: 'identifier',
    error: error ? errorText(error) : undefined,
    enterKeyHint: 'send',
    onSubmitEditing: submit,
  } as const;
  return { field, busy, sentTo, submit, startOver: () => setSentTo(null) };
}
