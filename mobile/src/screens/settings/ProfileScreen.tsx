import { Profile } from '@turnout/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NameFields } from '../../components/auth/NameFields';
import { Card, Header, Screen, Section } from '../../components/common';
import { AgencySelect } from '../../components/settings/AgencySelect';
import { SaveBar } from '../../components/settings/SaveBar';
import { useAgencyList } from '../../hooks/useAgencyList';
import { useClient, useStoreOf } from '../../hooks/useClient';
import { useMembership } from '../../hooks/useOrg';
import { useSaveAndLeave } from '../../hooks/useSaveAndLeave';
import { useZodForm } from '../../hooks/useZodForm';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { account } = useClient();
  const user = useStoreOf('session', state => state.user);
  const membership = useMembership();
  const hasAgencies = useAgencyList().length > 0;
  const form = useZodForm(Profile, {
    displayName: user?.displayName,
    callsign: user?.callsign,
    agencyId: membership?.agencyId,
  });
  const { field: agency, fieldState } = useController({
    control: form.control,
    name: 'agencyId',
  });
  const { isDirty: agencyChanged } = fieldState;
  const saving = useSaveAndLeave(form, ({ agencyId, ...names }) =>
    account.updateProfile(agencyChanged ? { ...names, agencyId } : names),
  );

  return (
    <Screen
      header={<Header title={t('settings.profile.title')} />}
      inlineFooterOnDesk
      footer={<SaveBar {...saving} />}
    >
      <Card>
        <NameFields form={form} onSubmit={saving.submit} />
      </Card>
      {hasAgencies && (
        <Section
          title={membership?.orgName}
          note={t('settings.profile.agencyNote')}
        >
          <AgencySelect value={agency.value} onChange={agency.onChange} />
        </Section>
      )}
    </Screen>
  );
}
