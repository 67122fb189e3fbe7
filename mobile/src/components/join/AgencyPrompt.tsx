import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAgencyList } from '../../hooks/useAgencyList';
import { useClient } from '../../hooks/useClient';
import { useMembership, useOrgLoaded } from '../../hooks/useOrg';
import { space } from '../../theme';
import { AppText, Avatar, ErrorBanner, LinkRow, Sheet } from '../common';

/** Asks a new member for their agency. Calls `onClose` without showing if there is nothing to ask. */
export function AgencyPrompt({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { account } = useClient();
  const agencies = useAgencyList();
  const membership = useMembership();
  const isLoaded = useOrgLoaded();
  const needsAgency =
    membership?.role === 'member' &&
    !membership.agencyId &&
    agencies.length > 0;
  const saving = useMutation({
    mutationFn: (agencyId: string) => account.updateProfile({ agencyId }),
  });

  useEffect(() => {
    if (isLoaded && !needsAgency) {
      onClose();
    }
  }, [isLoaded, needsAgency, onClose]);

  return (
    <Sheet
      flush
      visible={isLoaded && needsAgency}
      title={t('join.agency.title')}
      onClose={onClose}
    >
      <View style={styles.intro}>
        <AppText tone="muted">{t('join.agency.body')}</AppText>
        <ErrorBanner error={saving.error} />
      </View>
      {agencies.map(({ id, name, color }) => (
        <LinkRow
          key={id}
          left={<Avatar name={name} color={color} />}
          title={name}
          disabled={saving.isPending}
          onPress={() => saving.mutate(id)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
