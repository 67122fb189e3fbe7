import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Member } from '@turnout/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useAgencies,
  useIsAdmin,
  useMembers,
  useOrgLoaded,
  useOwnId,
} from '../../hooks/useOrg';
import { nameOf } from '../../stores/views/names';
import { radius, space } from '../../theme';
import { searchMatcher, sortByName } from '../../utils/search';
import {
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
  /** Those ticked so far. Without it, a press picks one person. */
  chosen?: string[];
  except?: string[];
  onPress(member: Member): void;
}

/** The people whom this user may bring into a conversation: only an admin brings guests. */
export function PeoplePicker({ chosen, except, onPress }: PeoplePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useMembers();
  const agencies = useAgencies();
  const ownId = useOwnId();
  const isAdmin = useIsAdmin();
  const loaded = useOrgLoaded();
  const [query, setQuery] = useState('');

  const offered = useMemo(() => {
    const left = new Set([ownId, ...(except ?? [])]);
    return sortByName(
      Object.values(members).filter(
        ({ userId, status, role }) =>
          status === 'active' &&
          !left.has(userId) &&
          (isAdmin || role !== 'guest'),
      ),
      nameOf,
    );
  }, [members, ownId, except, isAdmin]);
  const found = useMemo(() => {
    const matches = searchMatcher(query);
    return offered.filter(({ displayName, callsign, agencyId }) =>
      matches(displayName, callsign, agencies[agencyId ?? '']?.name),
    );
  }, [offered, agencies, query]);

  if (!loaded) {
    return <LoadingState />;
  }
  if (offered.length === 0) {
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
        {chosen && (
          <SectionLabel>
            {t('comms.people.chosen', { count: chosen.length })}
          </SectionLabel>
        )}
      </View>
      <FlashList
        data={found}
        keyExtractor={({ userId }) => userId}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<NoMatch query={query} />}
        renderItem={({ item }) => (
          <PersonCard
            member={item}
            selected={chosen?.includes(item.userId)}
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
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  card: { marginBottom: space.sm, borderRadius: radius.md },
});
