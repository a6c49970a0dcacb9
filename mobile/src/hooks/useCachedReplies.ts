// What `useQuery` and `usePagedQuery` share: answer from the cache, then ask the server.
import type { Route } from '@campus/contract/http';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import type { ApiError } from '@/lib/api-error';
import type { RequestParts } from '@/services/create-call';
import { onResume } from '@/store/connection.store';
import { load, queryKey, useQueries, watchQuery } from '@/store/query.store';

export interface QueryOptions {
  /** While false, nothing is fetched. */
  enabled?: boolean;
}

export interface QueryStatus {
  /** The last load's failure. Cached data may be present beside it. */
  error: ApiError | undefined;
  /** There is nothing to show yet, and no failure. */
  loading: boolean;
  /** A load that the person asked for with `refresh` is running. */
  refreshing: boolean;
  refresh: () => Promise<void>;
}

interface CachedReplies extends QueryStatus {
  replies: unknown[] | undefined;
  loadMore: () => void;
}

export function useCachedReplies(route: Route, given: unknown, enabled: boolean): CachedReplies {
  // Callers pass a new object at each render.
  const inputJson = JSON.stringify(given ?? {});
  const input = useMemo(() => JSON.parse(inputJson) as RequestParts, [inputJson]);
  const key = queryKey(route, input);
  const replies = useQueries(entries => entries[key]?.replies);
  const error = useQueries(entries => entries[key]?.error);
  const [refreshing, setRefreshing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!enabled) return;
      const reload = (): void => void load(route, input);
      const stops = [watchQuery(key, reload), onResume(reload)];
      reload();
      return () => stops.forEach(stop => stop());
    }, [route, input, key, enabled])
  );

  const refresh = useCallback(async () => {
    setRefreshing(true);
    await load(route, input);
    setRefreshing(false);
  }, [route, input]);
  const loadMore = useCallback(() => void load(route, input, true), [route, input]);

  return { replies, error, loading: enabled && !replies && !error, refreshing, refresh, loadMore };
}
