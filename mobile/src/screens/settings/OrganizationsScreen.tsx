import { useNavigation } from '@react-navigation/native';
import type { Membership } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ChoiceRow,
  Header,
  LinkRow,
  Screen,
  Section,
  showToast,
  useConfirm,
} from '../../components/common';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useMembers, useMembership } from '../../hooks/useOrg';
import { useOwnDuty } from '../../hooks/useOwnDuty';
import { joinDetails } from '../../utils/joinDetails';

export function OrganizationsScreen() {
  const { t } = useTranslation();
  const { account } = useClient();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const memberships = useStoreOf('session', state => state.memberships);
  const active = useMembership();
  const duty = useOwnDuty();
  const activeMemberCount = Object.values(useMembers()).filter(
    member => member.status === 'active',
  ).length;
  const isOnlyMember = active?.role === 'admin' && activeMemberCount === 1;

  const switchOrg = ({ orgId, orgName }: Membership) => {
    account.switchOrg(orgId);
    showToast(t('settings.organizations.switched', { name: orgName }));
  };

  const confirmLeave = ({ orgId, orgName }: Membership) =>
    confirm({
      icon: 'exit-to-app',
      tone: 'danger',
      title: t('settings.organizations.leaveTitle', { name: orgName }),
      body: isOnlyMember
        ? t('settings.organizations.leaveOnlyMemberBody')
        : t('settings.organizations.leaveBody'),
      confirmLabel: t('settings.organizations.leaveConfirm'),
      action: () => account.leaveOrg(orgId),
    });

  return (
    <Screen header={<Header title={t('settings.organizations.title')} />}>
      <Section note={t('settings.organizations.note')}>
        {memberships.map(membership => (
          <ChoiceRow
            key={membership.orgId}
            left={<Avatar name={membership.orgName} icon="domain" size={38} />}
            title={membership.orgName}
            subtitle={joinDetails(
              t(`common.role.${membership.role}`),
              duty.orgId === membership.orgId &&
                t('settings.organizations.onDuty'),
            )}
            selected={membership === active}
            onPress={() => membership !== active && switchOrg(membership)}
          />
        ))}
      </Section>
      <Section>
        <LinkRow
          icon="domain-add"
          title={t('settings.organizations.join')}
          onPress={() => navigation.navigate('Join')}
        />
        {active && (
          <LinkRow
            icon="exit-to-app"
            tone="danger"
            chevron={false}
            title={t('settings.organizations.leave', { name: active.orgName })}
            onPress={() => confirmLeave(active)}
          />
        )}
      </Section>
    </Screen>
  );
}
