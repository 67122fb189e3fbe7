import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsDesk } from '../../hooks/useDesk';
import { space } from '../../theme';
import { Button, ErrorBanner, QueryState } from '../common';
import { Table, type TableColumn } from '../desk/Table';

/** The prefix of every `PagedList`'s query key. */
export const recordsQueryKey = ['records'];

interface PagedListProps<Item extends { id: string | number }> {
  queryKey: QueryKey;
  /** Fetches the page older than the item `before`, or the newest page. */
  fetchPage(
    before: Item['id'] | undefined,
  ): Promise<{ items: Item[]; hasMore: boolean }>;
  empty: ReactElement;
  /** The layout on the desk. */
  table: {
    label: string;
    columns: TableColumn<Item>[];
    onRowPress?(item: Item): void;
  };
  /** The layout on a phone. */
  renderItem(
    item: Item,
    previous: Item | undefined,
    next: Item | undefined,
  ): ReactElement;
}

/** A list, newest first, that fetches the next page as it is scrolled. */
export function PagedList<Item extends { id: string | number }>({
  queryKey,
  fetchPage,
  empty,
  table,
  renderItem,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const query = useInfiniteQuery({
    queryKey: [...recordsQueryKey, ...queryKey],
    queryFn: ({ pageParam }) => fetchPage(pageParam.before),
    initialPageParam: {} as { before?: Item['id'] },
    getNextPageParam: ({ items, hasMore }) =>
      hasMore ? { before: items.at(-1)?.id } : null,
    select: ({ pages }) => pages.flatMap(page => page.items),
    gcTime: 0,
  });
  const fetchNextPage = () =>
    query.hasNextPage && !query.isFetching && query.fetchNextPage();
  const getKey = ({ id }: Item) => String(id);
  const scrollProps = {
    refreshing: query.isRefetching,
    onRefresh: query.refetch,
    onEndReached: () => query.isError || fetchNextPage(),
  };
  const footer = query.hasNextPage ? (
    <Button
      variant="text"
      label={t('records.more')}
      busy={query.isFetchingNextPage}
      onPress={fetchNextPage}
    />
  ) : null;

  return (
    <>
      {query.data && query.error && (
        <View style={styles.error}>
          <ErrorBanner error={query.error} />
        </View>
      )}
      <QueryState query={query}>
        {items =>
          isDesk ? (
            <View style={styles.table}>
              <Table
                {...table}
                {...scrollProps}
                rows={items}
                getRowKey={getKey}
                empty={empty}
                footer={footer}
              />
            </View>
          ) : (
            <FlashList
              {...scrollProps}
              data={items}
              tabIndex={0}
              keyExtractor={getKey}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
              ListEmptyComponent={empty}
              ListFooterComponent={footer}
              renderItem={({ item, index }) =>
                renderItem(item, items[index - 1], items[index + 1])
              }
            />
          )
        }
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, padding: space.lg, paddingTop: space.md },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  error: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
