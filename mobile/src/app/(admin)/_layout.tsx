import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { stackOptions } from '@/components/shell/stack-options';

export default function AdminLayout(): ReactNode {
  return <Stack screenOptions={stackOptions} />;
}
