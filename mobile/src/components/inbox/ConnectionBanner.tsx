import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useMessagingStatus } from '@/hooks/useInbox';
import { toastError } from '@/store/feedback.store';
import { messaging } from '@/store/messaging.store';

/** Says why Messages may be out of date. */
export default function ConnectionBanner(): ReactNode {
  const { load, connection } = useMessagingStatus();
  // Until the first load, the screen itself reports the failure.
  if (load !== 'ready') return null;
  if (connection === 'offline') {
    const text = "You're offline. What you send will wait until you're back.";
    return <Banner tone="yellow" icon="cloud-offline" text={text} />;
  }
  if (connection !== 'reconnecting') return null;
  const retry = (): void => void messaging().syncNow().catch(toastError);
  return (
    <Banner
      tone="yellow"
      icon="sync"
      text="Reconnecting…"
      action={{ label: 'Try now', onPress: retry }}
    />
  );
}
