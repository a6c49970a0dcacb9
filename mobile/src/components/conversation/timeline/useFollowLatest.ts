import { useEffect, useInsertionEffect, useMemo, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { space } from '@/theme';
import type { List, Viewport } from './viewport';

const NEAR_END = space.xxl;

interface Options {
  startAtEnd: boolean;
  /** The last row is not the conversation's last message. */
  hasNewer: boolean;
  watched: boolean;
}

interface Follower {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Call when the rows or the screen change size. */
  keepUp: () => void;
  /** Whether the list is following, given where it now stands. */
  check: (viewport: Viewport) => boolean;
}

/** Keeps the latest message in view, through arrivals and the keyboard, until the reader leaves. */
export function useFollowLatest(
  list: RefObject<List | null>,
  { startAtEnd, hasNewer, watched }: Options
): Follower {
  const following = useRef(startAtEnd);
  const last = useRef({ offset: 0, end: 0 });
  /** The last row when the reader looked away. What came after it must not scroll past unread. */
  const leftAt = useRef<string>(undefined);
  useEffect(() => {
    leftAt.current = watched ? undefined : list.current?.props.data?.at(-1)?.key;
  }, [watched, list]);

  // Set before the list's own layout effects, which call `keepUp`.
  const cutShort = useRef(hasNewer);
  useInsertionEffect(() => {
    cutShort.current = hasNewer;
  }, [hasNewer]);

  return useMemo(() => {
    function keepUp(): void {
      const { current } = list;
      if (cutShort.current) following.current = false;
      if (!current || !following.current) return;
      const index = leftAt.current
        ? current.props.data?.findIndex(it => it.key === leftAt.current)
        : -1;
      const offset = current.getLayout(index ?? -1)?.y ?? Infinity;
      if (offset + current.getWindowSize().height < current.getChildContainerDimensions().height) {
        following.current = false;
        current.scrollToOffset({ offset, animated: false, skipFirstItemOffset: false });
      } else {
        current.getNativeScrollRef()?.scrollToEnd({ animated: false });
      }
    }

    return {
      keepUp,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const now = { offset: contentOffset.y, end: contentSize.height - layoutMeasurement.height };
        // Rows that are dropped or shrink also move the offset up, but by no more than the end moves.
        const rise = last.current.offset - now.offset - Math.max(0, last.current.end - now.end);
        last.current = now;
        if (rise > 1 && now.end - now.offset > 1) following.current = false;
        else if (now.end - now.offset <= NEAR_END && !cutShort.current && rise < 0)
          following.current = true;
      },
      check({ below }) {
        if (below <= NEAR_END && !cutShort.current) following.current = true;
        return following.current;
      },
    };
  }, [list]);
}
