import { Profile } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { AccountFooter } from '../../components/auth/AccountFooter';
import { HeroPage } from '../../components/auth/HeroPage';
import { NameFields } from '../../components/auth/NameFields';
import { Button, ErrorBanner } from '../../components/common';
import { useClient } from '../../hooks/useClient';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';

export function FirstRunScreen() {
  const { t } = useTranslation();
  const { account } = useClient();
  const form = useZodForm(Profile, {
    displayName: '',
    callsign: '',
    agencyId: null,
  });
  const { submit, busy, error } = useSubmit(form, ({ displayName, callsign }) =>
    account.updateProfile({ displayName, callsign }),
  );

  return (
    <HeroPage
      title={t('auth.firstRun.title')}
      body={t('auth.firstRun.body')}
      footer={<AccountFooter />}
    >
      <NameFields form={form} onSubmit={submit} />
      <ErrorBanner error={error} />
      <Button label={t('auth.firstRun.submit')} busy={busy} onPress={submit} />
    </HeroPage>
  );
}
