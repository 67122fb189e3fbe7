import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkRow, Section } from '../common';

const links = [
  { screen: 'Invites', words: 'invites', icon: 'person-add' },
  { screen: 'Members', words: 'members', icon: 'groups' },
  { screen: 'Agencies', words: 'agencies', icon: 'local-police' },
  { screen: 'Policy', words: 'policy', icon: 'policy' },
  { screen: 'Records', words: 'records', icon: 'history' },
] as const;

export function AdminSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.admin')}>
      {links.map(({ screen, words, icon }) => (
        <LinkRow
          key={screen}
          icon={icon}
          title={t(`admin.${words}.title`)}
          subtitle={t(`admin.${words}.subtitle`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Section>
  );
}
