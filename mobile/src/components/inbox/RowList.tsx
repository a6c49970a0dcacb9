import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxRow } from '@/services/messaging/types';
import { toastError } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';
import { space } from '@/theme';
import type { RowListProps } from './row-list';
import { closeSwipedRow } from './swipe';

export default function RowList({ rows, renderRow, header, empty, view }: RowListProps): ReactNode {
  const list = useRef<FlashListRef<InboxRow>>(null);
  const [refreshing, setRefreshing] = useState(false);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await messaging().syncNow().catch(toastError);
    setRefreshing(false);
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      refreshing={refreshing}
      onRefresh={refresh}
      onScrollBeginDrag={closeSwipedRow}
      // Left on, a new notice would arrive above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { paddingBottom: space.sm },
});
