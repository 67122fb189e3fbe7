import { useTranslation } from 'react-i18next';
import {
  Banner,
  Header,
  Screen,
  Section,
  SwitchRow,
  type IconName,
} from '../../components/common';
import { useClient, useStoreOf } from '../../hooks/useClient';
import type { Settings } from '../../stores/settingsStore';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.notifications.title')} />}>
      <Banner
        icon="campaign"
        title={t('settings.notifications.critical')}
        body={t('settings.notifications.criticalBody')}
      />
      <Section title={t('settings.notifications.kinds')}>
        <Preference name="direct" icon="person" />
        <Preference name="group" icon="groups" />
        <Preference name="broadcast" icon="podcasts" />
      </Section>
      <Section
        title={t('settings.notifications.manner')}
        note={t('settings.notifications.previewNote')}
      >
        <Preference name="sound" icon="volume-up" />
        <Preference name="preview" icon="subject" />
      </Section>
    </Screen>
  );
}

function Preference({
  name,
  icon,
}: {
  name: keyof Settings['notifications'];
  icon: IconName;
}) {
  const { t } = useTranslation();
  const { stores } = useClient();
  const notifications = useStoreOf('settings', state => state.notifications);
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.notifications.${name}`)}
      value={notifications[name]}
      onChange={on =>
        stores.settings.setState({
          notifications: { ...notifications, [name]: on },
        })
      }
    />
  );
}
