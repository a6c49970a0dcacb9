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
import { sizes, space } from '@/theme';
import type { RowListProps } from './row-list';
import { closeSwipedRow } from './swipe';

const LEAST_ROW_HEIGHT = sizes.avatar.row + 2 * space.md + space.sm;
const SCROLL_EVERY_MS = 50;

export default function RowList({ rows, renderRow, header, empty, view }: RowListProps): ReactNode {
  const list = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const [scrolled, setScrolled] = useState({ view, screens: 0 });
  const screens = scrolled.view === view ? scrolled.screens : 0;
  useScrollToTop(list);
  useLayoutEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [view]);

  function follow({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    closeSwipedRow();
    const reached = Math.ceil(Math.max(0, nativeEvent.contentOffset.y) / height);
    if (reached !== screens) setScrolled({ view, screens: reached });
  }

  const drawn = rows.slice(0, Math.ceil(((screens + 1) * height) / LEAST_ROW_HEIGHT));
  return (
    <ScrollView
      ref={list}
      onScroll={follow}
      scrollEventThrottle={SCROLL_EVERY_MS}
      contentContainerStyle={styles.content}
    >
      {header}
      {rows.length === 0 ? empty : <View style={styles.rows}>{drawn.map(renderRow)}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  rows: { gap: space.sm },
});
