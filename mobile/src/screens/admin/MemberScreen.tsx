import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { MemberControls } from '../../components/admin/MemberControls';
import {
  EmptyState,
  Header,
  LoadingState,
  Screen,
} from '../../components/common';
import { PersonHero } from '../../components/settings/PersonHero';
import { useMemberDetails } from '../../hooks/useMemberDetails';
import { useMembers, useOrgLoaded } from '../../hooks/useOrg';
import type { StackParams } from '../../types/navigation';
import { formatDateTime } from '../../utils/time';

export function MemberScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'Member'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const member = useMembers()[userId];
  const details = useMemberDetails()?.[userId];
  const loaded = useOrgLoaded();
  const header = <Header title={t('admin.member.title')} />;

  if (member?.status !== 'active') {
    return (
      <Screen header={header}>
        {loaded ? (
          <EmptyState
            icon="person-off"
            tone="neutral"
            title={t('admin.member.gone')}
            body={t('admin.member.goneBody')}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <PersonHero
        person={member}
        details={
          details
            ? [
                details.phoneOrEmail,
                t('admin.member.joined', {
                  date: formatDateTime(details.joinedAt),
                }),
              ]
            : []
        }
      />
      <MemberControls member={member} onRemoved={navigation.goBack} />
    </Screen>
  );
}
