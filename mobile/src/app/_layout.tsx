import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import AppFrame from '@/components/shell/AppFrame';
import { stackOptions } from '@/components/shell/stack-options';
import { useHoldLink } from '@/hooks/useLinkAfterSignIn';
import { prefetchScreens } from '@/services/screen-code.service';
import { restoreSession, useSession } from '@/store/session.store';

export { default as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  const { ready, account } = useSession();
  const verified = account?.status === 'verified';
  useEffect(() => void restoreSession(), []);
  useEffect(prefetchScreens, []);
  useHoldLink();

  return (
    <AppFrame>
      {ready && (
        // A group whose guard fails leaves the history, and the first one that passes opens.
        <Stack screenOptions={stackOptions}>
          <Stack.Protected guard={verified}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={verified && !!account.profile?.isAdmin}>
            <Stack.Screen name="(admin)" />
          </Stack.Protected>
          <Stack.Protected guard={!!account && !verified}>
            <Stack.Screen name="verify" />
          </Stack.Protected>
          <Stack.Protected guard={!account}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      )}
    </AppFrame>
  );
}
