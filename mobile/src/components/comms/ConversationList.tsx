import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useConversationList } from '../../hooks/useConversations';
import { useNow } from '../../hooks/useNow';
import {
  useDirectory,
  useMembership,
  useOrgLoaded,
  useOwnId,
} from '../../hooks/useOrg';
import type { ConversationView } from '../../stores/views/conversations';
import { previewOf, titleOf } from '../../stores/views/names';
import { space } from '../../theme';
import { searchMatcher } from '../../utils/search';
import { EmptyState, LoadingState, SearchBox } from '../common';
import { ConversationCard } from './ConversationCard';
import { NoMatch } from './NoMatch';

/** Matches `query` against the title, the last message and the other members' names and callsigns. */
function useSearchResults(all: ConversationView[], query: string) {
  const ownId = useOwnId();
  const directory = useDirectory(held => (query ? held : undefined));
  return useMemo(() => {
    if (!directory) {
      return all;
    }
    const matches = searchMatcher(query);
    const isMatchingMember = (id: string) =>
      id !== ownId &&
      matches(
        directory.members[id]?.displayName,
        directory.members[id]?.callsign,
      );
    return all.filter(
      each =>
        matches(
          titleOf(each, directory, ownId),
          each.lastMessage && previewOf(each.lastMessage),
        ) || each.memberIds.some(isMatchingMember),
    );
  }, [all, directory, ownId, query]);
}

interface ConversationListProps {
  /** Lies above the conversations, and scrolls with them. */
  pinned?: ReactElement;
  selectedId?: string;
  /** Leaves out broadcasts, which nobody writes in directly. */
  writableOnly?: boolean;
  /** Draws ruled rows instead of cards. */
  dense?: boolean;
  /** A search query from the parent, which replaces the list's own search box. */
  query?: string;
  onOpen(conversation: ConversationView): void;
}

export function ConversationList({
  pinned,
  selectedId,
  writableOnly,
  dense = false,
  query: parentQuery,
  onOpen,
}: ConversationListProps) {
  const { t } = useTranslation();
  const now = useNow(60_000);
  const loaded = useOrgLoaded();
  const isGuest = useMembership()?.role === 'guest';
  const [ownQuery, setOwnQuery] = useState('');
  const query = parentQuery ?? ownQuery;
  const all = useConversationList();
  const listed = useMemo(
    () => all.filter(({ type }) => !writableOnly || type !== 'broadcast'),
    [all, writableOnly],
  );
  const results = useSearchResults(listed, query);
  const contentStyle = dense ? undefined : styles.content;

  if (listed.length === 0) {
    return (
      <ScrollView contentContainerStyle={[contentStyle, styles.empty]}>
        {pinned}
        {loaded ? (
          <EmptyState
            compact={dense}
            icon="forum"
            title={t('comms.empty.title')}
            body={t(isGuest ? 'comms.empty.guest' : 'comms.empty.staff')}
          />
        ) : (
          <LoadingState />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      {parentQuery === undefined && (
        <View style={styles.search}>
          <SearchBox
            label={t('comms.search')}
            value={ownQuery}
            onChangeText={setOwnQuery}
          />
        </View>
      )}
      <FlashList
        data={results}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        // Holding the first card in place would hide a conversation that moves above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={pinned}
        ListEmptyComponent={<NoMatch query={query} />}
        renderItem={({ item }) => (
          <ConversationCard
            conversation={item}
            now={now}
            dense={dense}
            selected={item.id === selectedId}
            onPress={() => onOpen(item)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingVertical: space.md },
  // The last card can be scrolled clear of the two floating buttons.
  content: { paddingHorizontal: space.lg, paddingBottom: 3.5 * space.xxxl },
  empty: { flexGrow: 1, paddingTop: space.md },
});
