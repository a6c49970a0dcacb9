// FlashList moves rows without moving their elements, so the Tab key and a screen reader would meet
// them out of order. This list keeps them in order, and adds more as its end comes near.
import { useScrollToTop } from 'expo-router';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { passesFilter } from '@/services/messaging/views/rows';
import { sizes, space } from '@/theme';
import type { RowListProps } from './row-list';
import { closeSwipedRow } from './swipe';

const LEAST_ROW_HEIGHT = sizes.avatar.row + 2 * space.md + space.sm;
/** The title, the filter and the tab bar. */
const LEAST_BARS_HEIGHT = 3 * sizes.touch;
const SCROLL_EVERY_MS = 50;

export default function RowList({
  rows,
  unfiltered,
  renderRow,
  header,
  empty,
  view,
}: RowListProps): ReactNode {
  const list = useRef<ScrollView>(null);
  const height = Math.max(LEAST_ROW_HEIGHT, useWindowDimensions().height - LEAST_BARS_HEIGHT);
  const [scrolled, setScrolled] = useState({ view, screens: 0 });
  const screens = scrolled.view === view ? scrolled.screens : 0;
  useScrollToTop(list);
  useLayoutEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [view]);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    closeSwipedRow();
    const reached = Math.ceil(Math.max(0, nativeEvent.contentOffset.y) / height);
    if (reached !== screens) setScrolled({ view, screens: reached });
  }

  const perScreen = Math.ceil(height / LEAST_ROW_HEIGHT);
  const shown = new Set(rows.slice(0, (screens + 1) * perScreen).map(row => row.id));
  // The first screen of each filter waits hidden, so that a switch builds no row.
  const waiting = new Set(
    (['chat', 'app'] as const).flatMap(filter =>
      unfiltered.filter(row => passesFilter(row.kind, filter)).slice(0, perScreen)
    )
  );
  return (
    <ScrollView
      ref={list}
      onScroll={follow}
      scrollEventThrottle={SCROLL_EVERY_MS}
      contentContainerStyle={styles.content}
    >
      {header}
      {rows.length === 0 && empty}
      <View style={styles.rows}>
        {unfiltered
          .filter(row => shown.has(row.id) || waiting.has(row))
          .map(row => (
            <div key={row.id} hidden={!shown.has(row.id)}>
              {renderRow(row)}
            </div>
          ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  rows: { gap: space.sm },
});
