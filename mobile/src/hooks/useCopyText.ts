import { useTranslation } from 'react-i18next';
import { showError, showToast } from '../components/common';
import { useScreenDevice } from './useClient';

/** Returns a function that copies a string to the clipboard and shows the result in a toast. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const device = useScreenDevice();
  return text =>
    device.text.copy(text).then(() => showToast(t('common.copied')), showError);
}
