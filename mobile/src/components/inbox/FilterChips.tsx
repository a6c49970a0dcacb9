import type { ReactNode } from 'react';
import Chip from '@/components/ui/Chip';
import ChipRow from '@/components/ui/ChipRow';
import CountBadge from '@/components/ui/CountBadge';
import type { InboxFilter, UnreadTotals } from '@/services/messaging/types';
import { spoken, unreadChat, unreadNotices, unseenTracked } from './spoken';

interface Props {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
  totals?: UnreadTotals;
}

/** The chips wrap, never scroll: a count off the screen could hide a notice. */
export default function FilterChips({ filter, onChange, totals }: Props): ReactNode {
  const { chat = 0, tracked = 0, notices = 0 } = totals ?? {};
  const choice = (value: InboxFilter): { selected: boolean; onPress: () => void } => ({
    selected: filter === value,
    onPress: () => onChange(value),
  });
  return (
    <ChipRow wrap role="group" aria-label="Filter">
      <Chip label="All" {...choice('all')} />
      <Chip
        label="Chat"
        aria-label={spoken('Chat', unreadChat(chat), unseenTracked(tracked))}
        {...choice('chat')}
      >
        <CountBadge count={chat} />
        <CountBadge count={tracked} tone="amber" />
      </Chip>
      <Chip
        label="App messages"
        aria-label={spoken('App messages', unreadNotices(notices))}
        {...choice('app')}
      >
        <CountBadge count={notices} tone="amber" />
      </Chip>
    </ChipRow>
  );
}
