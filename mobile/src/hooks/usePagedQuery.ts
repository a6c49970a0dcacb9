import type { Page, Route, RouteInput, RouteReply } from '@campus/contract/http';
import { useMemo } from 'react';
import { nextCursorOf } from '@/store/query.store';
import { useCachedReplies, type QueryOptions } from './useCachedReplies';
import type { Query } from './useQuery';

/** `data` is the first page's reply, for any fields beside its items. */
export interface PagedQuery<Item, Reply = unknown> extends Query<Reply> {
  items: Item[];
  hasMore: boolean;
  loadMore: () => void;
}

export type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

/** As `useQuery`, for a route that replies with `pageOf`. */
export function usePagedQuery<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  { enabled = true }: QueryOptions = {}
): PagedQuery<ItemOf<R>, RouteReply<R>> {
  const { replies, ...status } = useCachedReplies(route, input, enabled);
  const items = useMemo(
    () => ((replies ?? []) as Page<ItemOf<R>>[]).flatMap(page => page.items),
    [replies]
  );
  const data = replies?.[0] as RouteReply<R> | undefined;
  return { ...status, data, items, hasMore: nextCursorOf(replies) !== undefined };
}
