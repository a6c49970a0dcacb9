import { MINUTE } from '@campus/contract/time';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';
import { useInboxRows } from '@/hooks/useInbox';
import { useServerNow } from '@/hooks/useServerNow';
import type { InboxFilter } from '@/services/messaging/types';
import AlertsBanner from './AlertsBanner';
import ConversationRow from './ConversationRow';
import EmptyInbox from './EmptyInbox';
import FirstLoad from './FirstLoad';
import RowList from './RowList';
import RowSheets, { type RowSheet } from './RowSheets';
import Shelf from './Shelf';

interface Props {
  filter: InboxFilter;
  search: string;
  onShowAll: () => void;
}

export default function InboxList({ filter, search, onShowAll }: Props): ReactNode {
  const rows = useInboxRows(filter, search);
  const unfiltered = useInboxRows('all', search);
  const today = startOfDay(useServerNow(MINUTE)).getTime();
  const [sheet, setSheet] = useState<RowSheet | null>(null);
  return (
    <>
      <RowList
        view={`${filter} ${search}`}
        rows={rows}
        unfiltered={unfiltered}
        renderRow={row => <ConversationRow row={row} today={today} onSheet={setSheet} />}
        header={
          <>
            {!search && <AlertsBanner />}
            {!search && <Shelf filter={filter} />}
          </>
        }
        empty={
          <FirstLoad>
            <EmptyInbox filter={filter} search={search} onShowAll={onShowAll} />
          </FirstLoad>
        }
      />
      {sheet && <RowSheets sheet={sheet} onChange={setSheet} />}
    </>
  );
}
