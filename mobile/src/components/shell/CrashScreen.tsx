import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import { recoverFromCrash } from '@/services/screen-code.service';

export default function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <EmptyState
      tone="red"
      icon="alert-circle"
      title="Something went wrong"
      message="Your drafts and unsent messages are safe."
      action={{ label: 'Try again', onPress: () => recoverFromCrash(retry) }}
    />
  );
}
