import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import type { TimelineControls, TimelineState } from '@/services/messaging/types';
import type { MessageHost } from '../message/message-host';
import MessageItem from '../message/MessageItem';
import Cell from './Cell';
import Heading from './Heading';
import PageEdge from './PageEdge';
import { restoreReadingOrder } from './reading-order';
import { seqOfRow, type TimelineRow } from './rows';
import { useFollowLatest } from './useFollowLatest';
import { useViewportWatch } from './useViewportWatch';
import type { List } from './viewport';

interface Props {
  timeline: TimelineState & TimelineControls;
  rows: readonly TimelineRow[];
  host: MessageHost;
  /** The row to open at. To move elsewhere, mount a new list. */
  topRow: () => number;
  highlightedSeq: number | undefined;
  /** The reader has the list before their eyes. */
  watched: boolean;
  /** `resumeAt` is the row to open at in order to stand here again. */
  onPlace: (place: { away: boolean; resumeAt: string | undefined }) => void;
}

const SCREENS_AHEAD = 2;
const FROM_BOTTOM = { startRenderingFromBottom: true };
const DRAW_DISTANCE = 300;
/** By default the first screen is measured two rows at a time. */
const FIRST_SCREEN = { initialDrawBatchSize: 8 };
const keyOf = (row: TimelineRow): string => row.key;
const typeOf = (row: TimelineRow): string =>
  row.type === 'message' && row.entry.mine ? 'mine' : row.type;

export default function MessageList({
  timeline,
  rows,
  host,
  topRow,
  highlightedSeq,
  watched,
  onPlace,
}: Props): ReactNode {
  const { hasOlder, hasNewer, older, newer, loadOlder, loadNewer, reportVisible } = timeline;
  const list = useRef<List>(null);
  const [firstRow] = useState(topRow);
  // Its first pass draws only the rows from `firstRow` down. Any change of the distance makes it
  // fill the rest of the screen before paint; rows beyond the screen wait for the first look.
  const [drawDistance, setDrawDistance] = useState(0);
  const startAtEnd = firstRow === rows.length - 1 && timeline.anchor.kind === 'latest';
  const follower = useFollowLatest(list, { startAtEnd, hasNewer, watched });

  const lookSoon = useViewportWatch(list, (viewport, steady) => {
    setDrawDistance(DRAW_DISTANCE);
    const following = follower.check(viewport);
    onPlace({ away: !following, resumeAt: (following ? rows.at(-1) : viewport.rows[0])?.key });
    if (watched) reportVisible(steady.map(seqOfRow).filter(seq => seq > 0));
    if (steady.length === viewport.rows.length) restoreReadingOrder(list.current);
    const ahead = viewport.height * SCREENS_AHEAD;
    if (hasOlder && older === 'idle' && viewport.above < ahead) void loadOlder();
    if (hasNewer && newer === 'idle' && viewport.below < ahead) void loadNewer();
  });
  useEffect(() => {
    if (!watched) return;
    lookSoon();
    return () => reportVisible([]);
  }, [watched, lookSoon, reportVisible]);

  // The list measures every row again when any of its props changes, so they are kept the same.
  const listeners = useMemo(() => {
    function onResize(): void {
      follower.keepUp();
      lookSoon();
    }
    return {
      onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
        follower.onScroll(event);
        lookSoon();
      },
      onCommitLayoutEffect(): void {
        setDrawDistance(distance => distance || 1);
        onResize();
      },
      onContentSizeChange: onResize,
      onLayout: onResize,
      onFocus: () => restoreReadingOrder(list.current),
    };
  }, [follower, lookSoon]);
  const header = useMemo(
    () => <PageEdge side="earlier" state={older} onRetry={loadOlder} />,
    [older, loadOlder]
  );
  const footer = useMemo(
    () => (hasNewer ? <PageEdge side="later" state={newer} onRetry={loadNewer} /> : null),
    [hasNewer, newer, loadNewer]
  );

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<TimelineRow>) =>
      item.type === 'message' ? (
        <MessageItem
          entry={item.entry}
          startsRun={item.startsRun}
          endsRun={item.endsRun}
          highlighted={item.entry.message.seq === highlightedSeq}
          host={host}
        />
      ) : (
        <Heading row={item} notices={host.kind === 'channel'} />
      ),
    [host, highlightedSeq]
  );

  return (
    <FlashList
      ref={list}
      testID="timeline"
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      drawDistance={drawDistance}
      overrideProps={FIRST_SCREEN}
      initialScrollIndex={firstRow}
      maintainVisibleContentPosition={FROM_BOTTOM}
      CellRendererComponent={Cell}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      scrollEventThrottle={16}
      {...listeners}
      keyboardShouldPersistTaps="handled"
      // In a browser, any scroll would take the focus from the composer, even to show what was sent.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}
