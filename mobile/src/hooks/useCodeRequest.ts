import { routes } from '@turnout/contract';
import { useState } from 'react';
import { errorText } from '../api/errors';
import { useSubmit } from './useSubmit';
import { useZodForm } from './useZodForm';

/** The step before a one-time code: where to send it. What was typed outlives a refusal and going back. */
export function useCodeRequest(send: (identifier: string) => Promise<unknown>) {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useZodForm(routes.requestCode.body, { identifier: '' });
  const { submit, busy } = useSubmit(form, async ({ identifier }) => {
    try {
      await send(identifier);
      setSentTo(identifier);
    } catch (error) {
      form.setError(
        'identifier',
        { message: errorText(error) },
        { shouldFocus: true },
      );
    }
  });

  const field = {
    control: form.control,
    name: 'identifier',
    enterKeyHint: 'send',
    onSubmitEditing: submit,
  } as const;
  return { field, busy, sentTo, submit, startOver: () => setSentTo(null) };
}
