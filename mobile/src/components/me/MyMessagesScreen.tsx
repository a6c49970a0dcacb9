import { messageRoutes } from '@campus/contract/messages';
import { MINUTE } from '@campus/contract/time';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import PagedList from '@/components/ui/PagedList';
import Screen from '@/components/ui/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServerNow } from '@/hooks/useServerNow';
import OwnMessageCard from './OwnMessageCard';

export default function MyMessagesScreen(): ReactNode {
  const messages = usePagedQuery(messageRoutes.mine);
  const now = useServerNow(MINUTE);
  return (
    <Screen
      header={
        <Header title="My messages" subtitle="You can delete one for 24 hours" parent="/me" />
      }
    >
      <PagedList
        query={messages}
        renderItem={message => <OwnMessageCard message={message} now={now} />}
        empty={{
          icon: 'chatbubbles',
          title: 'No messages yet',
          message: 'The messages that you send are listed here.',
        }}
      />
    </Screen>
  );
}
