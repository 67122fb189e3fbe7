import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/useSubmit';
import { Button, ErrorBanner } from '../common';

export function SaveBar({ submit, busy, error }: Submission) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner error={error} />
      <Button label={t('common.save')} busy={busy} onPress={submit} />
    </>
  );
}
