import { conversationRoutes } from '@campus/contract/conversations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveReload } from '@/components/receipts/useLiveReload';
import Header from '@/components/ui/Header';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useThread } from '@/hooks/useThread';
import MissingConversation from './MissingConversation';
import TrackedCard from './TrackedCard';

export default function TrackedScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useThread(id);
  const route = conversationRoutes.trackedAndPinned;
  const query = usePagedQuery(route, { params: { id }, query: {} }, { enabled: !!thread });
  useLiveReload(route, thread, query.items);
  if (!thread) return <MissingConversation />;

  const { kind, title } = thread.conversation;
  return (
    <Screen
      header={
        <Header
          title={kind === 'channel' ? 'Pinned notices' : 'Tracked and pinned'}
          subtitle={title}
          parent={`/conversation/${id}`}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={message => <TrackedCard message={message} thread={thread} />}
        empty={{
          icon: 'tack',
          tone: 'amber',
          title: 'Nothing here yet',
          message:
            kind === 'channel'
              ? 'Notices that are pinned for everyone are collected here.'
              : 'Messages that are pinned or sent with “Track reading” are collected here.',
        }}
      />
    </Screen>
  );
}
