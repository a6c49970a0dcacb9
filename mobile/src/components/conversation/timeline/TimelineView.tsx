import { SECOND } from '@campus/contract/time';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, ScrollView, StyleSheet, View } from 'react-native';
import EmptyState from '@/components/ui/EmptyState';
import type { TimelineControls, TimelineState, UnreadCounts } from '@/services/messaging/types';
import { useConnection } from '@/store/connection.store';
import { useFeedback } from '@/store/feedback.store';
import { colors } from '@/theme';
import type { MessageHost } from '../message/message-host';
import LatestButton from './LatestButton';
import MessageList from './MessageList';
import { rowsOf, topRowFor } from './rows';

interface Props {
  timeline: TimelineState & TimelineControls;
  host: MessageHost;
  canSend: boolean;
  /** The reader is somewhere above the latest message. */
  away: boolean;
  unread: UnreadCounts | undefined;
  onAwayChange: (away: boolean) => void;
}

const HIGHLIGHT_MS = 4 * SECOND;

function TimelineView({ timeline, host, canSend, away, unread, onAwayChange }: Props): ReactNode {
  const { status, entries, anchor, divider, hasOlder, older } = timeline;
  const named = host.kind === 'group';
  const rows = useMemo(
    () => rowsOf({ entries, divider, hasOlder, older }, named),
    [entries, divider, hasOlder, older, named]
  );

  const focused = useIsFocused();
  const foreground = useConnection(state => state.foreground);
  const covered = useFeedback(state => state.layers.length > 0 || state.question !== null);

  const [move, setMove] = useState({ anchor, count: 0, fresh: true });
  if (move.anchor !== anchor) setMove({ anchor, count: move.count + 1, fresh: true });
  useEffect(() => {
    if (anchor.kind === 'latest') return onAwayChange(false);
    const timer = setTimeout(() => setMove(it => ({ ...it, fresh: false })), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [anchor, onAwayChange]);

  const left = useRef<{ move: number; resumeAt: string | undefined }>(undefined);
  function topRow(): number {
    const resumeAt = left.current?.move === move.count ? left.current.resumeAt : undefined;
    const index = rows.findIndex(row => row.key === resumeAt);
    return index < 0 ? topRowFor(anchor, rows) : index;
  }

  if (rows.length === 0 && status !== 'loading') {
    const notices = host.kind === 'channel';
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        {status === 'failed' || timeline.hasNewer ? (
          <EmptyState
            icon="cloud-offline"
            tone="red"
            title="These messages didn't load"
            message="They are not on this device yet. Check your connection."
            action={{ label: 'Try again', onPress: timeline.reload }}
          />
        ) : (
          <EmptyState
            icon={notices ? 'megaphone' : 'chatbubbles'}
            tone={notices ? 'amber' : 'brand'}
            title={notices ? 'No notices yet' : 'No messages yet'}
            message={canSend ? 'Write the first one below.' : 'They will appear here.'}
          />
        )}
      </ScrollView>
    );
  }

  // A browser gives a screen that lies under another no size, which would spoil the measurements.
  const measurable = focused || Platform.OS !== 'web';
  return (
    <View style={styles.view}>
      {rows.length > 0 && measurable && (
        <MessageList
          key={move.count}
          timeline={timeline}
          rows={rows}
          host={host}
          topRow={topRow}
          highlightedSeq={move.fresh && anchor.kind === 'message' ? anchor.seq : undefined}
          watched={focused && foreground && !covered}
          onPlace={place => {
            left.current = { move: move.count, resumeAt: place.resumeAt };
            onAwayChange(place.away);
          }}
        />
      )}
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading messages" color={colors.brand} style={styles.busy} />
      )}
      {away && (
        <LatestButton arrived={timeline.newBelow} unread={unread} onPress={timeline.jumpToLatest} />
      )}
    </View>
  );
}

export default memo(TimelineView);

const styles = StyleSheet.create({
  view: { flex: 1 },
  empty: { flexGrow: 1 },
  busy: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
