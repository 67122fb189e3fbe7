import { useTranslation } from 'react-i18next';
import { useClient } from '../../hooks/useClient';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { CodeStep } from '../auth/CodeStep';
import { AppText, Button, Card, FormField } from '../common';

export function AlertPhoneForm() {
  const { t } = useTranslation();
  const { api, account } = useClient();
  const send = (phone: string) => api.requestPhoneCode({ body: { phone } });
  const { field, busy, sentTo, submit, startOver } = useCodeRequest(send);

  return sentTo ? (
    <Card>
      <AppText>{t('auth.code.sentTo', { identifier: sentTo })}</AppText>
      <CodeStep
        label={t('settings.phone.code')}
        submitLabel={t('settings.phone.verify')}
        changeLabel={t('settings.phone.change')}
        verify={code => account.setAlertPhone(sentTo, code)}
        resend={() => send(sentTo)}
        onChangeAddress={startOver}
      />
    </Card>
  ) : (
    <Card>
      <FormField
        {...field}
        label={t('settings.phone.number')}
        hint={t('settings.phone.numberHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <Button label={t('auth.signIn.send')} busy={busy} onPress={submit} />
    </Card>
  );
}
