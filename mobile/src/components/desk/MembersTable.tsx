import type { Member } from '@turnout/contract';
import { format } from 'date-fns';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMemberDetails } from '../../hooks/useMemberDetails';
import { useAgencies, useDirectory } from '../../hooks/useOrg';
import { nameOf } from '../../stores/views/names';
import { space } from '../../theme';
import { AppText, Avatar, Dot, Pill, RolePill } from '../common';
import { statusLooks } from '../duty/statusLooks';
import { breakpoints } from './dimensions';
import { Table, type TableColumn } from './Table';

interface MembersTableProps {
  members: Member[];
  empty: ReactElement;
  onOpen(member: Member): void;
}

export function MembersTable({ members, empty, onOpen }: MembersTableProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const agencies = useAgencies();
  const details = useMemberDetails();

  const columns = compact<TableColumn<Member> | false>([
    {
      title: t('desk.members.name'),
      flex: 2,
      render: member => (
        <View style={styles.line}>
          <Avatar
            name={member.displayName}
            color={agencies[member.agencyId ?? '']?.color}
            size={36}
          />
          <View style={styles.text}>
            <AppText variant="label" numberOfLines={1}>
              {nameOf(member)}
            </AppText>
            <AppText variant="small" tone="muted" numberOfLines={1}>
              {details?.[member.userId]?.phoneOrEmail}
            </AppText>
          </View>
        </View>
      ),
    },
    { title: t('desk.members.callsign'), render: member => member.callsign },
    {
      title: t('desk.members.agency'),
      render: member => <AgencyCell agencyId={member.agencyId} />,
    },
    {
      title: t('admin.role'),
      flex: 0.8,
      render: member => <RolePill role={member.role} />,
    },
    {
      title: t('desk.members.duty'),
      flex: 1.2,
      render: member => <DutyCell userId={member.userId} />,
    },
    width >= breakpoints.medium && {
      title: t('desk.members.joined'),
      flex: 0.8,
      render({ userId }) {
        const joinedAt = details?.[userId]?.joinedAt;
        return joinedAt && format(joinedAt, 'PP');
      },
    },
  ]);

  return (
    <View style={styles.container}>
      <Table
        label={t('admin.members.title')}
        columns={columns}
        rows={members}
        getRowKey={member => member.userId}
        onRowPress={onOpen}
        empty={empty}
      />
    </View>
  );
}

function AgencyCell({ agencyId }: Pick<Member, 'agencyId'>) {
  const { t } = useTranslation();
  const agency = useAgencies()[agencyId ?? ''];
  return agency ? (
    <View style={styles.line}>
      <Dot color={agency.color} />
      <AppText numberOfLines={1} style={styles.text}>
        {agency.name}
      </AppText>
    </View>
  ) : (
    <AppText tone="muted">{t('common.noAgency')}</AppText>
  );
}

function DutyCell({ userId }: Pick<Member, 'userId'>) {
  const { t } = useTranslation();
  const duty = useDirectory(directory => directory?.duties[userId]);
  return duty?.onDuty ? (
    <Pill
      {...statusLooks[duty.status]}
      label={t(`duty.status.${duty.status}`)}
    />
  ) : (
    <AppText tone="muted">{t('admin.members.offDuty')}</AppText>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: space.xl, paddingBottom: space.xl },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
