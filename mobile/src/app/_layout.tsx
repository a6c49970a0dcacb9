import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import AppFrame from '@/components/shell/AppFrame';
import { stackOptions } from '@/components/shell/stack-options';
import { restoreSession, useSession } from '@/store/session.store';

export { default as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout(): ReactNode {
  const ready = useSession(state => state.ready);
  useEffect(() => void restoreSession(), []);
  return <AppFrame>{ready && <Stack screenOptions={stackOptions} />}</AppFrame>;
}
