import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { stackOptions } from '@/components/shell/stack-options';

export default function AuthLayout(): ReactNode {
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
