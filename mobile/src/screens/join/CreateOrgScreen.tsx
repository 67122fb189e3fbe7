import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { limits, routes } from '@turnout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { Button, ErrorBanner, FormField } from '../../components/common';
import { JoinPage } from '../../components/join/JoinPage';
import { useClient } from '../../hooks/useClient';
import { useSubmit } from '../../hooks/useSubmit';
import { useZodForm } from '../../hooks/useZodForm';
import type { StackParams } from '../../types/navigation';

export function CreateOrgScreen({
  navigation,
}: NativeStackScreenProps<StackParams, 'CreateOrg'>) {
  const { t } = useTranslation();
  const { account } = useClient();
  const [clientId] = useState(() => uuid());
  const form = useZodForm(routes.createOrg.body, { name: '' });
  const { submit, busy, error } = useSubmit(form, ({ name }) =>
    account.createOrg(name, clientId),
  );

  return (
    <JoinPage
      title={t('join.organization.title')}
      body={t('join.organization.body')}
      onBack={() => navigation.popTo('Join')}
    >
      <FormField
        autoFocus
        control={form.control}
        name="name"
        label={t('join.organization.name')}
        placeholder={t('join.organization.placeholder')}
        maxChars={limits.titleChars}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('join.organization.submit')}
        busy={busy}
        onPress={submit}
      />
    </JoinPage>
  );
}
