import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import MessagingHost from '@/components/inbox/MessagingHost';
import { stackOptions } from '@/components/shell/stack-options';
import { useFollowHeldLink } from '@/hooks/useLinkAfterSignIn';

// A link that starts the app opens above the tabs, so that Android's back button leads to them.
export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout(): ReactNode {
  useFollowHeldLink();
  return (
    <>
      <MessagingHost />
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </>
  );
}
