import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Invite } from '@turnout/contract';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InviteForm } from '../../components/admin/InviteForm';
import { InviteSheet } from '../../components/admin/InviteSheet';
import {
  EmptyState,
  Header,
  IconButton,
  LinkRow,
  QueryState,
  Screen,
  Section,
  useConfirm,
} from '../../components/common';
import { useClient } from '../../hooks/useClient';
import { useInvites } from '../../hooks/useInvites';
import { space } from '../../theme';
import type { StackParams } from '../../types/navigation';
import { formatDateTime } from '../../utils/time';

export function InvitesScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Invites'>) {
  const { t } = useTranslation();
  const { api } = useClient();
  const confirm = useConfirm();
  const query = useInvites();
  const [shown, setShown] = useState<Invite | null>(null);

  const revoke = (code: string) =>
    confirm({
      icon: 'link-off',
      tone: 'danger',
      title: t('admin.invites.revokeTitle', { code }),
      body: t('admin.invites.revokeBody'),
      confirmLabel: t('admin.invites.revoke'),
      action: () =>
        api.revokeInvite({ params: { code } }).then(() => query.refetch()),
    });

  return (
    <Screen header={<Header title={t('admin.invites.title')} />}>
      <InviteForm
        groupId={route.params?.conversationId}
        onCreated={invite => {
          setShown(invite);
          query.refetch();
        }}
      />
      <QueryState query={query}>
        {({ invites }) => (
          <Section title={t('admin.invites.active')}>
            {invites.length === 0 && (
              <EmptyState
                compact
                icon="mail-outline"
                title={t('admin.invites.none')}
                body={t('admin.invites.noneBody')}
              />
            )}
            {invites.map(invite => (
              <InviteRow
                key={invite.code}
                invite={invite}
                onShow={() => setShown(invite)}
                onRevoke={() => revoke(invite.code)}
              />
            ))}
          </Section>
        )}
      </QueryState>
      {shown && <InviteSheet invite={shown} onClose={() => setShown(null)} />}
    </Screen>
  );
}

interface InviteRowProps {
  invite: Invite & { conversationTitle: string | null };
  onShow(): void;
  onRevoke(): void;
}

function InviteRow({ invite, onShow, onRevoke }: InviteRowProps) {
  const { t } = useTranslation();
  const { code, role, conversationTitle, uses, maxUses, expiresAt } = invite;
  const terms = compact([
    t(`common.role.${role}`),
    conversationTitle,
    t('admin.invites.used', { uses, maxUses }),
  ]);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <LinkRow
          icon="qr-code-2"
          tone={role === 'guest' ? 'warning' : 'primary'}
          chevron={false}
          title={code}
          subtitle={`${terms.join(' · ')}\n${t('admin.invites.expires', { date: formatDateTime(expiresAt) })}`}
          onPress={onShow}
        />
      </View>
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={t('admin.invites.revokeNamed', { code })}
        onPress={onRevoke}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  summary: { flex: 1 },
});
