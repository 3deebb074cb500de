import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBottomPadding } from '@/components/navigation/Screen';
import type { QueryStatus } from '@/components/network/OfflineBanner';
import { QueryFallback } from '@/components/network/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useRefreshControl } from '@/hooks/useRefreshControl';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'onViewableItemsChanged'
> {
  query: QueryStatus & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
  };
  /** Undefined until the query has data. */
  items: Item[] | undefined;
  header: ReactNode;
  emptyState: ReactElement;
  hasFooterBelow?: boolean;
}

/** A full-screen list with loading, error, offline and empty states, paging and pull to refresh. */
export const PagedList = <Item,>({
  query,
  items,
  header,
  emptyState,
  hasFooterBelow = false,
  ...listProps
}: PagedListProps<Item>) => {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding(hasFooterBelow);

  return (
    <FlashList
      {...listProps}
      data={items}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        items ? emptyState : <QueryFallback query={query} skeleton={<SkeletonRows />} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator color={colors.primary} style={styles.spinner} />
        ) : null
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // A search or a new sort order replaces the rows, and the first one must stay in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
