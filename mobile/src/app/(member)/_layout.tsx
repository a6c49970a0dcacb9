import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import MessagingHost from '@/components/inbox/MessagingHost';
import Guard from '@/components/shell/Guard';
import { stackOptions } from '@/components/shell/stack-options';

export default function MemberLayout(): ReactNode {
  return (
    <Guard only="member">
      <MessagingHost />
      <Stack screenOptions={stackOptions} />
    </Guard>
  );
}
