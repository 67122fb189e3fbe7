import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CodeStep } from '../../components/auth/CodeStep';
import { HeroPage } from '../../components/auth/HeroPage';
import { AppText, Banner, Button, FormField } from '../../components/common';
import { useBackButton } from '../../hooks/useBackButton';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useIsDesk } from '../../hooks/useDesk';

export function SignInScreen() {
  const { t } = useTranslation();
  const { session, device } = useClient();
  const isDesk = useIsDesk();
  const wasSignedOut = useStoreOf(
    'session',
    state => state.notice?.kind === 'signedOut',
  );
  const { field, busy, sentTo, submit, startOver } = useCodeRequest(
    identifier => session.requestCode(identifier),
  );
  useBackButton(sentTo ? startOver : undefined);

  if (sentTo) {
    return (
      <HeroPage
        title={t('auth.code.title')}
        body={t('auth.code.sentTo', { identifier: sentTo })}
      >
        <CodeStep
          label={t('auth.code.label')}
          submitLabel={t('auth.code.submit')}
          changeLabel={t('auth.code.change')}
          verify={code => session.signIn(sentTo, code)}
          resend={() => session.requestCode(sentTo)}
          onChangeAddress={startOver}
        />
      </HeroPage>
    );
  }

  return (
    <HeroPage
      title={t('auth.signIn.title')}
      body={t('auth.signIn.body')}
      footer={
        <>
          <AppText variant="caption" tone="muted" centred>
            {t('auth.signIn.privacy')}
          </AppText>
          <AppText variant="caption" tone="muted" centred>
            {t('auth.signIn.server', { host: new URL(device.serverUrl).host })}
          </AppText>
        </>
      }
    >
      {wasSignedOut && (
        <Banner
          tone="warning"
          title={t('auth.signIn.signedOut')}
          body={t('auth.signIn.signedOutBody')}
        />
      )}
      <FormField
        {...field}
        autoFocus={isDesk}
        label={t('auth.signIn.identifier')}
        placeholder={t('auth.signIn.placeholder')}
        // A browser's e-mail field would not keep the spaces in a phone number.
        keyboardType={Platform.OS === 'web' ? 'default' : 'email-address'}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('auth.signIn.send')} busy={busy} onPress={submit} />
    </HeroPage>
  );
}
