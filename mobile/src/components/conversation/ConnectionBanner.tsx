import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useMessagingStore } from '@/store/messaging.store';

export default function ConnectionBanner({ canSend }: { canSend: boolean }): ReactNode {
  const connection = useMessagingStore(state => state.connection);
  if (connection === 'reconnecting')
    return <Banner tone="yellow" icon="sync" text="Reconnecting…" />;
  if (connection !== 'offline') return null;
  const text = canSend ? "You're offline. Messages will be sent later." : "You're offline.";
  return <Banner tone="yellow" icon="cloud-offline" text={text} />;
}
