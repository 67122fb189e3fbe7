import { limits, type Profile } from '@turnout/contract';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormField } from '../common';

interface NameFieldsProps {
  form: UseFormReturn<z.infer<typeof Profile>, unknown>;
  onSubmit(): void;
}

export function NameFields({ form, onSubmit }: NameFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        maxChars={limits.nameChars}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('callsign')}
      />
      <FormField
        control={form.control}
        name="callsign"
        label={t('auth.callsign')}
        hint={t('auth.callsignHint')}
        maxChars={limits.callsignChars}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
