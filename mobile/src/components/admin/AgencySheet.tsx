import { limits, routes, type Agency } from '@turnout/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorReplyOf, errorText } from '../../api/errors';
import { useAgencyList } from '../../hooks/useAgencyList';
import { useClient } from '../../hooks/useClient';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import { swatches } from '../../theme';
import { Button, FormField, Sheet, useConfirm } from '../common';
import { SaveBar } from '../settings/SaveBar';
import { SwatchPicker } from './SwatchPicker';

const findUnusedSwatch = (agencies: Agency[]) =>
  Object.values(swatches).find(swatch =>
    agencies.every(({ color }) => color.toUpperCase() !== swatch),
  ) ?? swatches.slate;

/** Edits an agency or, given none, adds one. */
export function AgencySheet({
  agency,
  onClose,
}: {
  agency?: Agency;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { api } = useClient();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const agencies = useAgencyList();
  const form = useZodForm(routes.createAgency.body, {
    name: agency?.name ?? '',
    color: agency?.color ?? findUnusedSwatch(agencies),
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const color = useWatch({ control, name: 'color' });
  const saving = useSubmit(form, async body => {
    try {
      await (agency
        ? api.updateAgency({ params: { id: agency.id }, body })
        : api.createAgency({ body }));
      onClose();
    } catch (error) {
      if (errorReplyOf(error).reason !== 'name_taken') {
        throw error;
      }
      form.setError(
        'name',
        { message: errorText(error) },
        { shouldFocus: true },
      );
    }
  });

  const close = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  const remove = ({ id, name }: Agency) =>
    confirm({
      icon: 'delete',
      tone: 'danger',
      title: t('admin.agencies.deleteTitle', { name }),
      body: t('admin.agencies.deleteBody'),
      confirmLabel: t('common.delete'),
      action: () => api.deleteAgency({ params: { id } }).then(onClose),
    });

  return (
    <Sheet
      visible
      title={t(agency ? 'admin.agencies.edit' : 'admin.agencies.add')}
      onClose={close}
    >
      <FormField
        control={control}
        name="name"
        label={t('admin.agencies.name')}
        maxChars={limits.nameChars}
        autoCapitalize="words"
        onSubmitEditing={saving.submit}
      />
      <SwatchPicker
        value={color}
        onChange={picked =>
          form.setValue('color', picked, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <FormField
        control={control}
        name="color"
        label={t('admin.agencies.hex')}
        hint={t('admin.agencies.hexHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={saving.submit}
      />
      <SaveBar {...saving} />
      {agency && (
        <Button
          variant="text"
          tone="danger"
          label={t('admin.agencies.delete')}
          onPress={() => remove(agency)}
        />
      )}
    </Sheet>
  );
}
