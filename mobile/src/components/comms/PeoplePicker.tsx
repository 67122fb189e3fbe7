import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Member } from '@turnout/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useAgencies,
  useMembers,
  useMembership,
  useOrgLoaded,
  useOwnId,
} from '../../hooks/useOrg';
import { nameOf } from '../../stores/views/names';
import { radius, space } from '../../theme';
import { canStartConversation } from '../../utils/roles';
import { searchMatcher, sortByName } from '../../utils/search';
import {
  AppText,
  Card,
  ChoiceRow,
  EmptyState,
  LinkRow,
  LoadingState,
  RolePill,
  SearchBox,
  SectionLabel,
} from '../common';
import { PersonAvatar } from './Avatars';
import { NoMatch } from './NoMatch';
import { usePersonFacts } from './usePeople';

/** What a row says of a person. */
export function usePersonRow(member: Member) {
  return {
    title: nameOf(member),
    subtitle: usePersonFacts(member),
    left: <PersonAvatar member={member} />,
    right: member.role !== 'member' && <RolePill role={member.role} />,
  };
}

interface PersonCardProps {
  member: Member;
  selected: boolean | undefined;
  onPress(): void;
}

function PersonCard({ member, selected, onPress }: PersonCardProps) {
  const row = usePersonRow(member);
  return (
    <Card flush selected={selected} style={styles.card}>
      {selected === undefined ? (
        <LinkRow {...row} chevron={false} onPress={onPress} />
      ) : (
        <ChoiceRow {...row} multiple selected={selected} onPress={onPress} />
      )}
    </Card>
  );
}

interface PeoplePickerProps {
  /** Turns on multiple selection. */
  selectedIds?: string[];
  excludedIds?: string[];
  onPress(member: Member): void;
}

/** The people whom this user may bring into a conversation: only an admin brings guests. */
export function PeoplePicker({
  selectedIds,
  excludedIds,
  onPress,
}: PeoplePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useMembers();
  const agencies = useAgencies();
  const ownId = useOwnId();
  const ownRole = useMembership()?.role;
  const isAdmin = ownRole === 'admin';
  const loaded = useOrgLoaded();
  const [query, setQuery] = useState('');

  const candidates = useMemo(() => {
    const hiddenIds = new Set([ownId, ...(excludedIds ?? [])]);
    return sortByName(
      Object.values(members).filter(
        ({ userId, status, role }) =>
          status === 'active' &&
          !hiddenIds.has(userId) &&
          canStartConversation(ownRole, role),
      ),
      nameOf,
    );
  }, [members, ownId, excludedIds, ownRole]);
  const results = useMemo(() => {
    const matches = searchMatcher(query);
    return candidates.filter(({ displayName, callsign, agencyId }) =>
      matches(displayName, callsign, agencies[agencyId ?? '']?.name),
    );
  }, [candidates, agencies, query]);

  if (!loaded) {
    return <LoadingState />;
  }
  if (candidates.length === 0) {
    const invite = {
      label: t('comms.people.invite'),
      onPress: () => navigation.navigate('Invites'),
    };
    return (
      <EmptyState
        icon="person-search"
        title={t('comms.people.nobody')}
        body={t(
          isAdmin ? 'comms.people.nobodyAdmin' : 'comms.people.nobodyMember',
        )}
        action={isAdmin ? invite : undefined}
      />
    );
  }

  return (
    <>
      <View style={styles.top}>
        <SearchBox
          label={t('comms.people.search')}
          value={query}
          onChangeText={setQuery}
        />
        {selectedIds && (
          <View style={styles.selection}>
            <SectionLabel>
              {t('comms.people.selected', { count: selectedIds.length })}
            </SectionLabel>
            <AppText variant="small" numberOfLines={1} style={styles.names}>
              {selectedIds.map(id => nameOf(members[id])).join(', ')}
            </AppText>
          </View>
        )}
      </View>
      <FlashList
        data={results}
        keyExtractor={({ userId }) => userId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<NoMatch query={query} />}
        renderItem={({ item }) => (
          <PersonCard
            member={item}
            selected={selectedIds?.includes(item.userId)}
            onPress={() => onPress(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selection: {
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  names: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: { marginBottom: space.sm, borderRadius: radius.md },
});
