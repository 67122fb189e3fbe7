import type { Invite } from '@turnout/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { formatDateTime } from '../../utils/time';
import { AppText, IconButton, RolePill } from '../common';
import { Table, type TableColumn } from './Table';

export type ActiveInvite = Invite & { conversationTitle: string | null };

interface InvitesTableProps {
  invites: ActiveInvite[];
  empty: ReactElement;
  onShow(invite: Invite): void;
  onRevoke(code: string): void;
}

export function InvitesTable({
  invites,
  empty,
  onShow,
  onRevoke,
}: InvitesTableProps) {
  const { t } = useTranslation();
  const columns: TableColumn<ActiveInvite>[] = [
    {
      title: t('desk.invites.code'),
      render: ({ code }) => (
        <AppText selectable variant="cardTitle" style={styles.code}>
          {code}
        </AppText>
      ),
    },
    { title: t('admin.role'), render: ({ role }) => <RolePill role={role} /> },
    {
      title: t('admin.invites.group'),
      flex: 1.5,
      render: ({ conversationTitle }) =>
        conversationTitle ?? (
          <AppText tone="muted">{t('admin.invites.noGroup')}</AppText>
        ),
    },
    {
      title: t('desk.invites.used'),
      render: ({ uses, maxUses }) => t('desk.invites.uses', { uses, maxUses }),
    },
    {
      title: t('desk.invites.expires'),
      flex: 1.6,
      render: ({ expiresAt }) => formatDateTime(expiresAt),
    },
    {
      title: t('desk.invites.actions'),
      width: 2 * size.touch - space.md,
      render: invite => (
        <View style={styles.actions}>
          <IconButton
            icon="qr-code-2"
            tone="primary"
            label={t('desk.invites.show', { code: invite.code })}
            onPress={() => onShow(invite)}
          />
          <IconButton
            icon="delete-outline"
            tone="danger"
            label={t('admin.invites.revokeNamed', { code: invite.code })}
            onPress={() => onRevoke(invite.code)}
          />
        </View>
      ),
    },
  ];

  return (
    <Table
      label={t('admin.invites.active')}
      columns={columns}
      rows={invites}
      getRowKey={invite => invite.code}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
  actions: { flexDirection: 'row', marginLeft: -space.md },
});
