import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Header,
  LinkRow,
  QueryState,
  Row,
  Screen,
  Section,
  useConfirm,
} from '../../components/common';
import { AlertPhoneForm } from '../../components/settings/AlertPhoneForm';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useServerInfo } from '../../hooks/useServerInfo';

export function AlertPhoneScreen() {
  const { t } = useTranslation();
  const { account } = useClient();
  const confirm = useConfirm();
  const serverInfo = useServerInfo();
  const alertPhone = useStoreOf('session', state => state.user?.alertPhone);
  const identifier = useStoreOf(
    'session',
    state => state.user?.phoneOrEmail ?? '',
  );

  const remove = () =>
    confirm({
      icon: 'phonelink-erase',
      tone: 'danger',
      title: t('settings.phone.removeTitle'),
      body: t('settings.phone.removeBody', { identifier }),
      confirmLabel: t('common.remove'),
      action: () => account.removeAlertPhone(),
    });

  return (
    <Screen header={<Header title={t('settings.phone.title')} />}>
      <AppText tone="muted">{t('settings.phone.why')}</AppText>
      <Section title={t('settings.phone.current')}>
        <Row
          icon="verified"
          tone="success"
          title={alertPhone ?? identifier}
          subtitle={t(
            alertPhone
              ? 'settings.phone.verified'
              : 'settings.phone.signInAddress',
          )}
        />
        {!!alertPhone && (
          <LinkRow
            icon="delete"
            tone="danger"
            chevron={false}
            title={t('settings.phone.remove')}
            onPress={remove}
          />
        )}
      </Section>
      {!alertPhone && (
        <QueryState query={serverInfo}>
          {({ sms }) =>
            sms ? (
              <AlertPhoneForm />
            ) : (
              <Banner
                title={t('settings.phone.noSms')}
                body={t('settings.phone.noSmsBody')}
              />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
