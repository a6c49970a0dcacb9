import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { plural } from '@/lib/plural';
import { useWrites } from '@/store/writes.store';
import Banner from './Banner';

export default function FailedWritesBanner(): ReactNode {
  const router = useRouter();
  const failed = useWrites(state => state.writes.filter(write => write.failure).length);
  if (failed === 0) return null;
  return (
    <Banner
      tone="red"
      icon="alert-circle"
      text={`${plural(failed, 'change')} could not be saved.`}
      action={{ label: 'Review', onPress: () => router.push('/my/unsent') }}
    />
  );
}
