import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import OrgMatrix from '../OrgMatrix';

export default function OrganisationsScreen(): ReactNode {
  const router = useRouter();
  const open = (id: string): void => router.push(`/admin/organisations/${id}`);
  const add = (
    <IconButton variant="primary" icon="add" label="New account" onPress={() => open('new')} />
  );
  return (
    <Screen header={<Header title="Organisations" parent="/admin" actions={add} />}>
      <OrgMatrix onPick={org => open(org.id)} />
    </Screen>
  );
}
