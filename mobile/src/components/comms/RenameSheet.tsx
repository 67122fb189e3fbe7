import { limits, routes, type Conversation } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { Button, ErrorBanner, FormField, Sheet } from '../common';

interface RenameSheetProps {
  group: Conversation;
  onClose(): void;
}

export function RenameSheet({ group, onClose }: RenameSheetProps) {
  const { t } = useTranslation();
  const { api } = useClient();
  const form = useZodForm(routes.renameGroup.body, {
    title: group.title ?? '',
  });
  const { submit, busy, error } = useSubmit(form, body =>
    api.renameGroup({ params: { id: group.id }, body }).then(onClose),
  );

  return (
    <Sheet visible title={t('comms.group.rename')} onClose={onClose}>
      <FormField
        autoFocus
        control={form.control}
        name="title"
        label={t('comms.group.name')}
        maxChars={limits.titleChars}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label={t('common.save')} busy={busy} onPress={submit} />
    </Sheet>
  );
}
