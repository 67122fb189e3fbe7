import { limits, routes } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { Button, ErrorBanner, FormField, Sheet } from '../common';

interface GroupNameSheetProps {
  /** The typed name is kept while the sheet is hidden. */
  visible: boolean;
  title: string;
  initialName?: string;
  submitLabel: string;
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

export function GroupNameSheet({
  initialName = '',
  submitLabel,
  onSubmit,
  ...sheetProps
}: GroupNameSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(routes.renameGroup.body, { title: initialName });
  const { submit, busy, error } = useSubmit(form, ({ title }) =>
    onSubmit(title),
  );

  return (
    <Sheet {...sheetProps}>
      <FormField
        autoFocus
        control={form.control}
        name="title"
        label={t('comms.group.name')}
        placeholder={t('comms.group.namePlaceholder')}
        maxChars={limits.titleChars}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </Sheet>
  );
}
