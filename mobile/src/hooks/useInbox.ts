// What the Messages list draws. A row or shelf item keeps its identity until it changes.
import { useMemo } from 'react';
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

export function useInboxRows(filter: InboxFilter, search = ''): InboxRow[] {
  return useMessagingStore(useShallow(state => selectRows(state.threads, filter, search)));
}

export function useShelf(filter: InboxFilter): { shown: ShelfItem[]; all: ShelfItem[] } {
  const all = useMessagingStore(useShallow(state => selectShelf(state.threads, filter)));
  return useMemo(() => ({ shown: pickShown(all), all }), [all]);
}

export function useUnreadTotals(): UnreadTotals {
  return useMessagingStore(useShallow(state => selectTotals(state.threads)));
}

export function useMessagingStatus(): Omit<MessagingState, 'threads'> {
  return useMessagingStore(
    useShallow(({ load, connection, unsentCount }) => ({ load, connection, unsentCount }))
  );
}
