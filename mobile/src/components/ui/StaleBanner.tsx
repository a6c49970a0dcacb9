import type { ReactNode } from 'react';
import type { QueryStatus } from '@/hooks/useCachedReplies';
import { useConnection } from '@/store/connection.store';
import Banner from './Banner';

/** Says that cached data could not be reloaded. Offline, the screen's own banner says enough. */
export default function StaleBanner({ query }: { query: QueryStatus }): ReactNode {
  const online = useConnection(state => state.online);
  if (!query.error || !online) return null;
  return (
    <Banner
      tone="yellow"
      icon="warning"
      text={query.error.message}
      action={{ label: 'Retry', onPress: query.refresh }}
    />
  );
}
