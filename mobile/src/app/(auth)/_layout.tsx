import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import Guard from '@/components/shell/Guard';
import { stackOptions } from '@/components/shell/stack-options';

export default function AuthLayout(): ReactNode {
  return (
    <Guard only="signedOut">
      <Stack screenOptions={stackOptions} />
    </Guard>
  );
}
