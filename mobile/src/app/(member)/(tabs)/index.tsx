import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';

export default function MessagesTab(): ReactNode {
  return <Screen tab header={<Header large title="Messages" />} />;
}
