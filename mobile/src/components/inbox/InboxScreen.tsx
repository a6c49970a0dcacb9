import { useState, type ReactNode } from 'react';
import Screen from '@/components/ui/Screen';
import type { InboxFilter } from '@/services/messaging/types';
import ConnectionBanner from './ConnectionBanner';
import InboxHeader from './InboxHeader';
import InboxList from './InboxList';

/** The Messages tab. */
export default function InboxScreen(): ReactNode {
  const [filter, setFilter] = useState<InboxFilter>('all');
  const [search, setSearch] = useState<string | null>(null);
  return (
    <Screen
      tab
      offlineBanner={false}
      header={
        <InboxHeader filter={filter} onFilter={setFilter} search={search} onSearch={setSearch} />
      }
    >
      <ConnectionBanner />
      <InboxList filter={filter} search={search?.trim() ?? ''} onShowAll={() => setFilter('all')} />
    </Screen>
  );
}
