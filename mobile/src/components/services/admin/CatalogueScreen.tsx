import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import Header from '@/components/ui/Header';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import ServiceList from '../ServiceList';

export default function CatalogueScreen(): ReactNode {
  const router = useRouter();
  const open = (id: string): void => router.push(`/admin/services/${id}`);
  const add = (
    <IconButton variant="primary" icon="add" label="New service" onPress={() => open('new')} />
  );
  return (
    <Screen header={<Header title="Services" parent="/admin" actions={add} />}>
      <ServiceList onPick={service => open(service.id)} />
    </Screen>
  );
}
