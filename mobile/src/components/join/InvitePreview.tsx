import { useMutation } from '@tanstack/react-query';
import type { ReplyOf, Routes } from '@turnout/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClient } from '../../hooks/useClient';
import { space } from '../../theme';
import {
  AppText,
  Avatar,
  Button,
  Card,
  ErrorBanner,
  RolePill,
} from '../common';

interface InvitePreviewProps {
  invite: ReplyOf<Routes['previewInvite']>;
  onJoined(): void;
}

export function InvitePreview({ invite, onJoined }: InvitePreviewProps) {
  const { t } = useTranslation();
  const { account, stores } = useClient();
  const { code, orgName, role, conversationTitle, alreadyMember } = invite;
  const accept = useMutation({
    mutationFn: () => account.acceptInvite(code),
    onSuccess: () => stores.session.setState({ notice: { kind: 'joined' } }),
  });

  return (
    <>
      <Card selected style={styles.card}>
        <Avatar name={orgName} icon="domain" size={56} />
        <AppText variant="section" centred>
          {orgName}
        </AppText>
        <RolePill role={role} />
        {!!conversationTitle && (
          <AppText variant="label" centred>
            {t('join.preview.group', { title: conversationTitle })}
          </AppText>
        )}
        <AppText variant="small" tone="muted" centred>
          {t(`join.preview.${alreadyMember ? 'alreadyMember' : role}`)}
        </AppText>
      </Card>
      <ErrorBanner error={accept.error} />
      <Button
        label={t('join.accept')}
        busy={accept.isPending}
        onPress={() => accept.mutate(undefined, { onSuccess: onJoined })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
});
