import { messageRoutes } from '@campus/contract/messages';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import ErrorState from '@/components/ui/ErrorState';
import Header from '@/components/ui/Header';
import QueryView from '@/components/ui/QueryView';
import Screen from '@/components/ui/Screen';
import { useQuery } from '@/hooks/useQuery';
import { useThread } from '@/hooks/useThread';
import RecipientList from './RecipientList';
import RemindButton from './RemindButton';
import { useLiveReload } from './useLiveReload';

export default function ReadDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(messageRoutes.readDetail, { params: { id } });
  const refused = query.error?.status === 403 || query.error?.status === 404;
  const detail = refused ? undefined : query.data;
  const message = detail?.message;
  const thread = useThread(message?.conversationId ?? '');
  useLiveReload(messageRoutes.readDetail, thread, message ? [message] : []);

  return (
    <Screen
      scroll={!detail}
      header={
        <Header
          title="Read detail"
          subtitle={thread?.conversation.title}
          parent={message && `/conversation/${message.conversationId}`}
        />
      }
      footer={detail && detail.message.deletedAt === undefined && <RemindButton detail={detail} />}
    >
      {refused ? (
        <ErrorState error={query.error} />
      ) : (
        <QueryView query={query}>{data => <RecipientList detail={data} />}</QueryView>
      )}
    </Screen>
  );
}
