import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { space } from '@/theme';
import Button from './Button';
import EmptyState, { type EmptyStateProps } from './EmptyState';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';
import StaleBanner from './StaleBanner';

interface Props<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** The item's `id` by default. */
  keyOf?: (item: Item) => string;
  empty: EmptyStateProps;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  /** The space under each row. */
  gap?: number;
}

const idOf = (item: unknown): string => (item as { id: string }).id;

export default function PagedList<Item>({
  query,
  renderItem,
  keyOf = idOf,
  empty,
  header,
  gap = space.md,
}: Props<Item>): ReactNode {
  const { data, items, error, loading, refreshing, refresh, hasMore, loadMore } = query;

  function placeholder(): ReactNode {
    if (loading) return <Skeleton />;
    if (error && !data) return <ErrorState error={error} onRetry={refresh} retrying={refreshing} />;
    return hasMore ? null : <EmptyState {...empty} />;
  }

  return (
    <>
      {data !== undefined && <StaleBanner query={query} />}
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={<>{placeholder()}</>}
        ListFooterComponent={
          hasMore ? <Button variant="plain" label="Load more" onPress={loadMore} /> : null
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        refreshing={refreshing}
        onRefresh={refresh}
        // Left on, a new first item would arrive above the top of the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
});
