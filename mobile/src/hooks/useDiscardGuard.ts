import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/common';

/** Asks before a screen with unsaved typing is left. Call what it gives once saved, before leaving. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await confirm({
        icon: 'edit-off',
        tone: 'warning',
        title: t('common.discard.title'),
        body: t('common.discard.body'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    released.current = true;
  };
}
