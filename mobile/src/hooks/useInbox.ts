// What the Messages list draws. A row or shelf item keeps its identity until it changes.
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type {
  InboxFilter,
  InboxRow,
  MessagingState,
  ShelfItem,
  UnreadTotals,
} from '@/services/messaging/types';
import { selectRows } from '@/services/messaging/views/rows';
import { pickShown, selectShelf } from '@/services/messaging/views/shelf';
import { selectTotals } from '@/services/messaging/views/unread';
import { useMessagingStore } from '@/store/messaging.store';

const ignoreChanges = (): (() => void) => () => {};

/** A screen that another one covers is not drawn again until it is back in view. */
function useWhileInView<Value>(select: (state: MessagingState) => Value): Value {
  const { subscribe, getState } = useMessagingStore;
  const selectStable = useShallow(select);
  return useSyncExternalStore(useIsFocused() ? subscribe : ignoreChanges, () =>
    selectStable(getState())
  );
}

export function useInboxRows(filter: InboxFilter, search = ''): InboxRow[] {
  return useWhileInView(state => selectRows(state.threads, filter, search));
}

export function useShelf(filter: InboxFilter): { shown: ShelfItem[]; all: ShelfItem[] } {
  const all = useWhileInView(state => selectShelf(state.threads, filter));
  return useMemo(() => ({ shown: pickShown(all), all }), [all]);
}

export function useFilterCounts(): UnreadTotals {
  return useWhileInView(state => selectTotals(state.threads));
}

export function useUnreadTotals(): UnreadTotals {
  return useMessagingStore(useShallow(state => selectTotals(state.threads)));
}

export function useMessagingStatus(): Omit<MessagingState, 'threads'> {
  return useMessagingStore(
    useShallow(({ load, connection, unsentCount }) => ({ load, connection, unsentCount }))
  );
}
