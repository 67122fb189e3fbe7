import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  IconButton,
  LinkRow,
  Screen,
  Section,
} from '../../components/common';
import { DutyToggle } from '../../components/duty/DutyToggle';
import { AdminSection } from '../../components/settings/AdminSection';
import { AlertsSection } from '../../components/settings/AlertsSection';
import { PersonHero } from '../../components/settings/PersonHero';
import { Preferences } from '../../components/settings/Preferences';
import { useAccountExits } from '../../hooks/useAccountExits';
import { useStoreOf } from '../../hooks/useClient';
import { useIsDesk } from '../../hooks/useDesk';
import { useMembership } from '../../hooks/useOrg';
import { useTheme } from '../../theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const user = useStoreOf('session', state => state.user);
  const membership = useMembership();
  const isDesk = useIsDesk();
  const { signOut, deleteAccount } = useAccountExits();
  if (!user || !membership) {
    return null;
  }

  return (
    <Screen
      header={
        <Header
          leading="none"
          title={t('settings.title')}
          subtitle={isDesk ? undefined : membership.orgName}
          right={!isDesk && <DutyToggle />}
        />
      }
    >
      <PersonHero
        person={{ ...user, ...membership }}
        details={[user.phoneOrEmail]}
        corner={
          <IconButton
            icon="edit"
            label={t('settings.profile.edit')}
            color={colors.onHero}
            onPress={() => navigation.navigate('Profile')}
            style={{ backgroundColor: colors.heroInset }}
          />
        }
      />
      {membership.role === 'admin' && !isDesk && <AdminSection />}
      <AlertsSection />
      <Preferences />
      <Section title={t('settings.sections.account')}>
        <LinkRow
          icon="domain"
          title={t('settings.organizations.title')}
          subtitle={t('settings.organizations.subtitle')}
          onPress={() => navigation.navigate('Organizations')}
        />
        <LinkRow
          icon="devices"
          title={t('settings.devices.title')}
          subtitle={t('settings.devices.subtitle')}
          onPress={() => navigation.navigate('Devices')}
        />
        <LinkRow
          icon="delete-forever"
          tone="danger"
          chevron={false}
          title={t('settings.deleteAccount.label')}
          onPress={deleteAccount}
        />
      </Section>
      <Button
        variant="outlined"
        icon="logout"
        label={t('settings.signOut.label')}
        onPress={signOut}
      />
    </Screen>
  );
}
