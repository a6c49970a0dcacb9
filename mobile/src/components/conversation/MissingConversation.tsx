import { useRouter } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import ErrorState from '@/components/ui/ErrorState';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';
import Skeleton from '@/components/ui/Skeleton';
import { useMessagingStore } from '@/store/messaging.store';

/** Stands in for a conversation that is not on this device. Only the server can say it is gone. */
export default function MissingConversation(): ReactNode {
  const router = useRouter();
  const session = useMessagingStore(state => state.session);
  const online = useMessagingStore(state => state.connection === 'online');
  const [answer, setAnswer] = useState<{ error?: unknown }>();

  const ask = useCallback(() => {
    session?.actions.syncNow().then(
      () => setAnswer({}),
      (error: unknown) => setAnswer({ error })
    );
  }, [session]);
  useEffect(ask, [ask, online]);

  function body(): ReactNode {
    if (!answer) return <Skeleton rows={3} />;
    if (answer.error) return <ErrorState error={answer.error} onRetry={ask} />;
    return (
      <EmptyState
        icon="lock-closed"
        tone="grey"
        title="You are not in this conversation"
        message="You may have left it or been removed, or the link may be wrong."
        action={{ label: 'Back to Messages', onPress: () => router.dismissTo('/') }}
      />
    );
  }

  return (
    <Screen scroll header={<Header title="Conversation" />}>
      {body()}
    </Screen>
  );
}
