import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Invite } from '@turnout/contract';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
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
  SectionLabel,
  useConfirm,
} from '../../components/common';
import { breakpoints } from '../../components/desk/dimensions';
import {
  InvitesTable,
  type ActiveInvite,
} from '../../components/desk/InvitesTable';
import { useClient } from '../../hooks/useClient';
import { useIsDesk } from '../../hooks/useDesk';
import { useInvites } from '../../hooks/useInvites';
import { readableColumn, size, space } from '../../theme';
import type { StackParams } from '../../types/navigation';
import { formatDateTime } from '../../utils/time';

export function InvitesScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Invites'>) {
  const { t } = useTranslation();
  const { api } = useClient();
  const confirm = useConfirm();
  const query = useInvites();
  const isDesk = useIsDesk();
  const hasTwoColumns =
    useWindowDimensions().width >= breakpoints.medium && isDesk;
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

  const form = (
    <InviteForm
      groupId={route.params?.conversationId}
      onCreated={invite => {
        setShown(invite);
        query.refetch();
      }}
    />
  );
  const emptyState = (
    <EmptyState
      compact
      icon="mail-outline"
      title={t('admin.invites.none')}
      body={t('admin.invites.noneBody')}
    />
  );
  const renderTable = (invites: ActiveInvite[]) => (
    <View style={styles.table}>
      <SectionLabel>{t('admin.invites.active')}</SectionLabel>
      <InvitesTable
        invites={invites}
        empty={emptyState}
        onShow={setShown}
        onRevoke={revoke}
      />
    </View>
  );
  const renderList = (invites: ActiveInvite[]) => (
    <Section title={t('admin.invites.active')}>
      {invites.length === 0 && emptyState}
      {invites.map(invite => (
        <InviteRow
          key={invite.code}
          invite={invite}
          onShow={() => setShown(invite)}
          onRevoke={() => revoke(invite.code)}
        />
      ))}
    </Section>
  );

  return (
    <Screen layout="full" header={<Header title={t('admin.invites.title')} />}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          isDesk ? styles.deskContent : styles.content,
          hasTwoColumns && styles.twoColumns,
        ]}
      >
        <View style={hasTwoColumns && styles.formColumn}>{form}</View>
        <View style={hasTwoColumns ? styles.listColumn : styles.list}>
          <QueryState query={query}>
            {({ invites }) =>
              isDesk ? renderTable(invites) : renderList(invites)
            }
          </QueryState>
        </View>
      </ScrollView>
      {shown && <InviteSheet invite={shown} onClose={() => setShown(null)} />}
    </Screen>
  );
}

interface InviteRowProps {
  invite: ActiveInvite;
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
  content: { ...readableColumn, flexGrow: 1, gap: space.lg, padding: space.lg },
  deskContent: { flexGrow: 1, gap: space.xl, padding: space.xl },
  twoColumns: { flexDirection: 'row' },
  formColumn: { width: size.dialog },
  listColumn: { flex: 1 },
  list: { flexGrow: 1 },
  table: { flex: 1, minHeight: 400, gap: space.sm },
});
