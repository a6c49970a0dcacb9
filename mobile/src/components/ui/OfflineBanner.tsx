import type { ReactNode } from 'react';
import { plural } from '@/lib/plural';
import { useConnection } from '@/store/connection.store';
import { useWrites } from '@/store/writes.store';
import Banner from './Banner';

export default function OfflineBanner(): ReactNode {
  const online = useConnection(state => state.online);
  const waiting = useWrites(state => state.writes.filter(write => !write.failure).length);
  if (online && waiting === 0) return null;
  const sentences = [
    !online && "You're offline.",
    waiting > 0 && `${plural(waiting, 'change')} waiting to be sent.`,
  ];
  return <Banner tone="yellow" icon="cloud-offline" text={sentences.filter(Boolean).join(' ')} />;
}
