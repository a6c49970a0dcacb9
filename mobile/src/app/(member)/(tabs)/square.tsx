import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import Screen from '@/components/ui/Screen';

export default function SquareTab(): ReactNode {
  return <Screen tab header={<Header large title="Square" />} />;
}
