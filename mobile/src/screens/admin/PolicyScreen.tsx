import { limits, type Organization } from '@turnout/contract';
import { pickBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { draftOf, PolicyDraft } from '../../components/admin/policyDraft';
import {
  PolicySwitch,
  SecondsField,
  StaleTimeProposal,
} from '../../components/admin/PolicyFields';
import { StorageUse } from '../../components/admin/StorageUse';
import {
  Card,
  FormField,
  Header,
  LoadingState,
  Screen,
  Section,
  SectionBody,
} from '../../components/common';
import { SaveBar } from '../../components/settings/SaveBar';
import { useClient } from '../../hooks/useClient';
import { useDirectory } from '../../hooks/useOrg';
import { useSaveAndLeave } from '../../hooks/useSaveAndLeave';
import { useZodForm } from '../../hooks/useZodForm';

export function PolicyScreen() {
  const { t } = useTranslation();
  const org = useDirectory(directory => directory?.org);
  return org ? (
    <PolicyForm org={org} />
  ) : (
    <Screen header={<Header title={t('admin.policy.title')} />}>
      <LoadingState />
    </Screen>
  );
}

function PolicyForm({ org }: { org: Organization }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const form = useZodForm(PolicyDraft, draftOf(org));
  const {
    control,
    formState: { dirtyFields },
  } = form;

  // Only what was edited is sent, so that another admin's change meanwhile stands.
  const saving = useSaveAndLeave(form, async values => {
    const { name, ...policy } = pickBy(
      values,
      (_, field) => !!dirtyFields[field],
    );
    if (name !== undefined) {
      await api.renameOrg({ body: { name } });
    }
    if (Object.keys(policy).length > 0) {
      await api.updatePolicy({ body: policy });
    }
  });

  return (
    <Screen
      header={<Header title={t('admin.policy.title')} />}
      footer={<SaveBar {...saving} />}
    >
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('join.organization.name')}
          maxChars={limits.titleChars}
          autoCapitalize="words"
          onSubmitEditing={saving.submit}
        />
      </Card>
      <Section title={t('admin.policy.location')}>
        <PolicySwitch control={control} name="forceSharingOnDuty" />
        <PolicySwitch control={control} name="guestsSeeMap" />
        <SectionBody>
          <SecondsField
            control={control}
            name="updateIntervalSec"
            onSubmit={saving.submit}
          />
          <SecondsField
            control={control}
            name="staleAfterSec"
            onSubmit={saving.submit}
          />
          <StaleTimeProposal
            control={control}
            onAccept={seconds =>
              form.setValue('staleAfterSec', seconds, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        </SectionBody>
      </Section>
      <Section title={t('admin.policy.alerts')}>
        <SectionBody>
          <SecondsField
            control={control}
            name="realertAfterSec"
            onSubmit={saving.submit}
          />
          <SecondsField
            control={control}
            name="textAfterSec"
            onSubmit={saving.submit}
          />
        </SectionBody>
        <PolicySwitch control={control} name="textAlertContent" />
      </Section>
      <StorageUse />
    </Screen>
  );
}
