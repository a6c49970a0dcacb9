import type { ReactNode } from 'react';
import { ApiError, messageOf } from '@/lib/api-error';
import EmptyState, { type EmptyStateProps } from './EmptyState';

interface Props {
  error: unknown;
  onRetry?: () => void;
  retrying?: boolean;
}

const BY_STATUS: Record<number, Pick<EmptyStateProps, 'icon' | 'title'>> = {
  0: { icon: 'cloud-offline', title: 'No connection' },
  403: { icon: 'lock-closed', title: "You can't open this" },
  404: { icon: 'search', title: 'Not found' },
};

export default function ErrorState({ error, onRetry, retrying }: Props): ReactNode {
  const known = error instanceof ApiError ? BY_STATUS[error.status] : undefined;
  return (
    <EmptyState
      tone="red"
      icon={known?.icon ?? 'alert-circle'}
      title={known?.title ?? "This didn't load"}
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: () => onRetry(), loading: retrying }}
    />
  );
}
