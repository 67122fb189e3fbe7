import { limits } from '@turnout/contract';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { adviseStaleTime } from '../../utils/staleTime';
import { AppText, Banner, FormField, SwitchRow } from '../common';
import { PolicyDraft, type PolicyControl } from './policyDraft';

const ranges = {
  updateIntervalSec: limits.updateIntervalSec,
  staleAfterSec: limits.staleAfterSec,
  realertAfterSec: limits.escalationSec,
  textAfterSec: limits.escalationSec,
};

interface FieldProps<Name> {
  control: PolicyControl;
  name: Name;
}

export function SecondsField({
  control,
  name,
  onSubmit,
}: FieldProps<keyof typeof ranges> & { onSubmit(): void }) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name={name}
      label={t(`admin.policy.${name}`)}
      hint={t(`admin.policy.${name}Hint`, ranges[name])}
      inputMode="numeric"
      onSubmitEditing={onSubmit}
      right={
        <AppText tone="muted" style={styles.unit}>
          {t('admin.policy.seconds')}
        </AppText>
      }
    />
  );
}

export function PolicySwitch({
  control,
  name,
}: FieldProps<'forceSharingOnDuty' | 'guestsSeeMap' | 'textAlertContent'>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={t(`admin.policy.${name}`)}
      subtitle={t(`admin.policy.${name}Body`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const Timing = PolicyDraft.pick({
  updateIntervalSec: true,
  staleAfterSec: true,
});

export function StaleTimeProposal({
  control,
  onAccept,
}: {
  control: PolicyControl;
  onAccept(staleAfterSec: string): void;
}) {
  const { t } = useTranslation();
  const timing = Timing.safeParse(useWatch({ control })).data;
  const advice = timing && adviseStaleTime(timing);
  return (
    advice && (
      <Banner
        tone="warning"
        icon="lightbulb"
        title={t('admin.policy.proposal', { seconds: advice.proposedSec })}
        body={t(`admin.policy.${advice.problem}`)}
        action={{
          label: t('admin.policy.useProposal'),
          onPress: () => onAccept(String(advice.proposedSec)),
        }}
      />
    )
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: space.lg },
});
