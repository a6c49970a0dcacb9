import type { ReactNode } from 'react';
import type { Query } from '@/hooks/useQuery';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';
import StaleBanner from './StaleBanner';

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading or error state. */
export default function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        <StaleBanner query={query} />
        {children(query.data)}
      </>
    );
  }
  if (query.error)
    return <ErrorState error={query.error} onRetry={query.refresh} retrying={query.refreshing} />;
  return <Skeleton rows={3} />;
}
