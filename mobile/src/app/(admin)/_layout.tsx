import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import Guard from '@/components/shell/Guard';
import { stackOptions } from '@/components/shell/stack-options';
import { useProfile } from '@/store/session.store';

export default function AdminLayout(): ReactNode {
  const isAdmin = useProfile()?.isAdmin;
  return (
    <Guard only="member">
      {isAdmin ? <Stack screenOptions={stackOptions} /> : <Redirect href="/me" />}
    </Guard>
  );
}
