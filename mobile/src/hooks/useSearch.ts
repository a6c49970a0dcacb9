import type { Route, RouteReply } from '@campus/contract/http';
import { useEffect, useState } from 'react';
import { usePagedQuery } from './usePagedQuery';

const PAUSE_MS = 200;

type Results<R extends Route> = ReturnType<typeof usePagedQuery<R>>;

/** A paged route that takes `q`. It asks once typing pauses, and keeps the last results till then. */
export function useSearch<R extends Route>(
  route: R,
  typed: string,
  params?: object,
  filters?: object
): Results<R> {
  const [q, setQ] = useState(typed.trim());
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const results = usePagedQuery(route, { params, query: { ...filters, q } } as never);
  const [last, setLast] = useState<{ data?: RouteReply<R>; items: Results<R>['items'] }>();
  if (results.data && results.items !== last?.items) {
    setLast({ data: results.data, items: results.items });
  }
  return results.loading && last ? { ...results, ...last, loading: false } : results;
}
