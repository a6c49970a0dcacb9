import { useState, type ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import Skeleton from '@/components/ui/Skeleton';
import { useMessagingStatus } from '@/hooks/useInbox';
import { toastError } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';

/** Holds its children back until Messages has loaded once, so a failure never looks empty. */
export default function FirstLoad({ children }: { children: ReactNode }): ReactNode {
  const { load } = useMessagingStatus();
  const [retrying, setRetrying] = useState(false);

  async function retry(): Promise<void> {
    setRetrying(true);
    await messaging().syncNow().catch(toastError);
    setRetrying(false);
  }

  if (load === 'ready') return children;
  if (load === 'loading') return <Skeleton />;
  return (
    <EmptyState
      tone="red"
      icon="cloud-offline"
      title="Your messages didn't load"
      message="Check your connection. They will appear as soon as the server answers."
      action={{ label: 'Try again', onPress: retry, loading: retrying }}
    />
  );
}
