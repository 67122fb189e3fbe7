import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, QueryState } from '../common';

interface PagedListProps<Item extends { id: string | number }> {
  queryKey: QueryKey;
  /** The newest page, or the one before an item. */
  fetchPage(
    before: Item['id'] | undefined,
  ): Promise<{ items: Item[]; hasMore: boolean }>;
  empty: ReactElement;
  children(
    item: Item,
    before: Item | undefined,
    after: Item | undefined,
  ): ReactElement;
}

/** A record, newest first, that fetches more as it is scrolled. */
export function PagedList<Item extends { id: string | number }>({
  queryKey,
  fetchPage,
  empty,
  children,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam.before),
    initialPageParam: {} as { before?: Item['id'] },
    getNextPageParam: ({ items, hasMore }) =>
      hasMore ? { before: items.at(-1)?.id } : null,
    select: ({ pages }) => pages.flatMap(page => page.items),
    gcTime: 0,
  });
  const more = () =>
    query.hasNextPage && !query.isFetching && query.fetchNextPage();

  return (
    <QueryState query={query}>
      {items => (
        <FlashList
          data={items}
          tabIndex={0}
          keyExtractor={({ id }) => String(id)}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshing={query.isRefetching}
          onRefresh={query.refetch}
          onEndReached={() => query.isError || more()}
          contentContainerStyle={styles.content}
          ListEmptyComponent={empty}
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                variant="text"
                label={t('records.more')}
                busy={query.isFetchingNextPage}
                onPress={more}
              />
            ) : null
          }
          renderItem={({ item, index }) =>
            children(item, items[index - 1], items[index + 1])
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
