import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { INITIAL_TIMELINE } from '@/services/messaging/initial-state';
import type { Timeline, TimelineControls, TimelineState } from '@/services/messaging/types';
import { useMessagingStore } from '@/store/messaging.store';

/** A conversation's window of messages, opened at `seq` if given. The controls never change. */
export function useTimeline(
  conversationId: string,
  seq?: number
): TimelineState & TimelineControls {
  const session = useMessagingStore(state => state.session);
  const timeline = useRef<Timeline>(undefined);
  const focused = useRef(false);
  const [state, setState] = useState(INITIAL_TIMELINE);

  // Before paint, so that the screen's first frame already holds the cached messages.
  useLayoutEffect(() => {
    if (!session) return;
    const opened = session.openTimeline(conversationId, seq);
    const show = (): void => setState(opened.getState());
    timeline.current = opened;
    opened.subscribe(show);
    opened.setFocused(focused.current);
    show();
    return () => opened.close();
  }, [session, conversationId, seq]);

  useFocusEffect(
    useCallback(() => {
      const setFocused = (value: boolean): void => {
        focused.current = value;
        timeline.current?.setFocused(value);
      };
      setFocused(true);
      return () => setFocused(false);
    }, [])
  );

  const controls = useMemo<TimelineControls>(
    () => ({
      loadOlder: async () => timeline.current?.loadOlder(),
      loadNewer: async () => timeline.current?.loadNewer(),
      jumpTo: async target => timeline.current?.jumpTo(target),
      jumpToLatest: async () => timeline.current?.jumpToLatest(),
      reload: async () => timeline.current?.reload(),
      reportVisible: seqs => timeline.current?.reportVisible(seqs),
    }),
    []
  );

  return useMemo(() => ({ ...state, ...controls }), [state, controls]);
}
