import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStoreOf } from '../../hooks/useClient';
import { useReadiness } from '../../hooks/useReadiness';
import { LinkRow, Pill, Section } from '../common';

export function AlertsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alertPhone = useStoreOf('session', state => state.user?.alertPhone);
  const count = useReadiness().filter(item => !item.ready).length;

  return (
    <Section title={t('settings.sections.alerts')}>
      <LinkRow
        icon="verified-user"
        title={t('settings.readiness.title')}
        subtitle={t('settings.readiness.subtitle')}
        right={
          count === 0 ? (
            <Pill tone="success" label={t('settings.readiness.ready')} />
          ) : (
            <Pill
              tone="warning"
              label={t('settings.readiness.toFix', { count })}
            />
          )
        }
        onPress={() => navigation.navigate('Readiness')}
      />
      <LinkRow
        icon="notifications"
        title={t('settings.notifications.title')}
        subtitle={t('settings.notifications.subtitle')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <LinkRow
        icon="sms"
        title={t('settings.phone.title')}
        subtitle={alertPhone ?? t('settings.phone.none')}
        onPress={() => navigation.navigate('AlertPhone')}
      />
    </Section>
  );
}
