import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ErrorBanner } from './Banner';
import { QueryState } from './QueryState';
import { SkeletonList } from './Skeleton';
import { Column } from './Stack';
import { SectionLabel } from './Text';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface PaginatedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** Consecutive items with the same title share one section label. */
  getSectionTitle?: (item: Item) => string;
  /** Replaces the refetch of `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The content of a `<Screen scroll={false}>`, with every query state. */
export function PaginatedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
  getSectionTitle,
  onRefresh = query.refetch,
}: PaginatedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const bottom = useBottomInset();
  const items = query.data ?? [];
  const loadNextPage = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  const renderRow = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const previousItem = items[index - 1];
    const title = getSectionTitle?.(item);
    const startsSection = !previousItem || getSectionTitle?.(previousItem) !== title;
    return (
      <Column style={styles.row}>
        {title && startsSection ? <SectionLabel>{title}</SectionLabel> : null}
        {renderItem(item)}
      </Column>
    );
  };

  return (
    <FlashList
      data={items}
      renderItem={renderRow}
      keyExtractor={(item) => String(item.id)}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        flexGrow: items.length === 0 ? 1 : 0,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: bottom + spacing.sm,
      }}
      ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
      ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <SkeletonList rowCount={1} />
        ) : (
          <ErrorBanner error={query.isFetchNextPageError && query.error} onRetry={loadNextPage} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.md } });
