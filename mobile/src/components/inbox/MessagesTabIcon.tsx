import type { ReactNode } from 'react';
import Icon from '@/components/ui/Icon';

export default function MessagesTabIcon({
  color,
  size,
}: {
  color: string;
  size: number;
}): ReactNode {
  return <Icon name="chatbubbles" color={color} size={size} />;
}
