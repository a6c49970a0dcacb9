import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen scroll>
      <EmptyState
        icon="compass"
        title="This page doesn't exist"
        message="The link may be mistyped or out of date."
        action={{ label: 'Go to Messages', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
