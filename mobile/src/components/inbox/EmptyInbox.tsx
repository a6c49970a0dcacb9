import { router } from 'expo-router';
import type { ReactNode } from 'react';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import type { InboxFilter } from '@/services/messaging/types';

interface Props {
  filter: InboxFilter;
  search: string;
  onShowAll: () => void;
}

export default function EmptyInbox({ filter, search, onShowAll }: Props): ReactNode {
  const newChat = { label: 'New chat', onPress: () => router.navigate('/new-chat') };
  if (search) {
    const narrowed = filter !== 'all';
    return (
      <EmptyState
        icon="search"
        title={`Nothing named “${search}”`}
        message={
          narrowed
            ? 'The filter may be hiding it.'
            : 'Check the spelling, or start a chat with someone new.'
        }
        action={narrowed ? { label: 'Search all', onPress: onShowAll } : newChat}
      />
    );
  }
  if (filter === 'app') {
    return (
      <EmptyState
        icon="megaphone"
        tone="amber"
        title="No notices yet"
        message="Notices from campus services and the accounts that you follow arrive here."
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles"
      title={`No ${filter === 'chat' ? 'chats' : 'conversations'} yet — start a chat or join a group`}
      action={newChat}
    >
      <Button variant="plain" label="Scan to join" onPress={() => router.navigate('/scan')} />
    </EmptyState>
  );
}
