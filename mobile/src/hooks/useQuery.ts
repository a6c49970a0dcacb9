import type { Route, RouteInput, RouteReply } from '@campus/contract/http';
import { useCachedReplies, type QueryOptions, type QueryStatus } from './useCachedReplies';

export interface Query<Data> extends QueryStatus {
  data: Data | undefined;
}

/** A route's reply: from the cache at once, and reloaded on focus, reconnect and `invalidate`. */
export function useQuery<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  { enabled = true }: QueryOptions = {}
): Query<RouteReply<R>> {
  const { replies, ...status } = useCachedReplies(route, input, enabled);
  return { ...status, data: replies?.[0] as RouteReply<R> | undefined };
}
