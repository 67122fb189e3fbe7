import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

/** For a screen that is one form: it closes once saved, and asks before closing unsaved. */
export function useSaveAndLeave<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const release = useDiscardGuard(form.formState.isDirty);

  return useSubmit(form, async values => {
    await save(values);
    release();
    showToast(t('common.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}
