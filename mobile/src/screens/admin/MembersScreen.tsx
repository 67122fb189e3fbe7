import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Role, type Member } from '@turnout/contract';
import { countBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  Header,
  IconButton,
  LinkRow,
  LoadingState,
  RolePill,
  Screen,
  SearchBox,
} from '../../components/common';
import { useIsOnDuty } from '../../components/comms/usePeople';
import { MembersTable } from '../../components/desk/MembersTable';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsDesk } from '../../hooks/useDesk';
import { useMemberDetails } from '../../hooks/useMemberDetails';
import { useAgencies, useMembers, useOrgLoaded } from '../../hooks/useOrg';
import { nameOf } from '../../stores/views/names';
import { radius, space } from '../../theme';
import { joinDetails } from '../../utils/joinDetails';
import { searchMatcher, sortByName } from '../../utils/search';

export function MembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  const members = useMembers();
  const agencies = useAgencies();
  const details = useMemberDetails();
  const loaded = useOrgLoaded();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const query = useDebouncedValue(search);

  const active = useMemo(
    () =>
      sortByName(
        Object.values(members).filter(member => member.status === 'active'),
        nameOf,
      ),
    [members],
  );
  const shown = useMemo(() => {
    const matches = searchMatcher(query);
    return active.filter(
      member =>
        (role ?? member.role) === member.role &&
        matches(
          member.displayName,
          member.callsign,
          agencies[member.agencyId ?? '']?.name,
          details?.[member.userId]?.phoneOrEmail,
        ),
    );
  }, [active, agencies, details, query, role]);
  const counts = countBy(active, member => member.role);

  const openMember = ({ userId }: Member) =>
    navigation.navigate('Member', { userId });
  const inviteAction = {
    icon: 'person-add',
    label: t('admin.members.invite'),
    onPress: () => navigation.navigate('Invites'),
  } as const;
  const emptyState = loaded ? (
    <EmptyState
      icon="person-search"
      title={t('admin.members.noMatch')}
      body={t('admin.members.noMatchBody')}
    />
  ) : (
    <LoadingState />
  );

  return (
    <Screen
      layout={isDesk ? 'full' : 'column'}
      header={
        <Header
          title={t('admin.members.title')}
          right={
            isDesk ? (
              <Button compact variant="text" {...inviteAction} />
            ) : (
              <IconButton tone="primary" {...inviteAction} />
            )
          }
        />
      }
    >
      <View style={isDesk && styles.deskToolbar}>
        <View style={isDesk ? styles.deskSearch : styles.search}>
          <SearchBox
            label={t('admin.members.search')}
            value={search}
            onChangeText={setSearch}
          />
        </View>
        <ChipRow
          label={t('admin.role')}
          wrap={isDesk}
          contentStyle={isDesk ? styles.deskChips : styles.chips}
        >
          <Chip
            single
            label={t('admin.members.all')}
            count={loaded ? active.length : undefined}
            selected={role === null}
            onPress={() => setRole(null)}
          />
          {Role.options.map(each => (
            <Chip
              key={each}
              single
              label={t(`admin.members.filters.${each}`)}
              count={loaded ? (counts[each] ?? 0) : undefined}
              selected={role === each}
              onPress={() => setRole(each)}
            />
          ))}
        </ChipRow>
      </View>
      {isDesk ? (
        <MembersTable members={shown} empty={emptyState} onOpen={openMember} />
      ) : (
        <FlashList
          data={shown}
          keyExtractor={member => member.userId}
          renderItem={({ item }) => (
            <MemberCard member={item} onPress={() => openMember(item)} />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListEmptyComponent={emptyState}
        />
      )}
    </Screen>
  );
}

interface MemberCardProps {
  member: Member;
  onPress(): void;
}

function MemberCard({ member, onPress }: MemberCardProps) {
  const { t } = useTranslation();
  const { userId, callsign, agencyId, role } = member;
  const agency = useAgencies()[agencyId ?? ''];
  const onDuty = useIsOnDuty(userId);

  return (
    <Card flush style={styles.card}>
      <LinkRow
        left={<Avatar name={member.displayName} color={agency?.color} />}
        title={nameOf(member)}
        subtitle={joinDetails(
          callsign,
          agency?.name,
          onDuty && t('admin.members.onDuty'),
        )}
        right={role !== 'member' && <RolePill role={role} />}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.lg },
  chips: { paddingHorizontal: space.md, paddingVertical: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: { marginBottom: space.sm, borderRadius: radius.md },
  deskToolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  deskSearch: { width: 300 },
  deskChips: { flex: 1 },
});
